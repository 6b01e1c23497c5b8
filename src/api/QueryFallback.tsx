import type { ReactElement } from 'react';

import type { QueryStatus } from './queryStatus';
import { RequestErrorView } from './RequestErrorView';

interface QueryFallbackProps {
  query: QueryStatus;
  errorTitle?: string;
  /** The skeleton. */
  children: ReactElement;
}

/** Renders in place of data that `query` has not returned: its error, or else the skeleton. */
export function QueryFallback({ query, errorTitle, children }: QueryFallbackProps): ReactElement {
  const { error, isFetching, refetch } = query;
  if (!error) return children;
  return (
    <RequestErrorView title={errorTitle} error={error} retrying={isFetching} onRetry={refetch} />
  );
}
