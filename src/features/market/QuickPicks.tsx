import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { useCountQuickPicksQuery } from '@/api';
import { useFormatter } from '@/format';
import { Icon, Text, Touchable } from '@/ui';

import { QUICK_PICKS } from './questions';
import { ScrollRow } from './ScrollRow';
import { useHomeCountFormatter } from './useHomeCountFormatter';
import { useMarketParams } from './useMarketParams';

const EXPLANATION_WIDTH = 132;

export function QuickPicks(): ReactElement {
  const { t } = useTranslation('market');
  const { formatNumber } = useFormatter();
  const formatHomeCount = useHomeCountFormatter();
  const { fontScale } = useWindowDimensions();
  const { filters, updateFilters } = useMarketParams();
  const { data, isError } = useCountQuickPicksQuery(
    { searchFilters: filters },
    { skip: !filters.cityId },
  );

  function explainQuickPick(name: (typeof QUICK_PICKS)[number]['name']): string {
    return name === 'isInRisingZone' && data?.risingZoneMinGrowthPct
      ? t('quickPicks.minGrowth', { growth: formatNumber(data.risingZoneMinGrowthPct) })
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
              <Text variant="label" weight="semibold" color={isActive ? 'accent' : color}>
                {t(`flag.${name}`)}
              </Text>
            </View>
            <Text
              variant="footnote"
              color="secondary"
              style={{ width: EXPLANATION_WIDTH * fontScale }}
            >
              <Text weight="semibold" color="foreground">
                {data && !isError ? formatHomeCount(data[countName]) : t('quickPicks.homes')}
              </Text>{' '}
              {explainQuickPick(name)}
            </Text>
          </Touchable>
        );
      })}
    </ScrollRow>
  );
}
