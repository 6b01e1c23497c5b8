import type { WalletResponse } from '@/api';
import type { IconName } from '@/ui';

export type PaidActionKind = keyof WalletResponse['costs'];

export const PAID_ACTION_ICONS: Record<PaidActionKind, IconName> = {
  appraisal: 'sparkles',
  bill: 'scan',
  renovation: 'hammer',
  listing: 'megaphone',
};
