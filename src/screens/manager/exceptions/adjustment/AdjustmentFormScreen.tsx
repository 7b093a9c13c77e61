import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { type UseFormReturn, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/Button';
import { Screen } from '../../../../components/Screen';
import {
  type AdjustmentValues,
  findPeriodError,
  type Period,
} from '../../../../domain/adjustmentForm';
import type { AdjustmentKind } from '../../../../domain/exceptionActions';
import { MAX_VISIT_HOURS } from '../../../../domain/limits';
import { useCurrentTime } from '../../../../hooks/useCurrentTime';
import { useErrorMessage } from '../../../../hooks/useErrorMessage';
import { useFormSubmit } from '../../../../hooks/useFormSubmit';
import { useInvalidFieldMessage } from '../../../../hooks/useInvalidFieldMessage';
import { useUnsavedChangesGuard } from '../../../../hooks/useUnsavedChangesGuard';
import { useWriteFeedback } from '../../../../hooks/useWriteFeedback';
import type { VisitSummary } from '../../../../types/api';
import { AttestationFields } from './AttestationFields';

interface AdjustmentFormScreenProps {
  kind: AdjustmentKind;
  /** The visit that is adjusted, unless the form creates one. */
  visit?: VisitSummary;
  form: UseFormReturn<AdjustmentValues>;
  /** The times in the form, if it has any. */
  period: Period | undefined;
  onSubmit(values: AdjustmentValues): Promise<{ isQueued: boolean }>;
  children: ReactNode;
}

/** The frame of every adjustment: its own fields, then the reason, the memo and the attestation. */
export function AdjustmentFormScreen({
  kind,
  visit,
  form,
  period,
  onSubmit,
  children,
}: AdjustmentFormScreenProps) {
  const { t } = useTranslation('exceptions');
  const navigation = useNavigation();
  const nowMs = useCurrentTime();
  const { getCodeMessage } = useErrorMessage();
  const showWriteResult = useWriteFeedback();
  const { isDirty } = useFormState({ control: form.control });
  const disableGuard = useUnsavedChangesGuard(isDirty);

  const { submitForm, isSubmitting, errorMessage } = useFormSubmit(
    form,
    async values => {
      const periodError = period && findPeriodError(period, nowMs, visit);
      if (periodError) {
        form.setError(periodError.field, {
          message: getCodeMessage(periodError.code, MAX_VISIT_HOURS),
        });
        return;
      }
      showWriteResult(await onSubmit(values), t('form.saved'));
      disableGuard();
      navigation.goBack();
    },
  );
  const invalidFieldMessage = useInvalidFieldMessage(form);

  return (
    <Screen
      title={t(`actions.${kind}`)}
      subtitle={visit?.patientName}
      errorMessage={errorMessage ?? invalidFieldMessage}
      actionBar={
        <Button
          label={t('form.submit')}
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      {children}
      <AttestationFields
        form={form}
        category={kind === 'missed_reason' ? 'missed_visit' : 'edit'}
      />
    </Screen>
  );
}
