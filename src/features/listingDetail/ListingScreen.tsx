import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RequestErrorView, toApiError, useErrorMessage, useGetListingQuery } from '@/api';
import { GALLERY_HEIGHT, useOpenedListing } from '@/features/listings';
import { useIsOnline } from '@/offline';
import { EmptyView, Notice, Page, RetryNotice, Skeleton, SkeletonGroup } from '@/ui';

import { HeroLayout } from './HeroLayout';
import { ListingView } from './ListingView';

const PARENT_HREF = '/market';

interface DetailFallbackProps {
  error: unknown;
  onRetry: () => void;
}

function DetailFallback({ error, onRetry }: DetailFallbackProps): ReactElement {
  const { t } = useTranslation('listing');
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();

  if (!isOnline)
    return <Notice tone="warning" icon="cloud-offline-outline" message={t('screen.offline')} />;
  if (error) {
    return (
      <RetryNotice
        tone="danger"
        title={t('screen.detailsFailed')}
        message={getErrorMessage(error)}
        onRetry={onRetry}
      />
    );
  }
  return (
    <SkeletonGroup>
      <Skeleton shape="card" className="h-36" />
    </SkeletonGroup>
  );
}

function ListingSkeleton(): ReactElement {
  return (
    <HeroLayout
      parentHref={PARENT_HREF}
      hero={<View className="bg-track" style={{ height: GALLERY_HEIGHT }} />}
    >
      <SkeletonGroup className="gap-3">
        <Skeleton className="mt-2 h-8 w-40" />
        <Skeleton className="h-5 w-64" />
        <Skeleton shape="card" className="h-16" />
        <Skeleton shape="card" className="h-36" />
        <Skeleton shape="card" className="h-28" />
      </SkeletonGroup>
    </HeroLayout>
  );
}

export function ListingScreen({ listingId }: { listingId: string }): ReactElement {
  const { t } = useTranslation('listing');
  const card = useOpenedListing(listingId);
  const { currentData: detail, error, isFetching, refetch } = useGetListingQuery({ listingId });
  const listing = detail ?? card;

  if (toApiError(error).status === 404) {
    return (
      <Page title={t('screen.title')} parentHref={PARENT_HREF}>
        <EmptyView
          scene="search"
          title={t('screen.goneTitle')}
          message={t('screen.goneMessage')}
          action={{ label: t('screen.browse'), onPress: () => router.dismissTo(PARENT_HREF) }}
        />
      </Page>
    );
  }
  if (listing) {
    return (
      <ListingView
        listing={listing}
        detail={detail}
        detailFallback={<DetailFallback error={isFetching ? null : error} onRetry={refetch} />}
        parentHref={PARENT_HREF}
        onRefresh={refetch}
      />
    );
  }
  if (!error) return <ListingSkeleton />;
  return (
    <Page title={t('screen.title')} parentHref={PARENT_HREF}>
      <RequestErrorView
        title={t('screen.loadFailed')}
        error={error}
        retrying={isFetching}
        onRetry={refetch}
      />
    </Page>
  );
}
