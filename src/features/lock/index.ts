export { LockGate } from './LockGate';
export { LockProvider, useLock } from './LockProvider';
export { LockRow } from './LockRow';
export { readLockSetting } from './useLockSetting';
