export { formatKeyFingerprint } from './crypto/keys';
export { useDocumentFile, useSealDocumentKey, useSharedFile } from './documentFiles';
export {
  documentCollection,
  MAX_DOCUMENT_BYTES,
  MAX_DOCUMENT_TITLE_LENGTH,
  useDocumentActions,
  useDocuments,
  usePrefetchDocuments,
  type VaultDocument,
} from './documents';
export { RecoveryCodeRow } from './RecoveryCodeRow';
export { RecoveryCodeScreen } from './RecoveryCodeScreen';
export { useVaultGate } from './useVaultGate';
export { useSyncVaultKeys, useVaultStatus } from './useVaultState';
export { VaultGateScreen } from './VaultGateScreen';
export { VaultNotice } from './VaultNotice';
export { VaultSignOutWarning } from './VaultSignOutWarning';
