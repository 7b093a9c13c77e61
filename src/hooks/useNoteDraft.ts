import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import {
  EMPTY_NOTE_DRAFT,
  getNoteDraftName,
  type NoteDraft,
} from '../domain/drafts';
import { MAX_NOTE_LENGTH } from '../domain/limits';
import { useServices } from '../services/ServicesContext';
import { useAppDispatch } from '../store/hooks';
import {
  enqueueVisitOperation,
  type VisitReference,
} from '../store/sync/syncThunks';
import { useAsyncAction } from './useAsyncAction';
import { useDraft } from './useDraft';
import { useTextError } from './useTextError';

/** The note that is being written for `visit`. */
export function useNoteDraft(visit: VisitReference) {
  const { t } = useTranslation(['charting', 'common']);
  const dispatch = useAppDispatch();
  const { dialogs } = useServices();
  const [draft, setDraft, discardDraft] = useDraft(
    getNoteDraftName(visit.id),
    EMPTY_NOTE_DRAFT,
  );
  const textError = useTextError(draft.text.trim(), MAX_NOTE_LENGTH);

  function updateDraft(changes: Partial<NoteDraft>): void {
    setDraft(current => ({ ...current, ...changes }));
  }

  /** Queues the draft as a note with `text`. `onQueued` runs before the draft is emptied. */
  async function saveNote(text: string, onQueued?: () => void): Promise<void> {
    const body = { ...draft, id: createUuid(), text };
    await dispatch(enqueueVisitOperation(visit, { kind: 'note', body }));
    onQueued?.();
    await discardDraft();
  }

  const [confirmDiscard] = useAsyncAction(async () => {
    const isConfirmed = await dialogs.requestConfirmation({
      title: t('notes.discardTitle'),
      message: t('notes.discardMessage'),
      confirmLabel: t('notes.discard'),
      cancelLabel: t('common:actions.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await discardDraft();
    }
  });

  return { draft, textError, updateDraft, saveNote, confirmDiscard };
}
