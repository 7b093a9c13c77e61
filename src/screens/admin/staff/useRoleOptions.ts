import { useTranslation } from 'react-i18next';
import type { Option } from '../../../components/types';
import type { Role } from '../../../types/api';

const ROLES: Role[] = ['caregiver', 'manager', 'admin'];

/** Returns each role with its name and what it allows. */
export function useRoleOptions(): Option<Role>[] {
  const { t } = useTranslation(['organisation', 'common']);
  return ROLES.map(role => ({
    value: role,
    label: t(`common:roles.${role}`),
    detail: t(`roleDescriptions.${role}`),
  }));
}
