import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ListingAlert } from '@/api';
import {
  ListingCover,
  StatusBadge,
  useListingText,
  useOpenListing,
  type Listing,
} from '@/features/listings';
import { useFormatter } from '@/format';
import { Badge, Text } from '@/ui';

import { AlertCard } from './AlertCard';

const EVENTS = {
  new: { icon: 'home-outline', tone: 'accent' },
  priceCut: { icon: 'cut-outline', tone: 'warning' },
  bargain: { icon: 'pricetag-outline', tone: 'success' },
} as const;

interface ListingSummaryProps {
  alert: ListingAlert;
  listing: Listing;
}

/** Shows the current price, which may differ from the one that raised `alert`. */
function ListingSummary({ alert, listing }: ListingSummaryProps): ReactElement {
  const { t } = useTranslation(['alerts', 'listing']);
  const { formatArea, formatEuros } = useFormatter();
  const { getTitle } = useListingText();
  const { payload, bargainRank } = alert;
  const earlierPriceEur =
    payload.priceEur === listing.priceEur ? payload.previousPriceEur : payload.priceEur;

  return (
    <>
      <View className="flex-row gap-3">
        <View className="min-h-24 w-24 overflow-hidden rounded-control">
          <ListingCover listing={listing} />
        </View>
        <View className="flex-1 justify-center gap-1">
          <View className="flex-row flex-wrap items-baseline gap-x-2">
            <Text variant="heading" weight="bold">
              {formatEuros(listing.priceEur)}
            </Text>
            {earlierPriceEur !== null && (
              <Text variant="footnote" color="muted">
                {t('value.previous', { value: formatEuros(earlierPriceEur) })}
              </Text>
            )}
          </View>
          <View>
            <Text variant="label">{getTitle(listing)}</Text>
            <Text variant="footnote" color="muted" numberOfLines={1}>
              {`${formatArea(listing.areaM2)} · ${listing.zoneName}`}
            </Text>
          </View>
          <StatusBadge isShort listing={listing} />
        </View>
      </View>
      {bargainRank !== null && listing.isBargain && (
        <View className="gap-1 rounded-control bg-inset p-3">
          <Text variant="footnote" weight="semibold">
            {t('listing.rank', { rank: bargainRank })}
          </Text>
          <Text variant="footnote" color="secondary">
            {t(`listing:bargainReason.${listing.bargainReason ?? 'unknown'}`)}
          </Text>
        </View>
      )}
    </>
  );
}

interface ListingAlertCardProps {
  alert: ListingAlert;
  onRead: (alertId: string) => void;
}

export function ListingAlertCard({ alert, onRead }: ListingAlertCardProps): ReactElement {
  const { t } = useTranslation(['alerts', 'buyer']);
  const { formatArea, formatEuros } = useFormatter();
  const openListing = useOpenListing();
  const { kind, listing, payload } = alert;
  const cutEur = payload.previousPriceEur && payload.previousPriceEur - payload.priceEur;
  const priceEvent = cutEur ? 'priceCut' : 'new';
  const event = kind === 'bargain' ? kind : priceEvent;
  const subtitles = {
    search: t('listing.search', { name: payload.searchName }),
    bargain: t('listing.match', { score: payload.matchScore }),
    favourite: t('listing.favourite'),
  };
  const title = t(`listing.${event}`, { amount: formatEuros(cutEur) });
  const cardProps = { ...EVENTS[event], alert, title, subtitle: subtitles[kind], onRead };

  if ('priceEur' in listing) {
    return (
      <AlertCard {...cardProps} hint={t('listing.hint')} onOpen={() => openListing(listing)}>
        <ListingSummary alert={alert} listing={listing} />
      </AlertCard>
    );
  }
  return (
    <AlertCard {...cardProps} tone="neutral">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="footnote" color="secondary">
          {`${formatArea(listing.areaM2)} · ${listing.zoneName}`}
        </Text>
        <Badge tone="neutral" label={t(`buyer:favourites.availability.${listing.status}`)} />
      </View>
    </AlertCard>
  );
}
