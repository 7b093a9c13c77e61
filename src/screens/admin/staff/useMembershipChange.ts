import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useWriteFeedback } from '../../../hooks/useWriteFeedback';
import { useServices } from '../../../services/ServicesContext';
import {
  type Membership,
  useUpdateMembershipMutation,
} from '../../../store/api/staffApi';
import type { Schemas } from '../../../types/api';
import { getMembershipName } from './MembershipRow';

type ChangeName = 'role' | 'ownRole' | 'withdraw' | 'deactivate' | 'reactivate';

/** Returns a function that asks for confirmation and then updates `membership`, and whether it is running. */
export function useMembershipChange(
  membership: Membership,
  changeName: ChangeName,
  onSaved?: () => void,
): [(body: Schemas['UpdateMembershipRequest']) => Promise<void>, boolean] {
  const { t } = useTranslation(['organisation', 'common']);
  const { dialogs } = useServices();
  const showWriteResult = useWriteFeedback();
  const [updateMembership] = useUpdateMembershipMutation();

  return useAsyncAction(async (body: Schemas['UpdateMembershipRequest']) => {
    const values = {
      name: getMembershipName(membership),
      role: t(`common:roles.${body.role ?? membership.role}`),
    };
    const confirmLabel = t(`changes.${changeName}.action`);
    const isConfirmed = await dialogs.requestConfirmation({
      title: t(`changes.${changeName}.title`, values),
      message: t(`changes.${changeName}.message`, values),
      confirmLabel,
      cancelLabel: t('common:actions.cancel'),
      isDestructive: body.status === 'deactivated' || changeName === 'ownRole',
    });
    if (!isConfirmed) {
      return;
    }
    const result = await updateMembership({
      membershipId: membership.id,
      body,
      isOwnMembership: changeName === 'ownRole',
      description: `${confirmLabel}: ${values.name}`,
    }).unwrap();
    showWriteResult(result, t(`changes.${changeName}.saved`, values));
    onSaved?.();
  });
}
