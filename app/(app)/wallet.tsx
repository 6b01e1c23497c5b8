export { WalletScreen as default } from '@/features/coins';
