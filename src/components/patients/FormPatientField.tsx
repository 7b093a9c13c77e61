import { useState } from 'react';
import {
  type FieldValues,
  type Path,
  useController,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { PatientSummary } from '../../types/api';
import { PickerField } from '../form/PickerField';
import { useRequiredField } from '../form/useRequiredField';
import { PatientPickerSheet } from './PatientPickerSheet';

interface FormPatientFieldProps<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  hint?: string;
  includesDischarged?: boolean;
  onSelect?(patient: PatientSummary): void;
}

export function FormPatientField<
  Values extends { patientId: string; patientName: string },
>({ form, hint, includesDischarged, onSelect }: FormPatientFieldProps<Values>) {
  const { t } = useTranslation('schedule');
  const patientId = useRequiredField({
    form,
    name: 'patientId' as Path<Values>,
  });
  const patientName = useController({
    control: form.control,
    name: 'patientName' as Path<Values>,
  }).field;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        label={t('fields.patient')}
        placeholder={t('fields.choosePatient')}
        valueText={patientName.value}
        hint={hint}
        errorMessage={patientId.errorMessage}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PatientPickerSheet
          includesDischarged={includesDischarged}
          selectedId={patientId.value}
          onSelect={patient => {
            patientName.onChange(patient.name);
            patientId.onChange(patient.id);
            onSelect?.(patient);
          }}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
