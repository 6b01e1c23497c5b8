import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ZoneResponse } from '@/api';
import { useFormatter } from '@/format';
import { Row, RowGroup } from '@/ui';

interface ZoneResultsProps extends ComponentProps<typeof RowGroup> {
  zones: ZoneResponse[];
  onSelect: (zoneId: string) => void;
}

export function ZoneResults({
  zones,
  onSelect,
  ...groupProps
}: ZoneResultsProps): ReactElement | null {
  const { t } = useTranslation('market');
  const { formatEurosPerSquareMetre, formatPercent } = useFormatter();

  function describePrice({ medianEurM2, growth12mPct }: ZoneResponse): string {
    if (medianEurM2 === null) return t('zones.noPrice');
    const price = formatEurosPerSquareMetre(medianEurM2);
    if (growth12mPct === null) return price;
    const growth = formatPercent(growth12mPct / 100, { signed: true });
    return t('zones.priceAndGrowth', { price, growth });
  }

  if (zones.length === 0) return null;
  return (
    <RowGroup {...groupProps}>
      {zones.map((zone) => (
        <Row
          key={zone.id}
          icon="map-outline"
          label={zone.name}
          detail={describePrice(zone)}
          onPress={() => onSelect(zone.id)}
        />
      ))}
    </RowGroup>
  );
}
