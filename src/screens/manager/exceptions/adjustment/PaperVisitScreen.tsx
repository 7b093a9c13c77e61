import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormSection } from '../../../../components/form/FormSection';
import { Notice } from '../../../../components/Notice';
import { FormServiceTypeField } from '../../../../components/organisations/FormServiceTypeField';
import { FormPatientField } from '../../../../components/patients/FormPatientField';
import { FormMemberField } from '../../../../components/staff/FormMemberField';
import {
  buildPaperVisitRequest,
  EMPTY_ADJUSTMENT_VALUES,
  resolvePeriod,
} from '../../../../domain/adjustmentForm';
import { useDateFormat } from '../../../../hooks/useDateFormat';
import { useCreatePaperVisitMutation } from '../../../../store/api/adjustmentsApi';
import type { PatientSummary } from '../../../../types/api';
import { PaperChartFields, PeriodFields } from './AdjustmentFields';
import { AdjustmentFormScreen } from './AdjustmentFormScreen';

/** Enters a visit that was done on paper and was never scheduled. */
export function PaperVisitScreen() {
  const { t } = useTranslation(['exceptions', 'schedule']);
  const { timeZone } = useDateFormat();
  const [createPaperVisit] = useCreatePaperVisitMutation();
  const form = useForm({ defaultValues: EMPTY_ADJUSTMENT_VALUES });
  const period = resolvePeriod(form.watch(), timeZone);
  const startDate = form.watch('startDate');

  useEffect(() => {
    form.setValue('endDate', startDate, { shouldValidate: startDate !== '' });
  }, [form, startDate]);

  function prefillDoneTasks({ defaultTaskCodes }: PatientSummary): void {
    if (form.getValues('doneTaskCodes').length === 0) {
      form.setValue('doneTaskCodes', defaultTaskCodes);
    }
  }

  return (
    <AdjustmentFormScreen
      kind="paper_visit"
      form={form}
      period={period}
      onSubmit={values =>
        createPaperVisit({
          body: buildPaperVisitRequest(values, period),
          description: `${t('actions.paper_visit')}: ${values.patientName}`,
        }).unwrap()
      }
    >
      <Notice message={t('form.unscheduledHint')} />
      <FormSection title={t('form.visitSection')}>
        <FormPatientField
          form={form}
          includesDischarged
          onSelect={prefillDoneTasks}
        />
        <FormMemberField
          form={form}
          name="caregiverUid"
          displayNameField="caregiverName"
          label={t('schedule:fields.caregiver')}
          placeholder={t('schedule:fields.chooseCaregiver')}
          includesDeactivated
        />
        <FormServiceTypeField form={form} />
      </FormSection>
      <PeriodFields form={form} period={period} />
      <PaperChartFields form={form} />
    </AdjustmentFormScreen>
  );
}
