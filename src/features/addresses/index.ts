export { AddressPicker } from './AddressPicker';
export { AddressSearchFallback } from './AddressSearchFallback';
export { MAX_ADDRESS_LENGTH, type PickedAddress } from './pickedAddress';
export { useAddressSearch } from './useAddressSearch';
