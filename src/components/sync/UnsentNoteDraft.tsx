import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { EMPTY_NOTE_DRAFT, getNoteDraftName } from '../../domain/drafts';
import { MAX_NOTE_LENGTH } from '../../domain/limits';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDraft } from '../../hooks/useDraft';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch } from '../../store/hooks';
import {
  enqueueVisitOperation,
  type VisitReference,
} from '../../store/sync/syncThunks';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { TextField } from '../form/TextField';
import { PhotoThumbnails } from '../photos/PhotoThumbnails';

/** Lets the caregiver finish and send a note whose chart has closed. The server keeps it in a conflict note. */
export function UnsentNoteDraft({ visit }: { visit: VisitReference }) {
  const { t } = useTranslation(['sync', 'common']);
  const dispatch = useAppDispatch();
  const { dialogs } = useServices();
  const [draft, setDraft, discardDraft] = useDraft(
    getNoteDraftName(visit.id),
    EMPTY_NOTE_DRAFT,
  );
  const isTooLong = draft.text.trim().length > MAX_NOTE_LENGTH;

  const [sendNote, isSending] = useAsyncAction(async () => {
    const body = {
      id: createUuid(),
      type: draft.type,
      text: draft.text.trim() || t('noteDraft.photosOnly'),
      photoIds: draft.photoIds,
    };
    await dispatch(enqueueVisitOperation(visit, { kind: 'note', body }));
    await discardDraft();
  });

  const [confirmDiscard] = useAsyncAction(async () => {
    const isConfirmed = await dialogs.requestConfirmation({
      title: t('noteDraft.discardTitle'),
      message: t('noteDraft.discardMessage'),
      confirmLabel: t('noteDraft.discard'),
      cancelLabel: t('common:actions.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await discardDraft();
    }
  });

  return (
    <>
      <TextField
        label={t('noteDraft.label')}
        multiline
        value={draft.text}
        onChangeText={text => setDraft({ ...draft, text })}
        errorMessage={
          isTooLong
            ? t('common:errors.string_too_long', { limit: MAX_NOTE_LENGTH })
            : undefined
        }
      />
      <PhotoThumbnails
        visitId={visit.id}
        photoIds={draft.photoIds}
        uploadedPhotoIds={[]}
      />
      <ButtonRow>
        <Button
          variant="destructive"
          label={t('noteDraft.discard')}
          onPress={confirmDiscard}
        />
        <Button
          label={t('noteDraft.send')}
          isDisabled={isTooLong}
          isLoading={isSending}
          onPress={sendNote}
        />
      </ButtonRow>
    </>
  );
}
