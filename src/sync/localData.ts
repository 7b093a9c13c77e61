import type { ApiClient } from '../api/apiClient';
import type { SyncConflict } from '../domain/conflicts';
import { hasNoteDraft, hasPhotoReference } from '../domain/drafts';
import type { AppServices } from '../services/types';
import { createAgendaCache } from './agendaCache';
import {
  type EncryptedFileStore,
  openEncryptedFileStore,
} from './encryptedFileStore';
import { createOperationQueue } from './operationQueue';
import { createPersistentMap } from './persistentMap';
import type { QueueServices } from './persistentQueue';
import { createPhotoFiles } from './photoFiles';
import { createPhotoUploadQueue } from './photoUploadQueue';

const CACHE_DIRECTORY = 'cache';

/** Opens and closes what the phone stores for a user. Only the cache is ever deleted as a whole. */
export function createLocalData(
  services: QueueServices & Pick<AppServices, 'files' | 'secureStorage'>,
  api: ApiClient,
) {
  const cache = createAgendaCache();
  const conflicts = createPersistentMap<SyncConflict>();
  const drafts = createPersistentMap<unknown>();
  const photoFiles = createPhotoFiles();
  const operationQueue = createOperationQueue(services, api, cache, conflicts);
  const photoUploadQueue = createPhotoUploadQueue(
    services,
    api,
    cache,
    photoFiles,
  );
  let openedFiles: EncryptedFileStore | null = null;

  async function openFiles(): Promise<EncryptedFileStore> {
    openedFiles ??= await openEncryptedFileStore(services);
    return openedFiles;
  }

  /** Returns the number of queue entries that could not be read. */
  async function openUserData(uid: string): Promise<number> {
    const files = await openFiles();
    await conflicts.openDirectory(files, `${uid}/conflicts`);
    photoFiles.openDirectory(files, `${uid}/photos`);
    return (
      (await operationQueue.openQueue(files, `${uid}/operations`, uid)) +
      (await photoUploadQueue.openQueue(files, `${uid}/photo-uploads`, uid))
    );
  }

  async function closeUserData(): Promise<void> {
    operationQueue.closeQueue();
    photoUploadQueue.closeQueue();
    photoFiles.closeDirectory();
    await Promise.all([conflicts.closeDirectory(), closeOrganisationData()]);
  }

  /** Also deletes any other cache, which an interrupted sign-out or switch can leave on disk. */
  async function openCache(uid: string, orgId: string): Promise<void> {
    const files = await openFiles();
    const cacheName = `${uid}.${orgId}`;
    for (const name of await files.listDirectory(CACHE_DIRECTORY)) {
      if (name !== cacheName) {
        await files.deletePath(`${CACHE_DIRECTORY}/${name}`);
      }
    }
    await cache.openCache(files, `${CACHE_DIRECTORY}/${cacheName}`, orgId);
  }

  async function deleteCache(): Promise<void> {
    await cache.closeCache();
    await (await openFiles()).deletePath(CACHE_DIRECTORY);
  }

  /** Returns the number of drafts that could not be read. */
  async function openOrganisationData(
    uid: string,
    orgId: string,
  ): Promise<number> {
    await openCache(uid, orgId);
    return drafts.openDirectory(await openFiles(), `${uid}/drafts/${orgId}`);
  }

  async function closeOrganisationData(): Promise<void> {
    await Promise.all([drafts.closeDirectory(), deleteCache()]);
  }

  /** Deletes the photos that are in no draft and no queue, as after a kill between two writes. */
  function deleteOrphanedPhotos(orgId: string): Promise<void> {
    return photoUploadQueue.deleteUnqueuedPhotos(
      orgId,
      photoId => !hasPhotoReference(drafts.getValue(), photoId),
    );
  }

  /** A pending operation is shown on the cached visit, and a note draft is opened from it. */
  function hasUnsentWork(visitId: string): boolean {
    const entries = operationQueue.groups.getValue()[visitId] ?? [];
    return (
      entries.some(entry => !entry.failure) ||
      hasNoteDraft(drafts.getValue(), visitId)
    );
  }

  return {
    stores: {
      cache,
      conflicts,
      drafts,
      photoFiles,
      operationQueue,
      photoUploadQueue,
    },
    openFiles,
    openUserData,
    closeUserData,
    openCache,
    deleteCache,
    openOrganisationData,
    closeOrganisationData,
    deleteOrphanedPhotos,
    hasUnsentWork,
  };
}
