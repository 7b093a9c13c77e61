import type { Path, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormSuggestions } from '../../../components/form/FormSuggestions';
import { FormTextField } from '../../../components/form/FormTextField';
import { MAX_SHORT_TEXT_LENGTH } from '../../../domain/limits';

const COMMON_REASONS = [
  'patientCancelled',
  'hospitalStay',
  'noCover',
  'scheduledInError',
] as const;

export function CancelReasonField<Values extends { reason: string }>({
  form,
}: {
  form: UseFormReturn<Values>;
}) {
  const { t } = useTranslation('schedule');
  const name = 'reason' as Path<Values>;
  return (
    <>
      <FormTextField
        form={form}
        name={name}
        label={t('cancel.reason')}
        maxLength={MAX_SHORT_TEXT_LENGTH}
        enterKeyHint="done"
      />
      <FormSuggestions
        form={form}
        name={name}
        suggestions={COMMON_REASONS.map(reason =>
          t(`cancel.reasons.${reason}`),
        )}
      />
    </>
  );
}
