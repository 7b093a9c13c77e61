import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormSection } from '../../../../components/form/FormSection';
import { PickerField } from '../../../../components/form/PickerField';
import { useRequiredField } from '../../../../components/form/useRequiredField';
import { Notice } from '../../../../components/Notice';
import { PatientPickerSheet } from '../../../../components/patients/PatientPickerSheet';
import { MemberPickerSheet } from '../../../../components/staff/MemberPickerSheet';
import {
  buildPaperVisitRequest,
  EMPTY_ADJUSTMENT_VALUES,
  resolvePeriod,
} from '../../../../domain/adjustmentForm';
import { useDateFormat } from '../../../../hooks/useDateFormat';
import { useCreatePaperVisitMutation } from '../../../../store/api/adjustmentsApi';
import {
  PaperChartFields,
  PeriodFields,
  ServiceTypeField,
} from './AdjustmentFields';
import { AdjustmentFormScreen } from './AdjustmentFormScreen';

/** Enters a visit that was done on paper and was never scheduled. */
export function PaperVisitScreen() {
  const { t } = useTranslation(['exceptions', 'common']);
  const { timeZone } = useDateFormat();
  const [createPaperVisit] = useCreatePaperVisitMutation();
  const form = useForm({ defaultValues: EMPTY_ADJUSTMENT_VALUES });
  const patientField = useRequiredField({ form, name: 'patientId' });
  const caregiverField = useRequiredField({ form, name: 'caregiverUid' });
  const [patientName, setPatientName] = useState<string>();
  const [caregiverName, setCaregiverName] = useState<string>();
  const [openPicker, setOpenPicker] = useState<'patient' | 'caregiver'>();
  const closePicker = () => setOpenPicker(undefined);
  const period = resolvePeriod(form.watch(), timeZone);
  const startDate = form.watch('startDate');

  useEffect(() => {
    form.setValue('endDate', startDate, { shouldValidate: startDate !== '' });
  }, [form, startDate]);

  return (
    <AdjustmentFormScreen
      kind="paper_visit"
      form={form}
      period={period}
      onSubmit={values =>
        createPaperVisit({
          body: buildPaperVisitRequest(values, period),
          description: `${t('actions.paper_visit')}: ${patientName}`,
        }).unwrap()
      }
    >
      <Notice message={t('form.unscheduledHint')} />
      <FormSection title={t('form.visitSection')}>
        <PickerField
          label={t('conflict.patient')}
          placeholder={t('form.choose')}
          valueText={patientName}
          errorMessage={patientField.errorMessage}
          onPress={() => setOpenPicker('patient')}
        />
        <PickerField
          label={t('common:roles.caregiver')}
          placeholder={t('form.choose')}
          valueText={caregiverName}
          errorMessage={caregiverField.errorMessage}
          onPress={() => setOpenPicker('caregiver')}
        />
        <ServiceTypeField form={form} />
      </FormSection>
      <PeriodFields form={form} period={period} />
      <PaperChartFields form={form} />
      {openPicker === 'patient' && (
        <PatientPickerSheet
          includesDischarged
          selectedId={form.getValues('patientId')}
          onClose={closePicker}
          onSelect={patient => {
            patientField.onChange(patient.id);
            setPatientName(patient.name);
            if (form.getValues('doneTaskCodes').length === 0) {
              form.setValue('doneTaskCodes', patient.defaultTaskCodes);
            }
          }}
        />
      )}
      {openPicker === 'caregiver' && (
        <MemberPickerSheet
          includesDeactivated
          title={t('common:roles.caregiver')}
          selectedUid={form.getValues('caregiverUid')}
          onClose={closePicker}
          onSelect={member => {
            caregiverField.onChange(member.uid);
            setCaregiverName(member.displayName);
          }}
        />
      )}
    </AdjustmentFormScreen>
  );
}
