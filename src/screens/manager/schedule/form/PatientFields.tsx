import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormSection } from '../../../../components/form/FormSection';
import { FormServiceTypeField } from '../../../../components/organisations/FormServiceTypeField';
import { FormPatientField } from '../../../../components/patients/FormPatientField';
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
  const patientId = useWatch({ control: form.control, name: 'patientId' });
  const isPatientChanged = visit && patientId !== visit.patientId;
  return (
    <FormSection title={t('form.careSection')}>
      {!isPatientFixed && (
        <FormPatientField
          form={form}
          hint={isPatientChanged ? t('form.patientChangeHint') : undefined}
        />
      )}
      <FormServiceTypeField form={form} currentId={visit?.serviceTypeId} />
      {children}
    </FormSection>
  );
}
