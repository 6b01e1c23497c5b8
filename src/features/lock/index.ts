export { LockGate } from './LockGate';
export { LockProvider } from './LockProvider';
export { LockRow } from './LockRow';
