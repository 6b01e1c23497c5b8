export { AccountDataGroup } from './AccountDataGroup';
export { DeleteAccountScreen } from './DeleteAccountScreen';
export { ExportScreen } from './ExportScreen';
