import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AlertsButton } from '@/features/alerts';
import { CoinPill } from '@/features/coins';
import type { Home } from '@/features/homes';
import {
  EquityAndDebtTiles,
  summarizePortfolio,
  useValueCaption,
  type Portfolio,
} from '@/features/portfolio';
import { getToday, MISSING_VALUE, useFormatter } from '@/format';
import { useTheme, type ColorName } from '@/theme';
import { GradientPanel, Icon, LightStatusBar, Skeleton, Text, Touchable } from '@/ui';
import { CountUp, Sparkline } from '@/ui/charts';
import { Wordmark } from '@/ui/illustrations';

function getChangeColor(yearChange: number | null): ColorName {
  if (!yearChange) return 'onBrandMuted';
  return yearChange > 0 ? 'onBrandSuccess' : 'onBrandDanger';
}

function PortfolioTotal({ portfolio }: { portfolio: Portfolio }): ReactElement {
  const { t } = useTranslation('homes');
  const { formatEuros } = useFormatter();
  const { colors } = useTheme();
  const { homeCount, totalValue, yearChange, trendValues } = portfolio;
  const caption = useValueCaption(portfolio);
  const changeColor = getChangeColor(yearChange);

  return (
    <View className="flex-row flex-wrap items-end justify-between gap-2">
      <View accessible className="shrink gap-0.5">
        <View className="flex-row items-center gap-0.5">
          <Text variant="label" color="onBrandMuted" className="shrink">
            {caption}
          </Text>
          {homeCount > 0 && <Icon name="chevron-forward" size={14} color="onBrandMuted" />}
        </View>
        <View testID="portfolio-total">
          {totalValue === null ? (
            <Text variant="display" color="white">
              {MISSING_VALUE}
            </Text>
          ) : (
            <CountUp variant="display" color="white" value={totalValue} format={formatEuros} />
          )}
        </View>
        {yearChange !== null && (
          <Text variant="label" weight="semibold" color={changeColor}>
            {t('portfolio.change', { amount: formatEuros(yearChange, { signed: true }) })}
          </Text>
        )}
      </View>
      <Sparkline values={trendValues} width={112} height={68} color={colors[changeColor]} />
    </View>
  );
}

function PortfolioSummary({ homes }: { homes: readonly Home[] }): ReactElement {
  const { t } = useTranslation('portfolio');
  const portfolio = summarizePortfolio(homes, getToday());
  const figures = (
    <>
      <PortfolioTotal portfolio={portfolio} />
      <EquityAndDebtTiles onBrand portfolio={portfolio} />
    </>
  );
  if (homes.length === 0) return figures;

  return (
    <Touchable
      feedback="card"
      accessibilityHint={t('open')}
      onPress={() => router.navigate('/portfolio')}
      className="gap-3"
    >
      {figures}
    </Touchable>
  );
}

interface PortfolioHeroProps {
  homes: readonly Home[];
  isLoading: boolean;
}

export function PortfolioHero({ homes, isLoading }: PortfolioHeroProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <GradientPanel
      className="gap-3 rounded-b-sheet px-5 pb-5"
      style={{ paddingTop: insets.top + 8 }}
    >
      <LightStatusBar />
      <View className="h-11 flex-row items-center justify-between">
        <Wordmark />
        <View className="flex-row items-center gap-2">
          <CoinPill />
          <AlertsButton />
        </View>
      </View>
      {isLoading ? (
        <View className="gap-2.5 py-0.5">
          <Skeleton onBrand className="h-3.5 w-36" />
          <Skeleton onBrand className="h-8 w-44" />
          <Skeleton onBrand className="h-3.5 w-40" />
          <View className="flex-row gap-2.5">
            <Skeleton onBrand className="h-16 flex-1" />
            <Skeleton onBrand className="h-16 flex-1" />
          </View>
        </View>
      ) : (
        <PortfolioSummary homes={homes} />
      )}
    </GradientPanel>
  );
}
