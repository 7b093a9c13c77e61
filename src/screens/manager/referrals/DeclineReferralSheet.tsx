import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '../../../components/form/FormSheet';
import { FormSuggestions } from '../../../components/form/FormSuggestions';
import { FormTextField } from '../../../components/form/FormTextField';
import { MAX_SHORT_TEXT_LENGTH } from '../../../domain/limits';
import { useWriteFeedback } from '../../../hooks/useWriteFeedback';
import {
  type Referral,
  useDeclineReferralMutation,
} from '../../../store/api/referralsApi';
import type { Schemas } from '../../../types/api';

export function DeclineReferralSheet({
  referral,
  onClose,
}: {
  referral: Referral;
  onClose(): void;
}) {
  const { t } = useTranslation('referrals');
  const form = useForm({ defaultValues: { declineReason: '' } });
  const showWriteResult = useWriteFeedback();
  const [declineReferral] = useDeclineReferralMutation();

  async function submitDecline(
    body: Schemas['DeclineReferralRequest'],
  ): Promise<void> {
    const description = t('decline.description', {
      name: referral.patientName,
    });
    showWriteResult(
      await declineReferral({
        referralId: referral.id,
        body,
        description,
      }).unwrap(),
      t('decline.saved'),
    );
  }

  return (
    <FormSheet
      title={t('decline.title')}
      subtitle={referral.patientName}
      submitLabel={t('decline.title')}
      isDestructive
      form={form}
      onSubmit={submitDecline}
      onClose={onClose}
    >
      <FormTextField
        form={form}
        name="declineReason"
        label={t('decline.reason')}
        hint={t('decline.hint')}
        maxLength={MAX_SHORT_TEXT_LENGTH}
        multiline
      />
      <FormSuggestions
        form={form}
        name="declineReason"
        suggestions={Object.values(
          t('decline.reasons', { returnObjects: true }),
        )}
      />
    </FormSheet>
  );
}
