export { ACTION_STYLES } from './actionStyles';
export { AuditLogScreen } from './AuditLogScreen';
export { CaseScreen } from './CaseScreen';
export { ConsoleScreen } from './ConsoleScreen';
export { ModerationRow } from './ModerationRow';
export { ReasonPanel } from './ReasonPanel';
export { SuspensionsScreen } from './SuspensionsScreen';
