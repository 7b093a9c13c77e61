import { useTranslation } from 'react-i18next';
import { PersonRow } from '../../../components/PersonRow';
import { StatusChip } from '../../../components/StatusChip';
import type { Membership } from '../../../store/api/staffApi';

const STATUS_TONES = {
  invited: 'info',
  active: 'success',
  deactivated: 'neutral',
} as const;

/** An invitation has an address and no name yet. */
export function getMembershipName({ displayName, email }: Membership): string {
  return displayName ?? email;
}

export function MembershipRow({ membership }: { membership: Membership }) {
  const { t } = useTranslation(['organisation', 'common']);
  const { role, status } = membership;
  return (
    <PersonRow
      name={getMembershipName(membership)}
      detail={t(`common:roles.${role}`)}
      chip={
        <StatusChip tone={STATUS_TONES[status]} label={t(`status.${status}`)} />
      }
    />
  );
}
