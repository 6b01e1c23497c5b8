export { RecoveryCodeScreen as default } from '@/features/vault';
