import type { ReactElement } from 'react';
import { type QueryState, QueryStatus } from './QueryView';
import { Screen } from './Screen';

interface QueryScreenProps<Data> {
  query: QueryState<Data>;
  title: string;
  children(data: Data): ReactElement;
}

/** Shows the loading and error states under `title` until `children` can render its own screen. */
export function QueryScreen<Data>({
  query,
  title,
  children,
}: QueryScreenProps<Data>) {
  return query.currentData ? (
    children(query.currentData)
  ) : (
    <Screen title={title}>
      <QueryStatus query={query} />
    </Screen>
  );
}
