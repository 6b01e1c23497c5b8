import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListingContent, ListingGallery } from '@/features/listings';
import { Chip, Notice } from '@/ui';

import type { OwnListingProps } from '../OwnListingCard';
import { needsPriceReview } from '../pricing';
import { containsHouseNumber } from './houseNumber';
import { STEPS, type Step } from './steps';

export function PreviewStep({
  home,
  listing,
  onOpenStep,
}: OwnListingProps & { onOpenStep: (step: Step) => void }): ReactElement {
  const { t } = useTranslation('selling');
  const needsReview = ['draft', 'held'].includes(listing.status) && needsPriceReview(listing);
  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        {STEPS.slice(0, -1).map((step) => (
          <Chip
            key={step}
            className="grow"
            label={t(`steps.${step}.label`)}
            onPress={() => onOpenStep(step)}
          />
        ))}
      </View>
      {!listing.showsExactLocation && containsHouseNumber(listing.text, home.address) && (
        <Notice tone="warning" message={t('text.houseNumber')} />
      )}
      {needsReview && <Notice tone="warning" {...t('price.review', { returnObjects: true })} />}
      {listing.photoCount === 0 && (
        <Notice
          tone="accent"
          icon="images"
          message={t('photos.missing')}
          action={{ label: t('photos.add'), onPress: () => onOpenStep('photos') }}
        />
      )}
      <View className="overflow-hidden rounded-card">
        <ListingGallery listing={listing} />
      </View>
      <ListingContent listing={listing} detail={listing} />
    </>
  );
}
