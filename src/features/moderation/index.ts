export { ACTION_STYLES } from './actionStyles';
export { ReasonPanel } from './ReasonPanel';
