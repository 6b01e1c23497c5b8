import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatter } from '@/format';
import { Badge, Icon, Text, Touchable, type IconName } from '@/ui';

import type { Listing } from './listing';
import { useListingText } from './useListingText';

interface StatusBadgeProps {
  listing: Listing;
  /** Omits a bargain's difference from the zone. */
  isShort?: boolean;
}

/** Marks a listing that has left the market, and otherwise a bargain. */
export function StatusBadge({ listing, isShort = false }: StatusBadgeProps): ReactElement | null {
  const { t } = useTranslation('listing');
  const { describeZoneDifference } = useListingText();
  const { status, isBargain, zoneDifferencePct } = listing;

  if (status === 'sold') return <Badge tone="neutral" icon="key" label={t('badge.sold')} />;
  if (status === 'under_offer') {
    return <Badge tone="warning" icon="ribbon" label={t('badge.underOffer')} />;
  }
  if (status !== 'active' && status !== 'draft') {
    return <Badge tone="neutral" icon="eye-off" label={t('badge.unavailable')} />;
  }
  if (!isBargain || zoneDifferencePct === null) return null;
  const suffix = isShort ? '' : ` · ${describeZoneDifference(zoneDifferencePct)}`;
  return <Badge tone="success" icon="pricetag" label={t('badge.bargain') + suffix} />;
}

export function PriceCutBadge({ listing }: { listing: Listing }): ReactElement | null {
  const { t } = useTranslation('listing');
  const { formatEuros, formatRelativeTime } = useFormatter();
  const cut = listing.recentPriceCut;
  if (!cut || listing.status !== 'active') return null;

  const amount = formatEuros(cut.previousPriceEur - listing.priceEur);
  const label = t('badge.priceCut', { amount, time: formatRelativeTime(cut.cutAt) });
  return <Badge tone="warning" label={label} />;
}

interface MatchBadgeProps {
  score: Listing['matchScore'];
  onPress?: () => void;
}

/** Without a score, it appears only when pressable, as the way to a match profile. */
export function MatchBadge({ score, onPress }: MatchBadgeProps): ReactElement | null {
  const { t } = useTranslation('listing');
  if (score === undefined) return null;
  const label = score === null ? t('match.unknown') : t('match.score', { score });
  if (!onPress) return score === null ? null : <Badge label={label} />;

  return (
    <Touchable
      aria-label={score === null ? t('match.setUp') : label}
      accessibilityHint={score === null ? undefined : t('match.hint')}
      onPress={() => onPress()}
      className="min-h-11 justify-center"
    >
      {score === null ? (
        <Badge tone="neutral" icon="sparkles" label={label} />
      ) : (
        <Badge label={label} />
      )}
    </Touchable>
  );
}

export function PhotoBadge({ icon, label }: { icon: IconName; label: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-1.5 rounded-full bg-black/60 px-2.5 py-1">
      <Icon name={icon} size={14} color="white" />
      <Text variant="caption" weight="semibold" color="white" tabular>
        {label}
      </Text>
    </View>
  );
}
