import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { NoteCard } from '../../../components/chart/NoteCard';
import { ConflictNoteCard } from '../../../components/evv/ConflictNoteCard';
import { PhotoThumbnails } from '../../../components/photos/PhotoThumbnails';
import { spacing } from '../../../theme/tokens';
import type { Visit } from '../../../types/api';

interface VisitNoteListProps {
  visit: Visit;
  /** Offers "entered in error" on the caregiver's own notes. */
  onRetract?(noteId: string): void;
}

/** The visit's notes with their photos, newest first. */
export function VisitNoteList({ visit, onRetract }: VisitNoteListProps) {
  const { t } = useTranslation('charting');
  const { uploadedPhotoIds } = visit;
  return [...visit.notes].reverse().map(note =>
    note.isConflict ? (
      <ConflictNoteCard
        key={note.id}
        note={note}
        uploadedPhotoIds={uploadedPhotoIds}
      />
    ) : (
      <NoteCard key={note.id} note={note}>
        <PhotoThumbnails
          visitId={visit.id}
          photoIds={note.photoIds}
          uploadedPhotoIds={uploadedPhotoIds}
        />
        {onRetract &&
          !note.isEnteredInError &&
          note.authorUid === visit.caregiverUid && (
            <Button
              variant="link"
              label={t('notes.retract')}
              onPress={() => onRetract(note.id)}
              style={styles.retractButton}
            />
          )}
      </NoteCard>
    ),
  );
}

const styles = StyleSheet.create({
  retractButton: {
    alignSelf: 'flex-start',
    marginVertical: -spacing.sm,
    marginLeft: -spacing.xs,
  },
});
