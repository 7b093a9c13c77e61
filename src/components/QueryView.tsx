import type { ReactNode } from 'react';
import { ErrorState, LoadingState, StaleDataNotice } from './LoadStates';

/** The part of an RTK Query hook's result that decides what to show. */
export interface QueryState<Data> {
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  fulfilledTimeStamp?: number;
  refetch(): PromiseLike<unknown>;
}

/** Renders the loading state, the error state, or a notice that says how old the loaded data is. */
export function QueryStatus({ query }: { query: QueryState<unknown> }) {
  if (query.currentData === undefined) {
    return query.error && !query.isFetching ? (
      <ErrorState error={query.error} onRetry={query.refetch} />
    ) : (
      <LoadingState />
    );
  }
  return query.error && query.fulfilledTimeStamp ? (
    <StaleDataNotice
      loadedAtMs={query.fulfilledTimeStamp}
      onRetry={query.refetch}
    />
  ) : null;
}

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  children(data: Data): ReactNode;
}

export function QueryView<Data>({ query, children }: QueryViewProps<Data>) {
  return (
    <>
      <QueryStatus query={query} />
      {query.currentData !== undefined && children(query.currentData)}
    </>
  );
}
