import { MINUTE_MS } from '../domain/time';
import type { SharedFile } from '../services/types';
import {
  type ApiClient,
  createTypedClient,
  type RequestScope,
  type TypedCall,
} from './apiClient';
import { createLocalError } from './errors';
import type { HttpRequest } from './transport';

/** It covers the time that the server takes to write the file, and the transfer. */
const DOWNLOAD_TIMEOUT_MS = 10 * MINUTE_MS;

/** The name becomes a path on the phone, so it has no separator and does not start with a dot. */
const FILE_NAME_PATTERN = /filename="(\w[\w.-]*)"/;

/** Returns the request that `call` describes, without sending it. */
function buildRequest(call: TypedCall<unknown>): Promise<HttpRequest> {
  return new Promise((resolve, reject) => {
    const client = createTypedClient(async request => {
      resolve(request);
      return null;
    });
    call(client).catch(reject);
  });
}

async function readFile(response: Response): Promise<SharedFile> {
  const disposition = response.headers.get('Content-Disposition') ?? '';
  const fileName = FILE_NAME_PATTERN.exec(disposition)?.[1];
  const mimeType = response.headers.get('Content-Type')?.split(';')[0];
  if (!fileName || !mimeType) {
    throw createLocalError(
      'unexpected_response',
      'Response has no Content-Type, or no file name in Content-Disposition',
    );
  }
  return { fileName, mimeType, content: await response.blob() };
}

/** Sends `call` to a route that answers with a file. */
export async function downloadFile(
  api: ApiClient,
  scope: RequestScope,
  call: TypedCall<unknown>,
): Promise<SharedFile> {
  const request = await buildRequest(call);
  return api.sendRequest(
    scope,
    { ...request, timeoutMs: DOWNLOAD_TIMEOUT_MS },
    readFile,
  );
}
