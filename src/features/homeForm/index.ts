export { AddHomeScreen } from './AddHomeScreen';
export { EditHomeScreen } from './EditHomeScreen';
