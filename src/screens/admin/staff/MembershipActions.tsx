import { useNavigation } from '@react-navigation/native';
import Send from 'lucide-react-native/icons/send';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useWriteFeedback } from '../../../hooks/useWriteFeedback';
import {
  type Membership,
  useResendInvitationMutation,
} from '../../../store/api/staffApi';
import { useMembershipChange } from './useMembershipChange';

interface MembershipActionsProps {
  membership: Membership;
}

/** The buttons that apply to the membership's status. */
export function MembershipActions({ membership }: MembershipActionsProps) {
  const { t } = useTranslation('organisation');
  const navigation = useNavigation();
  const [reactivateMember, isReactivating] = useMembershipChange(
    membership,
    'reactivate',
  );

  switch (membership.status) {
    case 'invited':
      return <InvitationActions membership={membership} />;
    case 'active':
      return (
        <Button
          variant="destructive"
          icon={UserX}
          label={t('member.deactivate')}
          onPress={() =>
            navigation.navigate('DeactivateStaff', {
              membershipId: membership.id,
            })
          }
        />
      );
    case 'deactivated':
      return (
        <Button
          icon={UserCheck}
          label={t('changes.reactivate.action')}
          isLoading={isReactivating}
          onPress={() => reactivateMember({ status: 'active' })}
        />
      );
  }
}

function InvitationActions({ membership }: MembershipActionsProps) {
  const { t } = useTranslation('organisation');
  const navigation = useNavigation();
  const showWriteResult = useWriteFeedback();
  const [sendResendRequest] = useResendInvitationMutation();
  const [withdrawInvitation, isWithdrawing] = useMembershipChange(
    membership,
    'withdraw',
    navigation.goBack,
  );
  const [resendInvitation, isResending] = useAsyncAction(async () => {
    const { id, email } = membership;
    const result = await sendResendRequest({
      membershipId: id,
      description: t('invite.description', { email }),
    }).unwrap();
    showWriteResult(result, t('invite.sent', { email }));
  });

  return (
    <ButtonRow>
      <Button
        variant="destructive"
        label={t('changes.withdraw.action')}
        isLoading={isWithdrawing}
        onPress={() => withdrawInvitation({ status: 'deactivated' })}
      />
      <Button
        icon={Send}
        label={t('member.resend')}
        isLoading={isResending}
        onPress={resendInvitation}
      />
    </ButtonRow>
  );
}
