export { DeleteAccountScreen as default } from '@/features/accountData';
