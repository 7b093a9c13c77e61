/** Adapters from a typed API call to an RTK Query `queryFn`. */
import type { BaseQueryApi } from '@reduxjs/toolkit/query';
import { v4 as createUuid } from 'uuid';
import type { TypedClient } from '../../api/apiClient';
import {
  convertToFailure,
  createLocalError,
  type Failure,
  isConnectionFailure,
} from '../../api/errors';
import type { HttpRequest } from '../../api/transport';
import type { SyncEngine } from '../../sync/syncEngine';
import type { Page } from '../../types/api';
import type { StoreDependencies } from '../types';

type ApiCall<Argument, Data> = (
  client: TypedClient,
  argument: Argument,
) => Promise<{ data?: Data }>;

type QueryFunction<Argument, Data> = (
  argument: Argument,
  queryApi: BaseQueryApi,
) => Promise<{ data: Data } | { error: Failure }>;

export interface QueueableWrite {
  /** Translated text that names the write on the sync screen, such as "New patient: Ana Ruiz". */
  description: string;
}

export type WriteResult<Data> =
  { isQueued: false; record: Data } | { isQueued: true };

export async function captureResult<Data>(
  request: Promise<Data>,
): Promise<{ data: Data } | { error: Failure }> {
  try {
    return { data: await request };
  } catch (error) {
    return { error: convertToFailure(error) };
  }
}

/** For reads, and for writes that are never queued. */
export function sendRequest<Argument, Data>(
  call: ApiCall<Argument, Data>,
): QueryFunction<Argument, Data> {
  return (argument, { extra }) => {
    const { api } = (extra as StoreDependencies).engine;
    return captureResult(
      api.sendTypedRequest(api.getCurrentScope(), client =>
        call(client, argument),
      ),
    );
  };
}

/** An edit must not overtake a queued edit of the same record, which would then overwrite it. */
function hasPendingEdit(
  engine: SyncEngine,
  { method, path }: HttpRequest,
): boolean {
  const entries = engine.operationQueue.groups.getValue().form_submission ?? [];
  return (
    method !== 'POST' &&
    entries.some(
      ({ operation, failure }) =>
        !failure &&
        operation.kind === 'form_submission' &&
        operation.path === path,
    )
  );
}

/** For a form. It sends at once; after a timeout or network error it joins the queue under the same key. */
export function sendOrQueueWrite<Argument extends QueueableWrite, Data>(
  call: ApiCall<Argument, Data>,
): QueryFunction<Argument, WriteResult<Data>> {
  async function sendWrite(
    argument: Argument,
    { engine }: StoreDependencies,
  ): Promise<WriteResult<Data>> {
    const scope = {
      ...engine.api.getCurrentScope(),
      idempotencyKey: createUuid(),
    };
    let sentRequest: HttpRequest | undefined;
    try {
      const record = await engine.api.sendTypedRequest(
        scope,
        client => call(client, argument),
        request => {
          sentRequest = request;
          if (hasPendingEdit(engine, request)) {
            throw createLocalError(
              'network_error',
              'An earlier edit of the record is still queued',
            );
          }
        },
      );
      return { isQueued: false, record };
    } catch (error) {
      const isSameUser = scope.uid === engine.api.getCurrentScope().uid;
      if (
        !isConnectionFailure(convertToFailure(error)) ||
        !sentRequest ||
        !scope.orgId ||
        !isSameUser
      ) {
        throw error;
      }
      await engine.operationQueue.enqueueOperation({
        kind: 'form_submission',
        id: scope.idempotencyKey,
        orgId: scope.orgId,
        subject: argument.description,
        method: sentRequest.method,
        path: sentRequest.path,
        body:
          typeof sentRequest.body === 'string'
            ? JSON.parse(sentRequest.body)
            : undefined,
      });
      return { isQueued: true };
    }
  }
  return (argument, { extra }) =>
    captureResult(sendWrite(argument, extra as StoreDependencies));
}

export type Cursor = string | null;

/** The `infiniteQueryOptions` of every list endpoint. */
export const CURSOR_PAGINATION = {
  initialPageParam: null as Cursor,
  getNextPageParam: (lastPage: Page<unknown>): Cursor => lastPage.nextCursor,
};
