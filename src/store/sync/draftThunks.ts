/** Drafts are encrypted on disk, per user and organisation. `name` must be a valid file name. */
import { hasPhotoReference } from '../../domain/drafts';
import type { AppThunk } from '../rootReducer';
import { deleteDraftPhotos } from './photoThunks';

export function readDraft<Value>(name: string): AppThunk<Value | undefined> {
  return (_dispatch, _getState, { engine }) =>
    engine.drafts.getValue()[name] as Value | undefined;
}

export function saveDraft(name: string, value: unknown): AppThunk {
  return (_dispatch, _getState, { engine }) =>
    engine.drafts.setRecord(name, value);
}

/** Also deletes the draft's photos, unless a saved note has queued them. */
export function deleteDraft(name: string): AppThunk {
  return async (dispatch, _getState, { engine }) => {
    const draft = dispatch(readDraft(name));
    await engine.drafts.deleteRecord(name);
    await dispatch(
      deleteDraftPhotos(photoId => hasPhotoReference(draft, photoId)),
    );
  };
}
