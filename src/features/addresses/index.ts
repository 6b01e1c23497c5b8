export { AddressPicker } from './AddressPicker';
export type { PickedAddress } from './pickedAddress';
export { useAddressSearch } from './useAddressSearch';
