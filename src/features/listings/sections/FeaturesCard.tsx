import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatter } from '@/format';
import { Badge, Card, Text } from '@/ui';

import { listAmenities, type Listing } from '../listing';
import { ValueLine } from './ValueLine';

/** Lists only what the seller stated. */
export function FeaturesCard({ listing }: { listing: Listing }): ReactElement {
  const { t } = useTranslation(['homes', 'listing', 'common']);
  const { formatArea, formatPercent } = useFormatter();
  const { propertyType, bathrooms, condition, year, lift, grossYieldPct } = listing;
  const amenities = listAmenities(listing);

  return (
    <Card className="gap-2.5">
      <Text role="heading" variant="heading">
        {t('facts.title')}
      </Text>
      {propertyType && (
        <ValueLine label={t('fact.propertyType')} value={t(`propertyType.${propertyType}`)} />
      )}
      <ValueLine label={t('listing:grossArea')} value={formatArea(listing.areaM2)} />
      {bathrooms !== null && <ValueLine label={t('fact.bathrooms')} value={String(bathrooms)} />}
      {lift !== null && (
        <ValueLine label={t('fact.lift')} value={t(lift ? 'common:yes' : 'common:no')} />
      )}
      {condition && <ValueLine label={t('fact.condition')} value={t(`condition.${condition}`)} />}
      {year !== null && <ValueLine label={t('fact.year')} value={String(year)} />}
      {grossYieldPct !== null && (
        <ValueLine label={t('listing:grossYield')} value={formatPercent(grossYieldPct / 100)} />
      )}
      {amenities.length > 0 && (
        <View className="mt-1 flex-row flex-wrap gap-2">
          {amenities.map((amenity) => (
            <Badge key={amenity} icon="checkmark" label={t(`amenity.${amenity}`)} />
          ))}
        </View>
      )}
    </Card>
  );
}
