import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryFallback, toApiError, useGetDocumentShareQuery } from '@/api';
import { DocumentViewerPage } from '@/features/documents';
import { useSharedFile } from '@/features/vault';
import { EmptyView, Page, Skeleton, SkeletonGroup, useGoBack } from '@/ui';

const PARENT_HREF = '/chats';

/** A received document. A revocation refetches the share, which closes the viewer. */
export function SharedDocumentScreen({ shareId }: { shareId: string }): ReactElement {
  const { t } = useTranslation('documentSharing');
  const goBack = useGoBack(PARENT_HREF);
  const { currentData: share, ...query } = useGetDocumentShareQuery({ shareId });
  const isUnavailable = query.error !== undefined && toApiError(query.error).code === 'not_found';
  const content = useSharedFile(isUnavailable ? undefined : share);

  function renderFallback(): ReactElement {
    if (isUnavailable) {
      return (
        <EmptyView
          scene="documents"
          title={t('unavailable.title')}
          message={t('unavailable.message')}
          action={{ label: t('unavailable.action'), onPress: goBack }}
        />
      );
    }
    return (
      <QueryFallback query={query} errorTitle={t('viewer.openFailed')}>
        <SkeletonGroup>
          <Skeleton className="h-[480px]" />
        </SkeletonGroup>
      </QueryFallback>
    );
  }

  if (share && !isUnavailable) {
    return <DocumentViewerPage document={share} content={content} parentHref={PARENT_HREF} />;
  }
  return (
    <Page title={t('viewer.title')} parentHref={PARENT_HREF}>
      {renderFallback()}
    </Page>
  );
}
