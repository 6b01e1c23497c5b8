import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { NeighbourhoodReport } from '@/api';
import { MISSING_VALUE, useFormatter } from '@/format';
import { GradientPanel, MetricTile, Text } from '@/ui';

import { useReportText } from './useReportText';

export function ZoneHero({ report }: { report: NeighbourhoodReport }): ReactElement {
  const { t } = useTranslation(['neighbourhood', 'map']);
  const { formatEuros, formatEurosPerSquareMetre, formatPercent, formatSemester } = useFormatter();
  const { getCityName } = useReportText();
  const { city, zone, prices } = report;

  return (
    <GradientPanel className="gap-4 rounded-card p-4">
      <View className="gap-0.5">
        <Text role="heading" variant="title" color="white">
          {zone.name}
        </Text>
        <Text variant="footnote" color="onBrandMuted">
          {[
            getCityName(city),
            t('map:zone.code', { code: zone.code }),
            formatSemester(zone.semester),
          ].join(' · ')}
        </Text>
      </View>
      {zone.medianEurM2 === null ? (
        <View accessible className="gap-0.5 rounded-control bg-white/10 px-3 py-2.5">
          <Text weight="semibold" color="white">
            {t('map:zone.noPriceTitle')}
          </Text>
          <Text variant="label" color="onBrandMuted">
            {t('map:zone.noPrice')}
          </Text>
        </View>
      ) : (
        <>
          <View accessible>
            <Text variant="display" color="white">
              {formatEurosPerSquareMetre(zone.medianEurM2)}
            </Text>
            <Text variant="label" color="onBrandMuted">
              {t('map:zone.range', {
                low: formatEuros(zone.minEurM2),
                high: formatEurosPerSquareMetre(zone.maxEurM2),
              })}
            </Text>
          </View>
          <View className="flex-row gap-2">
            <MetricTile
              onBrand
              label={t('prices.rank')}
              value={
                prices.rank === null
                  ? MISSING_VALUE
                  : t('prices.rankValue', { rank: prices.rank, total: prices.rankedZoneCount })
              }
              detail={t('prices.rankDetail')}
            />
            <MetricTile
              onBrand
              label={t('map:zone.growth')}
              value={formatPercent(zone.growth12mPct && zone.growth12mPct / 100, { signed: true })}
              detail={t('prices.growthDetail')}
            />
          </View>
        </>
      )}
    </GradientPanel>
  );
}
