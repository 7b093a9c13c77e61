import { v4 as createUuid } from 'uuid';
import { createLocalError } from '../../api/errors';
import { MAX_PHOTO_BYTES } from '../../domain/limits';
import type { AppThunk } from '../rootReducer';

const BYTES_PER_BASE64_CHARACTER = 3 / 4;

/** Stores a photo for a draft and returns its id. It is uploaded only once a note with that id is saved. */
export function saveDraftPhoto(
  orgId: string,
  jpegBase64: string,
): AppThunk<Promise<string>> {
  return async (_dispatch, _getState, { engine }) => {
    if (jpegBase64.length * BYTES_PER_BASE64_CHARACTER > MAX_PHOTO_BYTES) {
      throw createLocalError(
        'photo_too_large',
        `Photo exceeds limitBytes=${MAX_PHOTO_BYTES}`,
      );
    }
    const photoId = createUuid();
    await engine.photoFiles.writePhoto(orgId, photoId, jpegBase64);
    return photoId;
  };
}

export function deleteDraftPhotos(
  shouldDelete: (photoId: string) => boolean,
): AppThunk {
  return async (_dispatch, _getState, { engine }) => {
    const { orgId } = engine.api.getCurrentScope();
    if (orgId) {
      await engine.photoUploadQueue.deleteUnqueuedPhotos(orgId, shouldDelete);
    }
  };
}
