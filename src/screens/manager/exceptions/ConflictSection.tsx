import { StackActions, useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ConflictNoteCard } from '../../../components/evv/ConflictNoteCard';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { listOpenCodes } from '../../../domain/exceptionActions';
import type { VisitVerification } from '../../../store/api/adjustmentsApi';
import type { Note } from '../../../types/api';
import { ExceptionActionButton } from './ExceptionActionButton';

/** A visit's conflict notes, each with the way to get its work paid. */
export function ConflictSection({
  verification: { visit, workedVisitIds },
}: {
  verification: VisitVerification;
}) {
  const { t } = useTranslation('exceptions');
  const navigation = useNavigation();
  const conflictNotes = visit.notes.filter(note => note.isConflict);
  if (conflictNotes.length === 0) {
    return null;
  }

  function renderAction(note: Note) {
    const workedVisitId = workedVisitIds[note.id];
    if (workedVisitId && workedVisitId !== visit.id) {
      return (
        <ListRow
          icon={CircleCheck}
          tone="success"
          title={t('conflict.converted')}
          onPress={() =>
            navigation.dispatch(
              StackActions.push('VisitVerification', {
                visitId: workedVisitId,
              }),
            )
          }
        />
      );
    }
    const isPaidOnThisVisit =
      note.authorUid === visit.caregiverUid && visit.actualStart !== null;
    const hasOwnClockIn = note.refusedOperations.some(
      operation =>
        operation.kind === 'clock_event' && operation.body.type === 'clock_in',
    );
    const kind =
      workedVisitId || (isPaidOnThisVisit && !hasOwnClockIn)
        ? 'correction'
        : 'conflict_conversion';
    return (
      <Button
        variant="secondary"
        label={t(`actions.${kind}`)}
        onPress={() =>
          navigation.navigate('AdjustVisit', {
            visitId: visit.id,
            kind,
            noteId: note.id,
          })
        }
      />
    );
  }

  return (
    <Section title={t('codes.sync_conflict')}>
      {conflictNotes.map(note => (
        <ConflictNoteCard
          key={note.id}
          note={note}
          uploadedPhotoIds={visit.uploadedPhotoIds}
        >
          {renderAction(note)}
        </ConflictNoteCard>
      ))}
      {listOpenCodes(visit).includes('sync_conflict') && (
        <ExceptionActionButton
          visit={visit}
          code="sync_conflict"
          action="acknowledgement"
          variant="link"
        />
      )}
    </Section>
  );
}
