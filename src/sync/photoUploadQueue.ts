import type { ApiClient } from '../api/apiClient';
import { uploadPhoto } from '../api/photoRequests';
import { createSerialExecutor } from '../domain/async';
import type { PhotoUpload } from '../domain/operations';
import type { AgendaCache } from './agendaCache';
import {
  createPersistentQueue,
  listQueueEntries,
  type QueueServices,
} from './persistentQueue';
import type { PhotoFiles } from './photoFiles';
import type { EntryGroups, PersistentQueue } from './queueTypes';

export type PhotoUploadGroups = EntryGroups<PhotoUpload>;

export interface PhotoUploadQueue extends PersistentQueue<PhotoUpload> {
  /** Queues those of `photoIds` that are on the phone and not queued yet. */
  enqueuePhotos(
    target: Pick<PhotoUpload, 'orgId' | 'visitId' | 'subject'>,
    photoIds: string[],
  ): Promise<void>;
  /** Deletes the photos that `shouldDelete` selects, unless they are queued. */
  deleteUnqueuedPhotos(
    orgId: string,
    shouldDelete: (photoId: string) => boolean,
  ): Promise<void>;
}

export function createPhotoUploadQueue(
  services: QueueServices,
  api: ApiClient,
  cache: AgendaCache,
  photoFiles: PhotoFiles,
): PhotoUploadQueue {
  // One upload at a time leaves bandwidth for the operation queue, and one photo in memory.
  const runUpload = createSerialExecutor();
  const queue = createPersistentQueue<PhotoUpload>(services, {
    getGroupKey: upload => upload.visitId,
    sendOperation: (scope, { orgId, visitId, id }) =>
      runUpload(async () =>
        uploadPhoto(
          api,
          scope,
          { visitId, photoId: id },
          await photoFiles.readPhoto(orgId, id),
        ),
      ),
    handleAcceptance: ({ visitId, id }) => cache.markPhotoUploaded(visitId, id),
    handleRemoval: ({ orgId, id }) => photoFiles.deletePhoto(orgId, id),
  });

  async function listUnqueuedPhotoIds(orgId: string): Promise<string[]> {
    const photoIds = await photoFiles.listPhotoIds(orgId);
    const queuedIds = listQueueEntries(queue.groups.getValue()).map(
      ({ operation }) => operation.id,
    );
    return photoIds.filter(id => !queuedIds.includes(id));
  }

  return {
    ...queue,

    async enqueuePhotos(target, photoIds) {
      const unqueuedIds = await listUnqueuedPhotoIds(target.orgId);
      for (const id of photoIds.filter(other => unqueuedIds.includes(other))) {
        await queue.enqueueOperation({ ...target, kind: 'photo_upload', id });
      }
    },

    async deleteUnqueuedPhotos(orgId, shouldDelete) {
      const unqueuedIds = await listUnqueuedPhotoIds(orgId);
      for (const id of unqueuedIds.filter(shouldDelete)) {
        await photoFiles.deletePhoto(orgId, id);
      }
    },
  };
}
