import type { Middleware } from '@reduxjs/toolkit';
import { baseApi, UNUSED_DATA_LIFETIME_SECONDS } from './baseApi';

type ApiState = ReturnType<typeof baseApi.reducer>;

function shouldRetainQuery(state: ApiState, cacheKey: string): boolean {
  const loadedAtMs = state.queries[cacheKey]?.fulfilledTimeStamp;
  const tagsByCacheKey: Record<string, unknown[]> = state.provided.keys;
  return (
    loadedAtMs !== undefined &&
    !!tagsByCacheKey[cacheKey]?.length &&
    // RTK Query stamps `fulfilledTimeStamp` with `Date.now()`.
    Date.now() - loadedAtMs < UNUSED_DATA_LIFETIME_SECONDS * 1000
  );
}

/**
 * RTK Query removes a query without subscribers when its tag is invalidated, so its screen would have
 * nothing to show offline. This keeps the data for its lifetime. It is refetched when the screen opens.
 */
export const retainLoadedQueries: Middleware<
  object,
  Record<typeof baseApi.reducerPath, ApiState>
> = store => next => action =>
  baseApi.internalActions.removeQueryResult.match(action) &&
  shouldRetainQuery(
    store.getState()[baseApi.reducerPath],
    action.payload.queryCacheKey,
  )
    ? action
    : next(action);
