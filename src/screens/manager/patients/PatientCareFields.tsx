import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormSection } from '../../../components/form/FormSection';
import { FormTextField } from '../../../components/form/FormTextField';
import { TaskCodePicker } from '../../../components/patients/TaskCodePicker';
import { Typography } from '../../../components/Typography';
import { MAX_NOTE_LENGTH, MAX_SHORT_TEXT_LENGTH } from '../../../domain/limits';
import type { PatientFormValues } from '../../../domain/patientForm';

export function PatientCareFields({
  form,
}: {
  form: UseFormReturn<PatientFormValues>;
}) {
  const { t } = useTranslation('patients');
  const { field: taskField } = useController({
    control: form.control,
    name: 'defaultTaskCodes',
  });
  const fieldProps = { form, isOptional: true };
  return (
    <>
      <FormSection title={t('fields.emergencyContact')}>
        <FormTextField
          {...fieldProps}
          name="emergencyContact"
          nextField="emergencyContactPhone"
          label={t('fields.emergencyContactName')}
          maxLength={MAX_SHORT_TEXT_LENGTH}
          autoCapitalize="words"
          autoCorrect={false}
        />
        <FormTextField
          {...fieldProps}
          name="emergencyContactPhone"
          nextField="allergies"
          label={t('fields.emergencyContactPhone')}
          inputMode="tel"
        />
      </FormSection>
      <FormSection title={t('form.careSection')}>
        <FormTextField
          {...fieldProps}
          name="allergies"
          nextField="careSummary"
          label={t('fields.allergies')}
          maxLength={MAX_SHORT_TEXT_LENGTH}
          autoCorrect={false}
        />
        <FormTextField
          {...fieldProps}
          name="careSummary"
          label={t('fields.careSummary')}
          hint={t('fields.careSummaryHint')}
          maxLength={MAX_NOTE_LENGTH}
          multiline
        />
      </FormSection>
      <FormSection title={t('form.billingSection')}>
        <FormTextField
          {...fieldProps}
          name="medicaidId"
          label={t('fields.medicaidId')}
          hint={t('fields.medicaidIdHint')}
          autoCapitalize="characters"
          autoCorrect={false}
          enterKeyHint="done"
        />
      </FormSection>
      <FormSection title={t('fields.defaultTasks')}>
        <Typography variant="caption">
          {t('fields.defaultTasksHint')}
        </Typography>
        <TaskCodePicker value={taskField.value} onChange={taskField.onChange} />
      </FormSection>
    </>
  );
}
