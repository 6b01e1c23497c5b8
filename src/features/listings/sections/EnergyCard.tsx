import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { EnergyClass } from '@/api';
import { MISSING_VALUE, useFormatter } from '@/format';
import { energyClassColors } from '@/theme';
import { Card, Text } from '@/ui';

import type { Listing } from '../listing';
import { ValueLine } from './ValueLine';

function EnergyScale({ energyClass }: { energyClass: EnergyClass }): ReactElement {
  const { t } = useTranslation('listing');
  return (
    <View
      accessible
      role="img"
      aria-label={t('energy.class', { energyClass })}
      className="flex-row items-center gap-1"
    >
      {Object.entries(energyClassColors).map(([letter, backgroundColor]) =>
        energyClass.startsWith(letter) ? (
          <View key={letter} className="rounded-sm px-4 py-1.5" style={{ backgroundColor }}>
            <Text weight="bold" color="black">
              {energyClass}
            </Text>
          </View>
        ) : (
          <View key={letter} className="h-2 flex-1 rounded-full" style={{ backgroundColor }} />
        ),
      )}
    </View>
  );
}

export function EnergyCard({ listing }: { listing: Listing }): ReactElement {
  const { t } = useTranslation('listing');
  const { formatNumber } = useFormatter();
  const { energyClass, energyPerformanceIndex, envelopePerformanceIndex } = listing;

  function formatIndex(index: number | null): string {
    return index === null ? MISSING_VALUE : t('energy.index', { value: formatNumber(index) });
  }

  return (
    <Card className="gap-2.5">
      <Text role="heading" variant="heading">
        {t('energy.title')}
      </Text>
      {energyClass && <EnergyScale energyClass={energyClass} />}
      {listing.isEnergyExempt ? (
        <Text variant="callout" color="secondary">
          {t('energy.exempt')}
        </Text>
      ) : (
        <>
          <ValueLine label={t('energy.global')} value={formatIndex(energyPerformanceIndex)} />
          <ValueLine label={t('energy.envelope')} value={formatIndex(envelopePerformanceIndex)} />
          <Text variant="caption" color="muted">
            {t('energy.source')}
          </Text>
        </>
      )}
    </Card>
  );
}
