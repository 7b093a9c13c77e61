import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useNoteDraft } from '../../hooks/useNoteDraft';
import type { VisitReference } from '../../store/sync/syncThunks';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { TextField } from '../form/TextField';
import { PhotoThumbnails } from '../photos/PhotoThumbnails';

/** Lets the caregiver finish and send a note whose chart has closed. The server keeps it in a conflict note. */
export function UnsentNoteDraft({ visit }: { visit: VisitReference }) {
  const { t } = useTranslation(['sync', 'charting']);
  const { draft, textError, updateDraft, saveNote, confirmDiscard } =
    useNoteDraft(visit);
  const [sendNote, isSending] = useAsyncAction(() =>
    saveNote(draft.text.trim() || t('noteDraft.photosOnly')),
  );

  return (
    <>
      <TextField
        label={t('noteDraft.label')}
        multiline
        value={draft.text}
        onChangeText={text => updateDraft({ text })}
        errorMessage={textError}
      />
      <PhotoThumbnails
        visitId={visit.id}
        photoIds={draft.photoIds}
        uploadedPhotoIds={[]}
      />
      <ButtonRow>
        <Button
          variant="destructive"
          label={t('charting:notes.discard')}
          onPress={confirmDiscard}
        />
        <Button
          label={t('noteDraft.send')}
          isDisabled={textError !== undefined}
          isLoading={isSending}
          onPress={sendNote}
        />
      </ButtonRow>
    </>
  );
}
