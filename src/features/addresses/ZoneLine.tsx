import type { ReactElement } from 'react';

import { useFormatter } from '@/format';
import { Text } from '@/ui';

import type { PickedAddress } from './pickedAddress';

/** For example "Pigneto, Roma · €3,700/m²". */
export function ZoneLine({ address }: { address: PickedAddress }): ReactElement | null {
  const { formatEurosPerSquareMetre } = useFormatter();
  const { zoneName, city, localCityName = city, medianEurM2 = null } = address;
  // A pin far from any address is named after its zone, which the line above already shows.
  const names = [zoneName, localCityName].filter((name) => name && name !== address.address);
  const price = zoneName && formatEurosPerSquareMetre(medianEurM2);
  const line = [names.join(', '), price].filter(Boolean).join(' · ');
  if (!line) return null;
  return (
    <Text variant="footnote" color="secondary">
      {line}
    </Text>
  );
}
