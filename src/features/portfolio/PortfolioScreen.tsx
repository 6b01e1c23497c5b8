import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HomesErrorView, useOwnedHomes, type Home } from '@/features/homes';
import { getToday, useFormatter } from '@/format';
import { Card, EmptyView, Page, Skeleton, SkeletonGroup, Text } from '@/ui';
import { HousesIllustration } from '@/ui/illustrations';

import { EquityAndDebtTiles } from './EquityAndDebtTiles';
import { HomeShares } from './HomeShares';
import { summarizePortfolio } from './portfolio';
import { TimelineChart } from './TimelineChart';
import { useValueCaption } from './useValueCaption';

function PortfolioFigures({ homes }: { homes: readonly Home[] }): ReactElement {
  const { formatEuros } = useFormatter();
  const portfolio = summarizePortfolio(homes, getToday());
  const caption = useValueCaption(portfolio);

  return (
    <>
      <Card className="gap-3">
        <View accessible className="gap-0.5">
          <Text variant="label" color="muted">
            {caption}
          </Text>
          <Text variant="display">{formatEuros(portfolio.totalValue)}</Text>
        </View>
        <TimelineChart homes={homes} portfolio={portfolio} />
      </Card>
      <EquityAndDebtTiles portfolio={portfolio} />
      <HomeShares homes={homes} totalValue={portfolio.totalValue} />
    </>
  );
}

function PortfolioSkeleton(): ReactElement {
  return (
    <SkeletonGroup className="gap-3">
      <Skeleton shape="card" className="h-96" />
      <View className="flex-row gap-3">
        <Skeleton shape="card" className="h-20 flex-1" />
        <Skeleton shape="card" className="h-20 flex-1" />
      </View>
      <Skeleton shape="card" className="h-40" />
    </SkeletonGroup>
  );
}

export function PortfolioScreen(): ReactElement {
  const { t } = useTranslation(['portfolio', 'homes']);
  const { records: homes, isFetching, error, refetch } = useOwnedHomes();

  function renderContent(): ReactElement {
    if (!homes && error)
      return <HomesErrorView error={error} retrying={isFetching} onRetry={refetch} />;
    if (!homes) return <PortfolioSkeleton />;
    if (homes.length > 0) return <PortfolioFigures homes={homes} />;
    return (
      <EmptyView
        illustration={<HousesIllustration />}
        title={t('empty.title')}
        message={t('empty.message')}
        action={{ label: t('homes:empty.action'), onPress: () => router.navigate('/homes/new') }}
      />
    );
  }

  return (
    <Page title={t('title')} parentHref="/" onRefresh={refetch}>
      {renderContent()}
    </Page>
  );
}
