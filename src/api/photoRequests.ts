import { concatBytes } from '@noble/ciphers/utils.js';
import { decodeBase64, encodeBase64 } from '../domain/base64';
import { MINUTE_MS } from '../domain/time';
import type { ApiClient, RequestScope } from './apiClient';
import { readJson } from './transport';

const PHOTO_TIMEOUT_MS = 3 * MINUTE_MS;

export interface PhotoReference {
  visitId: string;
  photoId: string;
}

export type PhotoSize = 'full' | 'thumbnail';

function getPhotoPath({ visitId, photoId }: PhotoReference): string {
  return `/visits/${visitId}/photos/${photoId}`;
}

/**
 * React Native's `FormData` takes a file only by URI, which would need an unencrypted copy on disk.
 * Its `fetch` does send a typed array, so the multipart body is built here.
 */
export function uploadPhoto(
  api: ApiClient,
  scope: RequestScope,
  photo: PhotoReference,
  jpegBase64: string,
): Promise<unknown> {
  const boundary = `photo-${photo.photoId}`;
  const encoder = new TextEncoder();
  const body = concatBytes(
    encoder.encode(
      `--${boundary}\r\n` +
        'Content-Disposition: form-data; name="file"; filename="photo.jpg"\r\n' +
        'Content-Type: image/jpeg\r\n\r\n',
    ),
    decodeBase64(jpegBase64),
    encoder.encode(`\r\n--${boundary}--\r\n`),
  );
  return api.sendRequest(
    scope,
    {
      method: 'PUT',
      path: getPhotoPath(photo),
      headers: { 'Content-Type': `multipart/form-data; boundary=${boundary}` },
      body,
      timeoutMs: PHOTO_TIMEOUT_MS,
    },
    readJson,
  );
}

/** Returns the JPEG as base64. `Image` is never given the address, because it would cache the file on disk. */
export function downloadPhoto(
  api: ApiClient,
  photo: PhotoReference,
  size: PhotoSize,
): Promise<string> {
  return api.sendRequest(
    api.getCurrentScope(),
    {
      method: 'GET',
      path: `${getPhotoPath(photo)}?size=${size}`,
      timeoutMs: size === 'full' ? PHOTO_TIMEOUT_MS : undefined,
    },
    async response =>
      encodeBase64(new Uint8Array(await response.arrayBuffer())),
  );
}
