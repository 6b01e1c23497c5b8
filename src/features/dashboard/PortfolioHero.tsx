import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Home } from '@/features/homes';
import { MISSING_VALUE, useFormatter } from '@/format';
import { useTheme, type ColorName } from '@/theme';
import { GradientPanel, LightStatusBar, Skeleton, Text } from '@/ui';
import { CountUp, Sparkline } from '@/ui/charts';
import { Wordmark } from '@/ui/illustrations';

import { summarizePortfolio } from './portfolio';

function getChangeColor(yearChange: number | null): ColorName {
  if (!yearChange) return 'onBrandMuted';
  return yearChange > 0 ? 'onBrandSuccess' : 'onBrandDanger';
}

function PortfolioTotal({ homes }: { homes: readonly Home[] }): ReactElement {
  const { t } = useTranslation('homes');
  const { formatEuros } = useFormatter();
  const { colors } = useTheme();
  const { homeCount, valuedCount, totalValue, yearChange, trendValues } = summarizePortfolio(homes);
  const changeColor = getChangeColor(yearChange);

  function getCaption(): string {
    if (homeCount === 0) return t('portfolio.title');
    if (valuedCount > 0 && valuedCount < homeCount)
      return t('portfolio.partial', { valuedCount, homeCount });
    return t('portfolio.counted', { count: homeCount });
  }

  return (
    <View className="flex-row flex-wrap items-end justify-between gap-2">
      <View accessible className="shrink gap-0.5">
        <Text variant="label" color="onBrandMuted">
          {getCaption()}
        </Text>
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

interface PortfolioHeroProps {
  homes: readonly Home[];
  isLoading: boolean;
}

export function PortfolioHero({ homes, isLoading }: PortfolioHeroProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <GradientPanel
      className="gap-3 rounded-b-sheet px-5 pb-6"
      style={{ paddingTop: insets.top + 8 }}
    >
      <LightStatusBar />
      <View className="h-11 flex-row items-center">
        <Wordmark />
      </View>
      {isLoading ? (
        <View className="gap-2.5 py-0.5">
          <Skeleton onBrand className="h-3.5 w-36" />
          <Skeleton onBrand className="h-8 w-44" />
          <Skeleton onBrand className="h-3.5 w-40" />
        </View>
      ) : (
        <PortfolioTotal homes={homes} />
      )}
    </GradientPanel>
  );
}
