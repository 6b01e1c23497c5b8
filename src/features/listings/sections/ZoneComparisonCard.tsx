import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatter } from '@/format';
import { shadows, useTheme } from '@/theme';
import { Card, Notice, Text } from '@/ui';

import type { ListingDetail } from '../listing';
import { useListingText } from '../useListingText';

/** The coloured band is the zone's range. The track extends to a price outside it. */
function ZoneScale({ listing }: { listing: ListingDetail }): ReactElement | null {
  const { t } = useTranslation('listing');
  const { colors } = useTheme();
  const { formatEuros } = useFormatter();
  const { priceEurM2 } = listing;
  const { minEurM2, medianEurM2, maxEurM2 } = listing.zone;
  if (minEurM2 === null || medianEurM2 === null || maxEurM2 === null) return null;

  // The track's ends are the zone's bounds, and labelled as such, only for a price in range.
  const isInRange = priceEurM2 >= minEurM2 && priceEurM2 <= maxEurM2;
  const start = Math.min(minEurM2, priceEurM2);
  const span = Math.max(maxEurM2, priceEurM2) - start || 1;
  const toPercent = (length: number): `${number}%` => `${(100 * length) / span}%`;

  return (
    <View accessible className="gap-1.5">
      <View className="mx-2 h-5 justify-center">
        <View className="h-2 rounded-full bg-track" />
        <LinearGradient
          colors={[colors.onBrandSuccess, colors.onBrandMuted, colors.brandAmber]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={{
            position: 'absolute',
            left: toPercent(minEurM2 - start),
            width: toPercent(maxEurM2 - minEurM2),
            height: 8,
            borderRadius: 4,
          }}
        />
        <View
          className="absolute h-4 w-0.5 bg-outline"
          style={{ left: toPercent(medianEurM2 - start) }}
        />
        <View
          className="absolute -ml-2.5 h-5 w-5 rounded-full border-[3px] border-white bg-accent-fill"
          style={{ left: toPercent(priceEurM2 - start), boxShadow: shadows.raised }}
        />
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-3">
        {isInRange && (
          <Text variant="footnote" color="muted">
            {formatEuros(minEurM2)}
          </Text>
        )}
        <Text variant="footnote" color="secondary" weight="medium">
          {t('zone.median', { price: formatEuros(medianEurM2) })}
        </Text>
        <Text variant="footnote" color="muted">
          {isInRange
            ? formatEuros(maxEurM2)
            : t('zone.range', { min: formatEuros(minEurM2), max: formatEuros(maxEurM2) })}
        </Text>
      </View>
    </View>
  );
}

export function ZoneComparisonCard({ listing }: { listing: ListingDetail }): ReactElement {
  const { t } = useTranslation('listing');
  const { formatEurosPerSquareMetre, formatSemester } = useFormatter();
  const { describeZoneDifference } = useListingText();
  const { zoneDifferencePct } = listing;
  const hasZonePrice = zoneDifferencePct !== null;

  return (
    <Card className="gap-3">
      <View accessible className="flex-row flex-wrap justify-between gap-x-3">
        <Text weight="semibold">
          {hasZonePrice ? describeZoneDifference(zoneDifferencePct) : t('zone.unitPrice')}
        </Text>
        <Text weight="bold" color={listing.isBargain ? 'success' : 'foreground'}>
          {formatEurosPerSquareMetre(listing.priceEurM2)}
        </Text>
      </View>
      <ZoneScale listing={listing} />
      {listing.isBargain && listing.status !== 'sold' && (
        <Notice
          tone="success"
          icon="pricetag"
          message={t(`bargainReason.${listing.bargainReason ?? 'unknown'}`)}
        />
      )}
      <Text variant="caption" color="muted">
        {hasZonePrice
          ? t('zone.source', { semester: formatSemester(listing.zone.semester) })
          : t('zone.noPrice')}
      </Text>
    </Card>
  );
}
