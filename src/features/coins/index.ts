export { CoinPill } from './CoinPill';
export { PAID_ACTION_ICONS, type PaidActionKind } from './paidActions';
export { TopUpSheet } from './TopUpSheet';
export { useResumePurchases } from './useResumePurchases';
export { WalletRow } from './WalletRow';
export { WalletScreen } from './WalletScreen';
