import compact from 'lodash/compact';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ListingCase, ListingDetail } from '@/api';
import { ListingGallery, useListingText } from '@/features/listings';
import { useFormatter } from '@/format';
import { Card, MetricTile, Notice, Text } from '@/ui';

export function ListingEvidence({ listing }: { listing: ListingDetail }): ReactElement {
  const { t } = useTranslation(['moderation', 'homes']);
  const { formatArea, formatEuros, formatEurosPerSquareMetre } = useFormatter();
  const { getTitle, describeFloor } = useListingText();
  const { medianEurM2 } = listing.zone;
  const facts = [
    listing.address,
    listing.zoneName,
    formatArea(listing.areaM2),
    describeFloor(listing),
    listing.condition && t(`homes:condition.${listing.condition}`),
  ];

  return (
    <>
      <View className="flex-row gap-3">
        <MetricTile
          label={t('listing.askingPrice')}
          value={formatEuros(listing.priceEur)}
          detail={formatEurosPerSquareMetre(listing.priceEurM2)}
        />
        <MetricTile
          label={t('listing.zonePrice')}
          value={formatEuros(medianEurM2 && Math.round(medianEurM2 * listing.areaM2))}
          detail={formatEurosPerSquareMetre(medianEurM2)}
        />
      </View>
      <Card className="gap-1">
        <Text weight="semibold">{getTitle(listing)}</Text>
        <Text variant="footnote" color="muted">
          {compact(facts).join(' · ')}
        </Text>
        <Text selectable variant="callout" color="secondary" className="mt-1">
          {listing.text}
        </Text>
      </Card>
      {listing.photoCount > 0 || listing.floorPlan ? (
        <View className="overflow-hidden rounded-card">
          <ListingGallery listing={listing} />
        </View>
      ) : (
        <Notice icon="images-outline" message={t('listing.noPhotos')} />
      )}
    </>
  );
}

export function HoldEvidence({ hold }: { hold: ListingCase }): ReactElement {
  const { t } = useTranslation('moderation');
  const { describeZoneDifference } = useListingText();
  const { listing, hasLowPrice, removalReason, removalNote } = hold;
  return (
    <>
      {hasLowPrice && listing.zoneDifferencePct !== null && (
        <Notice
          tone="warning"
          title={describeZoneDifference(listing.zoneDifferencePct)}
          message={t('listing.lowPrice')}
        />
      )}
      {removalReason && (
        <Notice
          tone="warning"
          title={t('listing.resubmitted')}
          message={compact([t(`reasons.${removalReason}`), removalNote]).join(': ')}
        />
      )}
      {!hasLowPrice && !removalReason && (
        <Notice tone="warning" message={t('listing.recentRemoval')} />
      )}
      <ListingEvidence listing={listing} />
    </>
  );
}
