import { useTranslation } from 'react-i18next';
import { QaCommentList } from '../../../components/chart/QaCommentList';
import { TaskSummary } from '../../../components/chart/TaskSummary';
import { Notice } from '../../../components/Notice';
import { useCancelReasonText } from '../../../components/schedule/useCancelReasonText';
import { Section } from '../../../components/Section';
import { ConflictCards } from '../../../components/sync/ConflictCards';
import {
  isVisitUnstarted,
  listCurrentComments,
} from '../../../domain/chartRules';
import { HomeLocationSection } from '../../common/patientProfile/HomeLocationSection';
import type { VisitProps } from './types';
import { VisitNoteList } from './VisitNoteList';
import { VisitPatientCard } from './VisitPatientCard';
import {
  CareSection,
  RecentNotesSection,
  SignaturesSection,
  TimesSection,
} from './VisitSections';

/** Everything about a visit, read-only. */
export function VisitRecord({ visit, patient }: VisitProps) {
  const { t } = useTranslation('charting');
  const getCancelReasonText = useCancelReasonText();
  const { status } = visit;
  const comments = listCurrentComments(visit);
  const isUnstarted = isVisitUnstarted(visit);
  return (
    <>
      <ConflictCards visitId={visit.id} />
      {(status === 'submitted' || status === 'approved') && (
        <Notice
          tone="success"
          title={t(`visit.${status}Title`)}
          message={t(`visit.${status}Message`)}
        />
      )}
      {visit.cancelReason ? (
        <Notice
          tone="neutral"
          title={t('visit.cancelledTitle')}
          message={getCancelReasonText(visit.cancelReason)}
        />
      ) : null}
      <QaCommentList comments={comments} section="general" />
      <VisitPatientCard visit={visit} patient={patient} />
      {isUnstarted && <CareSection patient={patient} />}
      <TimesSection visit={visit} />
      {status !== 'cancelled' && (
        <Section title={t('visit.tasks')}>
          <QaCommentList comments={comments} section="tasks" />
          <TaskSummary tasks={visit.tasks} />
        </Section>
      )}
      {visit.notes.length > 0 && (
        <Section title={t('notes.title')}>
          <QaCommentList comments={comments} section="notes" />
          <VisitNoteList visit={visit} />
        </Section>
      )}
      <SignaturesSection visit={visit} />
      {isUnstarted && <RecentNotesSection visit={visit} patient={patient} />}
      {isUnstarted && patient && (
        <HomeLocationSection patient={patient} isEditable={false} />
      )}
    </>
  );
}
