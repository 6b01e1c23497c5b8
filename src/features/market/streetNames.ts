import uniq from 'lodash/uniq';

import type { AddressResponse } from '@/api';

const HOUSE_NUMBER_PATTERN = /\s\d\S*$/;

export function getStreetNames(addresses: AddressResponse[]): string[] {
  return uniq(
    addresses.map(({ address, precision }) =>
      precision === 'street' ? address : address.replace(HOUSE_NUMBER_PATTERN, ''),
    ),
  );
}
