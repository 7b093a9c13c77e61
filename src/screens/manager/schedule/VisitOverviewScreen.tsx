import Repeat from 'lucide-react-native/icons/repeat';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { Card, Divider } from '../../../components/Card';
import { ClockTimes } from '../../../components/chart/ClockTimes';
import { NoteCard } from '../../../components/chart/NoteCard';
import { TaskSummary } from '../../../components/chart/TaskSummary';
import { ConflictNoteCard } from '../../../components/evv/ConflictNoteCard';
import { ExceptionChips } from '../../../components/evv/ExceptionChips';
import { InfoRow } from '../../../components/InfoRow';
import { Notice } from '../../../components/Notice';
import { PersonRow } from '../../../components/PersonRow';
import { PhotoThumbnails } from '../../../components/photos/PhotoThumbnails';
import { QueryView } from '../../../components/QueryView';
import { useCancelReasonText } from '../../../components/schedule/useCancelReasonText';
import { Screen } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { VisitStatusChip } from '../../../components/VisitStatusChip';
import { useDateFormat } from '../../../hooks/useDateFormat';
import { useServiceName } from '../../../hooks/useServiceName';
import { useGetVisitSeriesQuery } from '../../../store/api/scheduleApi';
import { useGetVisitQuery } from '../../../store/api/visitsApi';
import type { Visit } from '../../../types/api';
import type { ScreenProps } from '../../../types/routes';
import { useRecurrenceFormat } from './useRecurrenceFormat';
import { VisitActionBar, VisitActionList } from './VisitActions';

export function VisitOverviewScreen({ route }: ScreenProps<'VisitOverview'>) {
  const { t } = useTranslation('schedule');
  const getServiceName = useServiceName();
  const { formatDateTime } = useDateFormat();
  const getCancelReasonText = useCancelReasonText();
  const query = useGetVisitQuery(route.params.visitId);
  return (
    <Screen
      title={t('overview.title')}
      subtitle={
        query.currentData && formatDateTime(query.currentData.scheduledStart)
      }
      onRefresh={query.refetch}
      actionBar={
        query.currentData && <VisitActionBar visit={query.currentData} />
      }
    >
      <QueryView query={query}>
        {visit => (
          <>
            <Card>
              <PersonRow
                name={visit.patientName}
                detail={getServiceName(visit.serviceTypeName)}
                chip={<VisitStatusChip visit={visit} />}
              />
              <ExceptionChips exceptions={visit.evvExceptions} />
              <Divider />
              <InfoRow
                icon={UserRound}
                label={t('fields.caregiver')}
                value={visit.caregiverName}
              />
              {visit.seriesId ? (
                <RecurrenceRow seriesId={visit.seriesId} />
              ) : null}
            </Card>
            {visit.cancelReason ? (
              <Notice
                tone="neutral"
                title={t('overview.cancelReason')}
                message={getCancelReasonText(visit.cancelReason)}
              />
            ) : null}
            {visit.notes.length > 0 && <NoteSection visit={visit} />}
            <Section title={t('overview.times')}>
              <ClockTimes visit={visit} />
            </Section>
            <Section title={t('overview.tasks')}>
              <TaskSummary tasks={visit.tasks} />
            </Section>
            <VisitActionList visit={visit} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function RecurrenceRow({ seriesId }: { seriesId: string }) {
  const { t } = useTranslation('schedule');
  const { formatRecurrence } = useRecurrenceFormat();
  const series = useGetVisitSeriesQuery(seriesId).currentData;
  return (
    <InfoRow
      icon={Repeat}
      label={t('repeat.title')}
      value={series ? formatRecurrence(series) : t('repeat.weekly')}
    />
  );
}

function NoteSection({
  visit: { id, notes, uploadedPhotoIds },
}: {
  visit: Visit;
}) {
  const { t } = useTranslation('schedule');
  return (
    <Section title={t('overview.notes')}>
      {notes.map(note =>
        note.isConflict ? (
          <ConflictNoteCard
            key={note.id}
            note={note}
            uploadedPhotoIds={uploadedPhotoIds}
          />
        ) : (
          <NoteCard key={note.id} note={note}>
            <PhotoThumbnails
              visitId={id}
              photoIds={note.photoIds}
              uploadedPhotoIds={uploadedPhotoIds}
            />
          </NoteCard>
        ),
      )}
    </Section>
  );
}
