import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyView, Page, Skeleton, SkeletonGroup } from '@/ui';

import { useHomes } from './collection';
import type { Home } from './home';
import { HomesErrorView } from './HomesErrorView';

interface HomeRouteProps {
  children: (home: Home, refetch: () => unknown) => ReactElement;
}

/** Passes the home of the `[homeId]` route parameter to `children`, or shows why it is missing. */
export function HomeRoute({ children }: HomeRouteProps): ReactElement {
  const { t } = useTranslation('homes');
  const { homeId } = useLocalSearchParams<{ homeId: string }>();
  const { records: homes, isComplete, isFetching, error, refetch } = useHomes();
  const home = homes?.find(({ id }) => id === homeId);

  if (home) return children(home, refetch);
  if (error) {
    return (
      <Page parentHref="/">
        <HomesErrorView error={error} retrying={isFetching} onRetry={refetch} />
      </Page>
    );
  }
  if (isFetching || !isComplete) {
    return (
      <Page parentHref="/">
        <SkeletonGroup className="gap-3">
          <Skeleton shape="circle" className="h-11" />
          <Skeleton shape="card" className="h-48" />
          <Skeleton shape="card" className="h-20" />
          <Skeleton shape="card" className="h-56" />
        </SkeletonGroup>
      </Page>
    );
  }
  return (
    <Page parentHref="/">
      <EmptyView
        scene="search"
        title={t('notFound.title')}
        message={t('notFound.message')}
        action={{ label: t('notFound.action'), onPress: () => router.dismissTo('/') }}
      />
    </Page>
  );
}
