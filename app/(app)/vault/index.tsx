export { VaultGateScreen as default } from '@/features/vault';
