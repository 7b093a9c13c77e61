import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import type { VisitFormValues } from '../../../../domain/visitForm';
import { useGetPatientQuery } from '../../../../store/api/patientsApi';
import { useListVisitsInfiniteQuery } from '../../../../store/api/visitsApi';
import type { Visit } from '../../../../types/api';

/** Fills in a newly chosen patient's name and usual tasks, and for a new visit their latest service. */
export function usePatientDefaults(
  {
    control,
    getFieldState,
    resetField,
    setValue,
  }: UseFormReturn<VisitFormValues>,
  editedVisit?: Visit,
): void {
  const patientId = useWatch({ control, name: 'patientId' });
  const isEdit = editedVisit !== undefined;
  const isNewPatient = patientId !== (editedVisit?.patientId ?? '');
  const patient = useGetPatientQuery(
    isNewPatient ? patientId : skipToken,
  ).currentData;
  // A refetch keeps the identity of an unchanged array, so it does not undo the user's choice of tasks.
  const taskCodes = patient?.defaultTaskCodes;
  const patientName = patient?.name;
  useEffect(() => {
    if (taskCodes && patientName) {
      setValue('patientName', patientName);
      setValue('taskCodes', taskCodes, { shouldDirty: isEdit });
    } else {
      resetField('taskCodes');
    }
  }, [isEdit, patientName, resetField, setValue, taskCodes]);

  const latestVisitQuery = useListVisitsInfiniteQuery(
    patientId && !isEdit
      ? { patientId, order: 'newest_first', limit: 1 }
      : skipToken,
  );
  const serviceTypeId =
    latestVisitQuery.currentData?.pages[0]?.items[0]?.serviceTypeId ?? '';
  useEffect(() => {
    if (!isEdit && !getFieldState('serviceTypeId').isDirty) {
      resetField('serviceTypeId', { defaultValue: serviceTypeId });
    }
  }, [getFieldState, isEdit, resetField, serviceTypeId]);
}
