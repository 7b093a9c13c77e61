import { useNavigation } from '@react-navigation/native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { NoteCard } from '../../../components/chart/NoteCard';
import { QaCommentList } from '../../../components/chart/QaCommentList';
import { SignatureView } from '../../../components/chart/SignatureView';
import { TaskSummary } from '../../../components/chart/TaskSummary';
import { DiagnosisList } from '../../../components/clinical/DiagnosisList';
import { MedicationList } from '../../../components/clinical/MedicationList';
import { AdjustmentList } from '../../../components/evv/AdjustmentList';
import { ConflictNoteCard } from '../../../components/evv/ConflictNoteCard';
import { VerifiedTimes } from '../../../components/evv/VerifiedTimes';
import { ListRow } from '../../../components/ListRow';
import { PhotoThumbnails } from '../../../components/photos/PhotoThumbnails';
import { Section } from '../../../components/Section';
import { StatusChip } from '../../../components/StatusChip';
import { Typography } from '../../../components/Typography';
import type { ChartReview } from '../../../store/api/qaApi';
import type { Schemas } from '../../../types/api';

export type CommentableSection = Exclude<Schemas['ChartSection'], 'general'>;

interface ChartSectionsProps {
  review: ChartReview;
  onComment?(section: CommentableSection): void;
}

/** The submitted snapshot, with each section's comments under it. */
export function ChartSections({ review, onComment }: ChartSectionsProps) {
  const { t } = useTranslation('qa');
  const navigation = useNavigation();
  const { visit, content } = review;

  function renderSection(section: CommentableSection, children: ReactNode) {
    return (
      <Section
        title={t(`sections.${section}`)}
        action={
          onComment && {
            label: t('comment.action'),
            onPress: () => onComment(section),
          }
        }
      >
        {children}
        <QaCommentList comments={visit.qaComments} section={section} />
      </Section>
    );
  }

  return (
    <>
      {renderSection(
        'times',
        <>
          <VerifiedTimes visit={visit} />
          <AdjustmentList adjustments={visit.adjustments} />
          <Card>
            <ListRow
              icon={ShieldCheck}
              title={t('review.openVerification')}
              onPress={() =>
                navigation.navigate('VisitVerification', { visitId: visit.id })
              }
            />
          </Card>
        </>,
      )}
      {renderSection('tasks', <TaskSummary tasks={content.tasks} />)}
      {renderSection(
        'diagnoses',
        <DiagnosisList records={content.diagnoses} />,
      )}
      {renderSection(
        'medications',
        <MedicationList records={content.medications} />,
      )}
      {renderSection('notes', <ReviewedNotes review={review} />)}
      {renderSection('signatures', <ReviewedSignatures review={review} />)}
    </>
  );
}

function MissingContent({ text }: { text: string }) {
  return (
    <Card>
      <Typography colour="secondaryText">{text}</Typography>
    </Card>
  );
}

function ReviewedNotes({ review: { visit, content } }: ChartSectionsProps) {
  const { t } = useTranslation('qa');
  const conflictNotes = visit.notes.filter(note => note.isConflict);
  const addenda = visit.notes.filter(note =>
    visit.adjustments.some(
      ({ kind, noteId }) => kind === 'addendum' && noteId === note.id,
    ),
  );
  if (content.notes.length + addenda.length + conflictNotes.length === 0) {
    return <MissingContent text={t('notes.empty')} />;
  }
  return (
    <>
      {content.notes.map(note => (
        <NoteCard key={note.id} note={note}>
          <PhotoThumbnails
            visitId={visit.id}
            photoIds={note.photoIds}
            uploadedPhotoIds={visit.uploadedPhotoIds}
          />
        </NoteCard>
      ))}
      {addenda.map(note => (
        <NoteCard key={note.id} note={note}>
          <StatusChip tone="info" label={t('notes.addendum')} />
        </NoteCard>
      ))}
      {conflictNotes.map(note => (
        <ConflictNoteCard
          key={note.id}
          note={note}
          uploadedPhotoIds={visit.uploadedPhotoIds}
        />
      ))}
    </>
  );
}

function ReviewedSignatures({
  review: { visit, content },
}: ChartSectionsProps) {
  const { t } = useTranslation('qa');
  const isPaperVisit = visit.adjustments.some(
    ({ kind }) => kind === 'paper_visit',
  );
  if (isPaperVisit && content.signatures.length === 0) {
    return <MissingContent text={t('signatures.onPaper')} />;
  }
  return (
    <>
      {(['patient', 'staff'] as const).map(signer => {
        const signature = content.signatures.find(
          item => item.signer === signer,
        );
        return signature ? (
          <SignatureView
            key={signer}
            signature={signature}
            signerName={
              signer === 'patient' ? visit.patientName : visit.caregiverName
            }
          />
        ) : (
          <MissingContent
            key={signer}
            text={t(`signatures.missing.${signer}`)}
          />
        );
      })}
      {content.signatures.some(
        ({ submissionNumber }) => submissionNumber < visit.submissionCount,
      ) && (
        <Typography variant="caption">
          {t('signatures.earlierSubmission')}
        </Typography>
      )}
    </>
  );
}
