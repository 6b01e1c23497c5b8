export { AddressPicker } from './AddressPicker';
export { MAX_ADDRESS_LENGTH, type PickedAddress } from './pickedAddress';
export { useAddressSearch } from './useAddressSearch';
