import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/Button';
import { ButtonRow } from '../../../../components/ButtonRow';
import { ListScreen } from '../../../../components/ListScreen';
import { ScrollContent } from '../../../../components/ScrollContent';
import {
  buildCreateSeriesRequest,
  buildCreateVisitRequest,
  EMPTY_VISIT_FORM,
  type VisitFormValues,
} from '../../../../domain/visitForm';
import { useCurrentDate } from '../../../../hooks/useCurrentDate';
import { useDateFormat } from '../../../../hooks/useDateFormat';
import { useFormSubmit } from '../../../../hooks/useFormSubmit';
import { useInvalidFieldMessage } from '../../../../hooks/useInvalidFieldMessage';
import { useUnsavedChangesGuard } from '../../../../hooks/useUnsavedChangesGuard';
import { useWriteFeedback } from '../../../../hooks/useWriteFeedback';
import { useCreateVisitSeriesMutation } from '../../../../store/api/scheduleApi';
import { useCreateVisitMutation } from '../../../../store/api/visitsApi';
import type { NewVisitParams } from '../../../../types/routes/schedule';
import { CaregiverStep } from './CaregiverFields';
import { PatientFields } from './PatientFields';
import { RecurrenceFields } from './RecurrenceFields';
import { TaskFields } from './TaskFields';
import { TimeFields } from './TimeFields';
import { usePatientDefaults } from './usePatientDefaults';
import { useScheduleConfirmation } from './useScheduleConfirmation';
import { VisitFormSummary } from './VisitFormSummary';

const STEPS = ['details', 'caregiver', 'tasks'] as const;

export function NewVisitSteps({
  patientId = '',
  caregiver,
  date,
}: NewVisitParams) {
  const { t } = useTranslation(['schedule', 'common']);
  const navigation = useNavigation();
  const { timeZone } = useDateFormat();
  const today = useCurrentDate();
  const showWriteResult = useWriteFeedback();
  const confirmSchedule = useScheduleConfirmation();
  const [createVisit] = useCreateVisitMutation();
  const [createSeries] = useCreateVisitSeriesMutation();
  const form = useForm<VisitFormValues>({
    defaultValues: {
      ...EMPTY_VISIT_FORM,
      patientId,
      caregiverUid: caregiver?.uid ?? '',
      caregiverName: caregiver?.displayName ?? '',
      startDate: date ?? today,
    },
  });
  usePatientDefaults(form);
  const invalidFieldMessage = useInvalidFieldMessage(form);

  const [stepIndex, setStepIndex] = useState(0);
  const step = STEPS[stepIndex] ?? 'details';
  const isLastStep = step === 'tasks';
  const isSavedRef = useRef(false);
  useUnsavedChangesGuard(form.formState.isDirty && stepIndex === 0);
  usePreventRemove(stepIndex > 0, ({ data }) =>
    isSavedRef.current
      ? navigation.dispatch(data.action)
      : setStepIndex(stepIndex - 1),
  );

  // The server can reject a field of an earlier step.
  const [invalidField] = Object.keys(form.formState.errors);
  useEffect(() => {
    if (invalidField) {
      setStepIndex(
        STEPS.indexOf(
          invalidField === 'caregiverUid' ? 'caregiver' : 'details',
        ),
      );
    }
  }, [invalidField]);

  async function saveVisit(values: VisitFormValues): Promise<void> {
    if (!(await confirmSchedule(values, values))) {
      return;
    }
    const description = t('queue.create', { name: values.patientName });
    const result = values.isRecurring
      ? await createSeries({
          description,
          body: buildCreateSeriesRequest(values),
        }).unwrap()
      : await createVisit({
          description,
          body: buildCreateVisitRequest(values, timeZone),
        }).unwrap();
    showWriteResult(
      result,
      t(values.isRecurring ? 'form.seriesCreated' : 'form.created'),
    );
    isSavedRef.current = true;
    navigation.goBack();
  }

  const { submitForm, isSubmitting, errorMessage } = useFormSubmit(
    form,
    async values =>
      isLastStep ? saveVisit(values) : setStepIndex(stepIndex + 1),
  );

  return (
    <ListScreen
      title={t('form.newTitle')}
      subtitle={`${t('common:step', { current: stepIndex + 1, total: STEPS.length })} · ${t(`form.steps.${step}`)}`}
      errorMessage={
        step === 'caregiver'
          ? form.formState.errors.caregiverUid?.message
          : (errorMessage ?? invalidFieldMessage)
      }
      actionBar={
        <ButtonRow>
          {stepIndex > 0 && (
            <Button
              variant="secondary"
              label={t('common:actions.back')}
              isDisabled={isSubmitting}
              onPress={navigation.goBack}
            />
          )}
          <Button
            label={t(isLastStep ? 'form.schedule' : 'common:actions.next')}
            isLoading={isSubmitting}
            onPress={submitForm}
          />
        </ButtonRow>
      }
    >
      {step === 'details' && (
        <ScrollContent>
          <PatientFields form={form} />
          <TimeFields form={form} />
          <RecurrenceFields form={form} isOptional />
        </ScrollContent>
      )}
      {step === 'caregiver' && <CaregiverStep form={form} />}
      {step === 'tasks' && (
        <ScrollContent>
          <VisitFormSummary values={form.getValues()} />
          <TaskFields form={form} />
        </ScrollContent>
      )}
    </ListScreen>
  );
}
