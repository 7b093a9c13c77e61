import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { useCurrentDate } from '../../../hooks/useCurrentDate';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { useInvalidFieldMessage } from '../../../hooks/useInvalidFieldMessage';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import { useWriteFeedback } from '../../../hooks/useWriteFeedback';
import { useServices } from '../../../services/ServicesContext';
import {
  useCancelVisitsMutation,
  usePreviewBulkChangeQuery,
  useReassignVisitsMutation,
} from '../../../store/api/scheduleApi';
import type { Schemas } from '../../../types/api';
import type { ScreenProps } from '../../../types/routes';
import type { SchedulePerson } from '../../../types/routes/schedule';
import { BulkChangeFields, type BulkChangeValues } from './BulkChangeFields';
import { getPersonIds } from './PersonFilter';

const EMPTY_PREVIEW: Schemas['BulkPreviewResponse'] = {
  visitCount: 0,
  seriesCount: 0,
  inProgressCount: 0,
  overlapCount: 0,
};

function buildSelection(
  person: SchedulePerson,
  { range, startDate, endDate }: BulkChangeValues,
) {
  const endDates = {
    singleDay: startDate,
    dateRange: endDate,
    openEnded: null,
  };
  return { ...getPersonIds(person), startDate, endDate: endDates[range] };
}

export function BulkVisitChangeScreen({
  route: { params },
  navigation,
}: ScreenProps<'BulkVisitChange'>) {
  const { t } = useTranslation(['schedule', 'common']);
  const { dialogs } = useServices();
  const { getErrorMessage } = useErrorMessage();
  const showWriteResult = useWriteFeedback();
  const today = useCurrentDate();
  const [cancelVisits] = useCancelVisitsMutation();
  const [reassignVisits] = useReassignVisitsMutation();
  const form = useForm<BulkChangeValues>({
    defaultValues: {
      range: params.isOpenEnded ? 'openEnded' : 'singleDay',
      startDate: params.date ?? today,
      endDate: params.date ?? today,
      action: 'patientId' in params ? 'cancel' : 'reassign',
      newCaregiverUid: '',
      newCaregiverName: '',
      reason: '',
    },
  });
  const disableGuard = useUnsavedChangesGuard(form.formState.isDirty);

  const values = form.watch();
  const { action, newCaregiverUid, newCaregiverName: name, reason } = values;
  const selection = buildSelection(params, values);
  const previewQuery = usePreviewBulkChangeQuery({
    ...selection,
    newCaregiverUid: (action === 'reassign' && newCaregiverUid) || null,
  });
  const { visitCount, seriesCount, inProgressCount, overlapCount } =
    previewQuery.currentData ?? EMPTY_PREVIEW;
  const hasEffect = visitCount + seriesCount > 0;
  const submitLabel =
    visitCount > 0
      ? t(`bulk.${action}.submit`, { count: visitCount })
      : t(`bulk.${action}.submitSeries`);
  const consequences = [
    seriesCount > 0 && t(`bulk.${action}.series`, { count: seriesCount }),
    overlapCount > 0 && t('bulk.overlaps', { count: overlapCount, name }),
    inProgressCount > 0 && t('bulk.inProgress', { count: inProgressCount }),
  ].filter(Boolean);

  const { submitForm, isSubmitting, errorMessage } = useFormSubmit(
    form,
    async () => {
      const isConfirmed = await dialogs.requestConfirmation({
        title: t('bulk.confirmTitle', { action: submitLabel }),
        message: [t(`bulk.${action}.message`, { name }), ...consequences].join(
          '\n\n',
        ),
        confirmLabel: submitLabel,
        cancelLabel: t('common:discard.cancel'),
        isDestructive: action === 'cancel',
      });
      if (!isConfirmed) {
        return;
      }
      const description = `${submitLabel}: ${params.name}`;
      const result =
        action === 'cancel'
          ? await cancelVisits({
              description,
              body: { ...selection, reason },
            }).unwrap()
          : await reassignVisits({
              description,
              body: { ...selection, newCaregiverUid },
            }).unwrap();
      showWriteResult(result, t(`bulk.${action}.done`));
      disableGuard();
      navigation.goBack();
    },
  );

  const invalidFieldMessage = useInvalidFieldMessage(form);
  const hasPreviewFailed = previewQuery.isError && !previewQuery.isFetching;
  return (
    <Screen
      title={t('bulk.title')}
      subtitle={params.name}
      errorMessage={
        hasPreviewFailed
          ? getErrorMessage(previewQuery.error)
          : (errorMessage ?? invalidFieldMessage)
      }
      actionBar={
        hasPreviewFailed ? (
          <Button
            variant="secondary"
            label={t('common:actions.retry')}
            onPress={previewQuery.refetch}
          />
        ) : (
          <Button
            variant={action === 'cancel' ? 'destructive' : 'primary'}
            label={
              hasEffect
                ? submitLabel
                : t(
                    previewQuery.currentData
                      ? 'bulk.noVisits'
                      : 'bulk.counting',
                  )
            }
            isDisabled={!hasEffect}
            isLoading={isSubmitting || !previewQuery.currentData}
            onPress={submitForm}
          />
        )
      }
    >
      <BulkChangeFields form={form} />
      {consequences.length > 0 && (
        <Notice tone="warning" message={consequences.join('\n')} />
      )}
    </Screen>
  );
}
