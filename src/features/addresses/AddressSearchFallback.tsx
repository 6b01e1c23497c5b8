import type { ReactElement } from 'react';

import { Notice, RetryNotice, Skeleton, SkeletonGroup } from '@/ui';

import type { useAddressSearch } from './useAddressSearch';

interface AddressSearchFallbackProps {
  search: ReturnType<typeof useAddressSearch>;
  messages: Record<'keepTyping' | 'noMatch' | 'offline' | 'failed', string>;
  /** Hides `keepTyping` and `noMatch`, for a query that matches something besides addresses. */
  hasOtherResults: boolean;
}

/** Renders in place of the suggestions while `search` has none to show. */
export function AddressSearchFallback({
  search: { result, isLoading },
  messages,
  hasOtherResults,
}: AddressSearchFallbackProps): ReactElement | null {
  if (isLoading) {
    return (
      <SkeletonGroup>
        <Skeleton shape="card" className="h-16" />
      </SkeletonGroup>
    );
  }
  if (result.status === 'offline') return <Notice tone="warning" message={messages.offline} />;
  if (result.status === 'error') {
    return <RetryNotice message={messages.failed} onRetry={result.retry} />;
  }
  if (hasOtherResults) return null;
  return <Notice message={result.status === 'idle' ? messages.keepTyping : messages.noMatch} />;
}
