import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useWriteFeedback } from '../../../hooks/useWriteFeedback';
import { useServices } from '../../../services/ServicesContext';
import {
  type Referral,
  useAcceptReferralMutation,
} from '../../../store/api/referralsApi';

/**
 * Returns an action that accepts a referral, and whether it is running. Without `patientId` the action
 * creates a patient, and asks first if a matching one exists.
 */
export function useReferralAcceptance() {
  const { t } = useTranslation(['referrals', 'common']);
  const { dialogs } = useServices();
  const showWriteResult = useWriteFeedback();
  const [acceptReferral] = useAcceptReferralMutation();

  function confirmSecondRecord(name: string): Promise<boolean> {
    return dialogs.requestConfirmation({
      title: t('duplicate.confirmTitle'),
      message: t('duplicate.confirmMessage', { name }),
      confirmLabel: t('duplicate.confirm'),
      cancelLabel: t('common:actions.cancel'),
    });
  }

  return useAsyncAction(async (referral: Referral, patientId?: string) => {
    const createsSecondRecord =
      !patientId && referral.matchingPatients.length > 0;
    if (
      createsSecondRecord &&
      !(await confirmSecondRecord(referral.patientName))
    ) {
      return;
    }
    const result = await acceptReferral({
      referralId: referral.id,
      body: { patientId },
      description: t('accept.description', { name: referral.patientName }),
    }).unwrap();
    showWriteResult(result, t('accept.saved'));
  });
}
