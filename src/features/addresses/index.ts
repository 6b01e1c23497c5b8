export { AddressPicker } from './AddressPicker';
export type { PickedAddress } from './pickedAddress';
