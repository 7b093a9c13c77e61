import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { isEndTimeMissing, type SyncConflict } from '../../domain/conflicts';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsChartOpen } from '../../store/sync/agendaSelectors';
import {
  selectHasNoteDraft,
  selectHasQueuedClockOut,
} from '../../store/sync/queueSelectors';
import {
  dismissConflict,
  enqueueVisitOperation,
} from '../../store/sync/syncThunks';
import { Button } from '../Button';
import { Card, Divider } from '../Card';
import { InfoRow } from '../InfoRow';
import { Typography } from '../Typography';
import { SyncCardHeader } from './SyncCardHeader';
import { UnsentNoteDraft } from './UnsentNoteDraft';
import { VisitSyncChip } from './VisitSyncChip';

export function ConflictCard({ conflict }: { conflict: SyncConflict }) {
  const { visitId, clockInTime, clockOutTime } = conflict;
  const visit = { ...conflict, id: visitId, version: conflict.visitVersion };
  const { t } = useTranslation(['sync', 'common']);
  const dispatch = useAppDispatch();
  const { dialogs } = useServices();
  const { formatDateTime } = useDateFormat();
  const { getCodeMessage } = useErrorMessage();
  // While the chart is open, its own screens save the note and clock out.
  const isChartOpen = useAppSelector(state =>
    selectIsChartOpen(state, visitId),
  );
  const hasUnsentNote = useAppSelector(
    state => !isChartOpen && selectHasNoteDraft(state, visitId),
  );
  const canRecordEndTime = useAppSelector(
    state =>
      !isChartOpen &&
      isEndTimeMissing(conflict) &&
      !selectHasQueuedClockOut(state, visitId),
  );

  function requestConfirmation(action: 'endTime' | 'dismiss') {
    return dialogs.requestConfirmation({
      title: t(`conflict.${action}.title`),
      message: t(`conflict.${action}.message`),
      confirmLabel: t(`conflict.${action}.action`),
      cancelLabel: t('common:actions.cancel'),
    });
  }

  const [recordEndTime, isRecording] = useAsyncAction(async () => {
    if (await requestConfirmation('endTime')) {
      const locationMissingReason = t('conflict.endTime.locationReason');
      await dispatch(
        enqueueVisitOperation(visit, {
          kind: 'clock_event',
          body: { type: 'clock_out', locationMissingReason },
        }),
      );
    }
  });

  const [dismissCard] = useAsyncAction(async () => {
    if (!canRecordEndTime || (await requestConfirmation('dismiss'))) {
      await dispatch(dismissConflict(visitId));
    }
  });

  return (
    <Card>
      <SyncCardHeader
        icon={TriangleAlert}
        tone="warning"
        title={t('conflict.title')}
        detail={t('conflict.subject', { name: conflict.patientName })}
      />
      <Typography variant="bodyStrong">
        {getCodeMessage(conflict.errorCode, null, t('conflict.unknownCause'))}
      </Typography>
      <Typography>{t('conflict.outcome')}</Typography>
      {clockInTime && (
        <InfoRow
          label={t('conflict.started')}
          value={formatDateTime(clockInTime)}
        />
      )}
      {clockOutTime && (
        <InfoRow
          label={t('conflict.ended')}
          value={formatDateTime(clockOutTime)}
        />
      )}
      {!isChartOpen && <VisitSyncChip visitId={visitId} />}
      {canRecordEndTime && (
        <Button
          label={t('conflict.endTime.action')}
          isLoading={isRecording}
          onPress={recordEndTime}
        />
      )}
      {hasUnsentNote ? (
        <>
          <Divider />
          <UnsentNoteDraft visit={visit} />
        </>
      ) : (
        <Button
          variant="secondary"
          label={t('conflict.dismiss.action')}
          onPress={dismissCard}
        />
      )}
    </Card>
  );
}
