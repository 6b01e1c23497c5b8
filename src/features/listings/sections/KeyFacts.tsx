import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFloorName } from '@/features/homes';
import { MISSING_VALUE, useFormatter } from '@/format';
import { Card, Text } from '@/ui';

import type { Listing } from '../listing';

function KeyFact({ label, value }: { label: string; value: string | null }): ReactElement {
  return (
    <View accessible className="grow items-center px-1">
      <Text weight="semibold">{value ?? MISSING_VALUE}</Text>
      <Text variant="footnote" color="muted">
        {label}
      </Text>
    </View>
  );
}

export function KeyFacts({ listing }: { listing: Listing }): ReactElement {
  const { t } = useTranslation(['listing', 'homes']);
  const { formatArea, formatNumber } = useFormatter();
  const getFloorName = useFloorName();
  const { floor, lift } = listing;
  const liftLabel = t(lift ? 'keyFacts.withLift' : 'keyFacts.withoutLift');
  const isLiftRelevant = lift !== null && floor !== null && floor > 0;

  return (
    <Card padded={false} className="flex-row flex-wrap gap-y-2 px-1 py-3">
      <KeyFact label={t('homes:fact.area')} value={formatArea(listing.areaM2)} />
      <KeyFact label={t('homes:fact.rooms')} value={formatNumber(listing.rooms)} />
      <KeyFact
        label={isLiftRelevant ? liftLabel : t('homes:fact.floor')}
        value={floor === null ? null : getFloorName(floor)}
      />
      <KeyFact
        label={t('keyFacts.energy')}
        value={listing.energyClass ?? (listing.isEnergyExempt ? t('keyFacts.exempt') : null)}
      />
    </Card>
  );
}
