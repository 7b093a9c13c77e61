/** Read-only sections of Visit detail. Each renders nothing when it has no content. */
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { ClockTimes } from '../../../components/chart/ClockTimes';
import { NoteCard } from '../../../components/chart/NoteCard';
import { QaCommentList } from '../../../components/chart/QaCommentList';
import { SignatureView } from '../../../components/chart/SignatureView';
import { AdjustmentList } from '../../../components/evv/AdjustmentList';
import { Notice } from '../../../components/Notice';
import { Section } from '../../../components/Section';
import { Typography } from '../../../components/Typography';
import {
  listCurrentComments,
  listLatestSignatures,
} from '../../../domain/chartRules';
import type { VisitProps } from './types';

export function CareSection({ patient }: Pick<VisitProps, 'patient'>) {
  const { t } = useTranslation('charting');
  return patient?.careSummary ? (
    <Section title={t('visit.careSummary')}>
      <Card>
        <Typography>{patient.careSummary}</Typography>
      </Card>
    </Section>
  ) : null;
}

export function TimesSection({ visit }: Pick<VisitProps, 'visit'>) {
  const { t } = useTranslation('charting');
  return visit.actualStart ? (
    <Section title={t('times.title')}>
      <QaCommentList comments={listCurrentComments(visit)} section="times" />
      <ClockTimes visit={visit} />
      <AdjustmentList adjustments={visit.adjustments} />
      {visit.evvEvents
        .filter(event => event.outsideGeofence)
        .map(({ type }) => (
          <Notice
            key={type}
            tone="neutral"
            message={t(`times.outsideGeofence.${type}`)}
          />
        ))}
    </Section>
  ) : null;
}

export function SignaturesSection({ visit }: Pick<VisitProps, 'visit'>) {
  const { t } = useTranslation('charting');
  const comments = listCurrentComments(visit);
  const hasContent =
    visit.signatures.length > 0 ||
    comments.some(({ section }) => section === 'signatures');
  return hasContent ? (
    <Section title={t('signature.sectionTitle')}>
      <QaCommentList comments={comments} section="signatures" />
      {listLatestSignatures(visit.signatures).map(signature => (
        <SignatureView
          key={signature.signer}
          signature={signature}
          signerName={
            signature.signer === 'patient'
              ? visit.patientName
              : visit.caregiverName
          }
        />
      ))}
    </Section>
  ) : null;
}

export function RecentNotesSection({ visit, patient }: VisitProps) {
  const { t } = useTranslation('charting');
  const notes =
    patient?.recentNotes.filter(note => note.visitId !== visit.id) ?? [];
  return notes.length > 0 ? (
    <Section title={t('visit.recentNotes')}>
      {notes.map(note => (
        <NoteCard key={note.id} note={note} />
      ))}
    </Section>
  ) : null;
}
