import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RequestErrorView } from '@/api';
import { EmptyView, RetryNotice, Skeleton, SkeletonGroup } from '@/ui';

import { isStatementEmpty } from './statement';
import type { StatementQuery } from './useStatement';

/** Renders `children` if the statement has data, and otherwise its loading, error or empty state. */
export function StatementBoundary({
  query,
  children,
}: PropsWithChildren<{ query: StatementQuery }>): ReactElement {
  const { t } = useTranslation('statement');
  const { statement, isComplete, isFetching, error, refetch } = query;

  if (!isComplete && !error) {
    return (
      <SkeletonGroup className="gap-3 pb-2.5">
        <Skeleton shape="card" className="h-36" />
        <Skeleton className="h-12" />
        <Skeleton className="h-12" />
      </SkeletonGroup>
    );
  }
  if (!isStatementEmpty(statement)) {
    return (
      <>
        {error && <RetryNotice message={t('incomplete')} onRetry={refetch} />}
        {children}
      </>
    );
  }
  return error ? (
    <RequestErrorView
      title={t('loadFailed')}
      error={error}
      retrying={isFetching}
      onRetry={refetch}
      className="pb-4"
    />
  ) : (
    <EmptyView
      scene="statement"
      title={t('empty.title')}
      message={t('empty.message')}
      className="pb-4"
    />
  );
}
