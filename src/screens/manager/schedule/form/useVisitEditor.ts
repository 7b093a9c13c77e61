import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { pickChangedValues } from '../../../../domain/changedValues';
import {
  buildSeriesUpdate,
  buildVisitFormValues,
  buildVisitUpdate,
  type VisitFormValues,
} from '../../../../domain/visitForm';
import { useDateFormat } from '../../../../hooks/useDateFormat';
import { useFormSubmit } from '../../../../hooks/useFormSubmit';
import { useUnsavedChangesGuard } from '../../../../hooks/useUnsavedChangesGuard';
import { useWriteFeedback } from '../../../../hooks/useWriteFeedback';
import {
  useUpdateFollowingVisitsMutation,
  type VisitSeries,
} from '../../../../store/api/scheduleApi';
import { useUpdateVisitMutation } from '../../../../store/api/visitsApi';
import type { Visit } from '../../../../types/api';
import { useScheduleConfirmation } from './useScheduleConfirmation';

/**
 * Returns a form that saves its changes to `visit`, and with `series` also to the following visits.
 * When another user edits the visit, the fields that this user has not changed take the new values.
 */
export function useVisitEditor(visit: Visit, series?: VisitSeries) {
  const { t } = useTranslation('schedule');
  const navigation = useNavigation();
  const { timeZone } = useDateFormat();
  const showWriteResult = useWriteFeedback();
  const confirmSchedule = useScheduleConfirmation(visit);
  const [updateVisit] = useUpdateVisitMutation();
  const [updateFollowingVisits] = useUpdateFollowingVisitsMutation();
  const savedValues = buildVisitFormValues(visit, timeZone, series);
  const form = useForm<VisitFormValues>({
    values: savedValues,
    resetOptions: { keepDirtyValues: true },
  });
  const hasEdits = Object.keys(form.formState.dirtyFields).length > 0;
  const disableGuard = useUnsavedChangesGuard(hasEdits);

  // The version on which the user's edits are based.
  const [baseVersion, setBaseVersion] = useState(visit.version);
  if (!hasEdits && baseVersion < visit.version) {
    setBaseVersion(visit.version);
  }

  async function saveChanges(values: VisitFormValues): Promise<void> {
    const changes = pickChangedValues(savedValues, values);
    if (!(await confirmSchedule(values, changes))) {
      return;
    }
    const { id: visitId, version } = visit;
    const write = {
      visitId,
      description: t('queue.update', { name: visit.patientName }),
    };
    const result = series
      ? await updateFollowingVisits({
          ...write,
          body: { version, ...buildSeriesUpdate(values, changes) },
        }).unwrap()
      : await updateVisit({
          ...write,
          body: { version, ...buildVisitUpdate(values, changes, timeZone) },
        }).unwrap();
    setBaseVersion(version + 1);
    showWriteResult(result, t(series ? 'form.seriesUpdated' : 'form.updated'));
    disableGuard();
    if (!result.isQueued && result.record.id !== visitId) {
      navigation.dispatch(
        StackActions.popTo('VisitOverview', { visitId: result.record.id }),
      );
    } else {
      navigation.goBack();
    }
  }

  const submission = useFormSubmit(form, saveChanges);
  const conflictMessage =
    visit.version > baseVersion ? t('errors.visit_changed') : undefined;
  return {
    ...submission,
    form,
    hasEdits,
    errorMessage: submission.errorMessage ?? conflictMessage,
  };
}
