import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { DemographicFields } from '../../../components/patients/DemographicFields';
import { useBirthDateFormat } from '../../../components/patients/useBirthDateFormat';
import { Screen } from '../../../components/Screen';
import {
  ADDRESS_FIELDS,
  buildDemographicsBody,
  buildPatientChanges,
  buildPatientFormValues,
  formatFullName,
  type PatientFormValues,
} from '../../../domain/patientForm';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { useInvalidFieldMessage } from '../../../hooks/useInvalidFieldMessage';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import { useWriteFeedback } from '../../../hooks/useWriteFeedback';
import {
  useCreatePatientMutation,
  useUpdatePatientMutation,
} from '../../../store/api/patientsApi';
import type { WriteResult } from '../../../store/api/queryFunctions';
import type { Patient } from '../../../types/api';
import type { ScreenProps } from '../../../types/routes';
import { PatientCareFields } from './PatientCareFields';
import { PatientLoader } from './PatientLoader';

export function PatientFormScreen({
  route,
  navigation,
}: ScreenProps<'PatientForm'>) {
  const { t } = useTranslation('patients');
  return route.params ? (
    <PatientLoader
      patientId={route.params.patientId}
      title={t('form.editTitle')}
    >
      {patient => <PatientForm patient={patient} navigation={navigation} />}
    </PatientLoader>
  ) : (
    <PatientForm navigation={navigation} />
  );
}

interface PatientFormProps extends Pick<
  ScreenProps<'PatientForm'>,
  'navigation'
> {
  patient?: Patient;
}

function PatientForm({ patient, navigation }: PatientFormProps) {
  const { t } = useTranslation('patients');
  const { today } = useBirthDateFormat();
  const [initialValues] = useState(() => buildPatientFormValues(patient));
  const form = useForm<PatientFormValues>({ defaultValues: initialValues });
  const { isDirty, dirtyFields } = form.formState;
  const invalidFieldMessage = useInvalidFieldMessage(form);
  const disableGuard = useUnsavedChangesGuard(isDirty);
  const showWriteResult = useWriteFeedback();
  const [createPatient] = useCreatePatientMutation();
  const [updatePatient] = useUpdatePatientMutation();
  const clearsHomeLocation =
    patient &&
    patient.lat !== null &&
    ADDRESS_FIELDS.some(field => dirtyFields[field]);

  function savePatient(
    values: PatientFormValues,
  ): Promise<WriteResult<Patient>> {
    const name = formatFullName(values);
    return patient
      ? updatePatient({
          patientId: patient.id,
          body: buildPatientChanges(initialValues, values, today),
          description: t('form.editDescription', { name }),
        }).unwrap()
      : createPatient({
          body: buildDemographicsBody(values, today),
          description: t('form.addDescription', { name }),
        }).unwrap();
  }

  const { submitForm, isSubmitting, errorMessage } = useFormSubmit(
    form,
    async values => {
      const result = await savePatient(values);
      showWriteResult(result, t('form.saved'));
      disableGuard();
      if (patient || result.isQueued) {
        navigation.goBack();
      } else {
        navigation.replace('PatientProfile', { patientId: result.record.id });
      }
    },
  );

  return (
    <Screen
      title={t(patient ? 'form.editTitle' : 'form.addTitle')}
      subtitle={patient?.name}
      errorMessage={errorMessage ?? invalidFieldMessage}
      actionBar={
        <Button
          label={t('form.submit')}
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <FormProvider {...form}>
        <DemographicFields
          addressNotice={
            clearsHomeLocation && (
              <Notice tone="warning" message={t('form.addressChanged')} />
            )
          }
        />
      </FormProvider>
      <PatientCareFields form={form} />
    </Screen>
  );
}
