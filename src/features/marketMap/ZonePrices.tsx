import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ZoneResponse } from '@/api';
import { getChangeColor } from '@/features/value';
import { useFormatter } from '@/format';
import { Text } from '@/ui';

export function ZonePrices({ zone }: { zone: ZoneResponse }): ReactElement {
  const { t } = useTranslation('map');
  const { formatEuros, formatEurosPerSquareMetre, formatPercent } = useFormatter();
  const growth = zone.growth12mPct === null ? null : zone.growth12mPct / 100;

  return (
    <View className="flex-row flex-wrap justify-between gap-3">
      <View accessible>
        <Text variant="footnote" color="muted">
          {t('zone.price')}
        </Text>
        <Text variant="figure">{formatEurosPerSquareMetre(zone.medianEurM2)}</Text>
        <Text variant="label" color="secondary">
          {t('zone.range', {
            low: formatEuros(zone.minEurM2),
            high: formatEurosPerSquareMetre(zone.maxEurM2),
          })}
        </Text>
      </View>
      <View accessible className="items-end gap-1">
        <Text variant="footnote" color="muted">
          {t('zone.growth')}
        </Text>
        <Text variant="title" color={getChangeColor(growth ?? 0)}>
          {formatPercent(growth, { signed: true })}
        </Text>
      </View>
    </View>
  );
}
