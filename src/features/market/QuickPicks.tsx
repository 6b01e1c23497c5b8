import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { useCountQuickPicksQuery } from '@/api';
import { useFormatter } from '@/format';
import { Icon, Text, Touchable } from '@/ui';

import { QUICK_PICKS } from './questions';
import { ScrollRow } from './ScrollRow';
import { useMarketParams } from './useMarketParams';

const EXPLANATION_WIDTH = 148;

export function QuickPicks(): ReactElement {
  const { t } = useTranslation('market');
  const { formatNumber, formatPercent } = useFormatter();
  const { fontScale } = useWindowDimensions();
  const { filters, updateFilters } = useMarketParams();
  const { data, isError } = useCountQuickPicksQuery(
    { searchFilters: filters },
    { skip: !filters.cityId },
  );

  function explainQuickPick(name: (typeof QUICK_PICKS)[number]['name']): string {
    return name === 'isInRisingZone' && data?.risingZoneMinGrowthPct
      ? t('quickPicks.minGrowth', { growth: formatPercent(data.risingZoneMinGrowthPct / 100) })
      : t(`quickPicks.${name}`);
  }

  return (
    <ScrollRow>
      {QUICK_PICKS.map(({ name, countName, icon, color }) => {
        const isActive = filters[name] === true;
        return (
          <Touchable
            key={name}
            role="checkbox"
            aria-checked={isActive}
            onPress={() => updateFilters({ [name]: !isActive })}
            className={`gap-1 rounded-control border px-3 py-2.5 ${isActive ? 'border-accent-graphic bg-accent-tint' : 'border-border bg-card'}`}
          >
            <View className="flex-row items-center gap-1.5">
              <Icon
                name={isActive ? 'checkmark-circle' : icon}
                size={16}
                color={isActive ? 'accent' : color}
              />
              <Text
                variant="label"
                weight="semibold"
                color={isActive ? 'accent' : color}
                className="grow"
              >
                {t(`flag.${name}`)}
              </Text>
              <Text tabular variant="label" weight="semibold" className="min-w-5 text-right">
                {data && !isError ? formatNumber(data[countName]) : ''}
              </Text>
            </View>
            <Text
              variant="footnote"
              color="secondary"
              style={{ width: EXPLANATION_WIDTH * fontScale }}
            >
              {explainQuickPick(name)}
            </Text>
          </Touchable>
        );
      })}
    </ScrollRow>
  );
}
