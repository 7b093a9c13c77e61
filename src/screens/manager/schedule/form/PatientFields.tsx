import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormSection } from '../../../../components/form/FormSection';
import { FormSelectField } from '../../../../components/form/FormSelectField';
import { PickerField } from '../../../../components/form/PickerField';
import { useRequiredField } from '../../../../components/form/useRequiredField';
import { PatientPickerSheet } from '../../../../components/patients/PatientPickerSheet';
import { QueryStatus } from '../../../../components/QueryView';
import { useListServiceTypesQuery } from '../../../../store/api/serviceTypesApi';
import type { Visit } from '../../../../types/api';
import type { VisitFieldsProps } from './types';

interface PatientFieldsProps extends VisitFieldsProps {
  /** The visit that is being edited. */
  visit?: Visit;
  isPatientFixed?: boolean;
  /** Further fields, under the service. */
  children?: ReactNode;
}

/** The patient and the service. */
export function PatientFields({
  form,
  visit,
  isPatientFixed,
  children,
}: PatientFieldsProps) {
  const { t } = useTranslation('schedule');
  const serviceTypesQuery = useListServiceTypesQuery();
  const serviceOptions = (serviceTypesQuery.currentData?.items ?? [])
    .filter(({ id, isActive }) => isActive || id === visit?.serviceTypeId)
    .map(({ id, name }) => ({ value: id, label: name }));
  return (
    <FormSection title={t('form.careSection')}>
      {!isPatientFixed && <PatientField form={form} visit={visit} />}
      <FormSelectField
        form={form}
        name="serviceTypeId"
        label={t('fields.service')}
        placeholder={t('fields.chooseService')}
        options={serviceOptions}
      />
      {serviceTypesQuery.isError && <QueryStatus query={serviceTypesQuery} />}
      {children}
    </FormSection>
  );
}

function PatientField({ form, visit }: PatientFieldsProps) {
  const { t } = useTranslation('schedule');
  const { value, onChange, errorMessage } = useRequiredField({
    form,
    name: 'patientId',
  });
  const patientName = useWatch({ control: form.control, name: 'patientName' });
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        label={t('fields.patient')}
        placeholder={t('fields.choosePatient')}
        valueText={patientName}
        hint={
          visit && value !== visit.patientId
            ? t('form.patientChangeHint')
            : undefined
        }
        errorMessage={errorMessage}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PatientPickerSheet
          selectedId={form.getValues('patientId')}
          onSelect={patient => {
            form.setValue('patientName', patient.name, { shouldDirty: true });
            onChange(patient.id);
          }}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
