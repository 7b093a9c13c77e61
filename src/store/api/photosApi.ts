import {
  downloadPhoto,
  type PhotoReference,
  type PhotoSize,
} from '../../api/photoRequests';
import type { SyncEngine } from '../../sync/syncEngine';
import type { StoreDependencies } from '../types';
import { baseApi } from './baseApi';
import { captureResult } from './queryFunctions';

export interface PhotoQuery extends PhotoReference {
  size: PhotoSize;
  isUploaded: boolean;
}

const UNUSED_PHOTO_LIFETIME_SECONDS = 60;
const JPEG_URI_PREFIX = 'data:image/jpeg;base64,';

/** Returns null for a photo that is still on another phone. */
async function loadPhotoUri(
  { api, photoFiles }: SyncEngine,
  photo: PhotoQuery,
): Promise<string | null> {
  if (photo.isUploaded) {
    return JPEG_URI_PREFIX + (await downloadPhoto(api, photo, photo.size));
  }
  const { orgId } = api.getCurrentScope();
  return orgId && (await photoFiles.listPhotoIds(orgId)).includes(photo.photoId)
    ? JPEG_URI_PREFIX + (await photoFiles.readPhoto(orgId, photo.photoId))
    : null;
}

const { useGetPhotoUriQuery } = baseApi.injectEndpoints({
  endpoints: build => ({
    getPhotoUri: build.query<string | null, PhotoQuery>({
      queryFn: (photo, { extra }) =>
        captureResult(loadPhotoUri((extra as StoreDependencies).engine, photo)),
      keepUnusedDataFor: UNUSED_PHOTO_LIFETIME_SECONDS,
    }),
  }),
});

/** Loads a photo as a data URI, held in memory only. Photos never change, so a loaded one is not refetched. */
export function usePhotoUriQuery(photo: PhotoQuery) {
  return useGetPhotoUriQuery(photo, {
    refetchOnFocus: false,
    refetchOnMountOrArgChange: false,
  });
}
