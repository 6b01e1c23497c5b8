import type { ReactElement } from 'react';
import { View } from 'react-native';

import { HomesErrorView, useOwnedHomes } from '@/features/homes';
import { JobCards } from '@/features/jobs';
import { Card, Page } from '@/ui';

import { DashboardNotices } from './DashboardNotices';
import { DashboardSkeleton } from './DashboardSkeleton';
import { EmptyDashboard } from './EmptyDashboard';
import { HomeBrowser } from './HomeBrowser';
import { PortfolioHero } from './PortfolioHero';
import { SoldHomes } from './SoldHomes';

export function DashboardScreen(): ReactElement {
  const { records: homes, isFetching, error, refetch } = useOwnedHomes();
  const isLoading = !homes && !error;

  function renderContent(): ReactElement {
    if (isLoading) return <DashboardSkeleton />;
    if (homes) {
      return (
        <>
          {homes.length > 0 && <HomeBrowser homes={homes} />}
          <SoldHomes />
          {homes.length === 0 && <EmptyDashboard />}
        </>
      );
    }
    return (
      <Card>
        <HomesErrorView error={error} retrying={isFetching} onRetry={refetch} />
      </Card>
    );
  }

  return (
    <Page edgeToEdge padded={false} onRefresh={refetch}>
      <PortfolioHero homes={homes ?? []} isLoading={isLoading} />
      <View className="gap-3 px-4 pt-4">
        <DashboardNotices hasRefreshFailed={Boolean(homes && error)} onRetry={refetch} />
        <JobCards homes={homes ?? []} />
        {renderContent()}
      </View>
    </Page>
  );
}
