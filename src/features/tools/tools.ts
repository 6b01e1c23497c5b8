import type { Href } from 'expo-router';

import { getUtilitiesHref } from '@/features/bills';
import type { PaidActionKind } from '@/features/coins';
import { getHomeHref } from '@/features/homes';
import { getMortgageHref } from '@/features/mortgage';
import { getOwnershipHref } from '@/features/ownership';
import { getQuotesHref } from '@/features/renovation';
import { getSaleHref } from '@/features/selling';
import { getStatementHref } from '@/features/statement';
import type toolsText from '@/i18n/en/tools.json';
import type { IconName } from '@/ui';

export interface Tool {
  /** The key of the tool's title and description. */
  id: keyof (typeof toolsText)['items'];
  icon: IconName;
  /** Selects the cost that the catalogue shows; a free tool has none. */
  paidAction?: PaidActionKind;
  getHref: (homeId: string) => Href;
}

/** The catalogue of both the Tools tab and a home's Services section, in display order. */
export const TOOLS: readonly Tool[] = [
  { id: 'renovation', icon: 'hammer', paidAction: 'renovation', getHref: getQuotesHref },
  {
    id: 'appraisal',
    icon: 'sparkles',
    paidAction: 'appraisal',
    getHref: (homeId) => getHomeHref(homeId, 'value'),
  },
  { id: 'billScan', icon: 'scan', paidAction: 'bill', getHref: getUtilitiesHref },
  { id: 'mortgage', icon: 'trending-down', getHref: getMortgageHref },
  { id: 'imu', icon: 'calculator', getHref: getOwnershipHref },
  { id: 'statement', icon: 'bar-chart', getHref: getStatementHref },
  { id: 'utilities', icon: 'flash', getHref: getUtilitiesHref },
  { id: 'listing', icon: 'megaphone', getHref: getSaleHref },
];
