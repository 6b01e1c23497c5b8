import type { ReactElement } from 'react';

import { useFormatter } from '@/format';
import { Text } from '@/ui';

import type { PickedAddress } from './pickedAddress';

/** For example "Pigneto, Roma · €3,700/m²". */
export function ZoneLine({ address }: { address: PickedAddress }): ReactElement | null {
  const { formatEurosPerSquareMetre } = useFormatter();
  const { zoneName, city, localCityName = city, medianEurM2 = null } = address;
  const locality = [zoneName, localCityName].filter(Boolean).join(', ');
  if (!locality) return null;
  return (
    <Text variant="footnote" color="secondary">
      {zoneName ? `${locality} · ${formatEurosPerSquareMetre(medianEurM2)}` : locality}
    </Text>
  );
}
