export { AddHomeScreen } from './AddHomeScreen';
export { AddPurchasedHomeScreen } from './AddPurchasedHomeScreen';
export { EditHomeScreen } from './EditHomeScreen';
