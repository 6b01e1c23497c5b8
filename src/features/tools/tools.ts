import type { Href } from 'expo-router';

import { getAffordabilityHref } from '@/features/affordability';
import { getUtilitiesHref } from '@/features/bills';
import { getClosingCostsHref } from '@/features/closingCosts';
import type { PaidActionKind } from '@/features/coins';
import { getHomeHref } from '@/features/homes';
import { getMortgageHref } from '@/features/mortgage';
import { getNeighbourhoodHref } from '@/features/neighbourhood';
import { getOwnershipHref } from '@/features/ownership';
import { getProceedsHref } from '@/features/proceeds';
import { getQuotesHref } from '@/features/renovation';
import { getOwnListingHref } from '@/features/selling';
import { getSimulatorHref } from '@/features/simulator';
import { getStatementHref } from '@/features/statement';
import type toolsText from '@/i18n/en/tools.json';
import type { IconName } from '@/ui';

interface ToolSummary {
  /** The key of the tool's title and description. */
  id: keyof (typeof toolsText)['items'];
  icon: IconName;
}

/** Opens without a home, except from a home's Services section, which passes `homeId`. */
interface BuyerTool extends ToolSummary {
  getHref: (homeId?: string) => Href;
}

/** Opens for one of the user's homes. */
export interface OwnerTool extends ToolSummary {
  /** Selects the cost that the catalogue shows; a free tool has none. */
  paidAction?: PaidActionKind;
  getHref: (homeId: string) => Href;
  /** The route of a tool that also works without a home. */
  standaloneHref?: Href;
}

export const BUYING_TOOLS: readonly BuyerTool[] = [
  { id: 'affordability', icon: 'wallet', getHref: () => getAffordabilityHref() },
  { id: 'simulator', icon: 'calculator', getHref: (homeId) => getSimulatorHref({ homeId }) },
  { id: 'closingCosts', icon: 'cash', getHref: () => getClosingCostsHref() },
  {
    id: 'neighbourhood',
    icon: 'map',
    getHref: (homeId) => getNeighbourhoodHref(homeId ? { homeId } : undefined),
  },
];

export const SELLING_TOOLS: readonly OwnerTool[] = [
  { id: 'listing', icon: 'megaphone', getHref: getOwnListingHref },
  {
    id: 'proceeds',
    icon: 'pie-chart',
    getHref: (homeId) => getProceedsHref({ homeId }),
    standaloneHref: getProceedsHref(),
  },
  {
    id: 'appraisal',
    icon: 'sparkles',
    paidAction: 'appraisal',
    getHref: (homeId) => getHomeHref(homeId, 'value'),
  },
];

export const OWNING_TOOLS: readonly OwnerTool[] = [
  { id: 'renovation', icon: 'hammer', paidAction: 'renovation', getHref: getQuotesHref },
  { id: 'billScan', icon: 'scan', paidAction: 'bill', getHref: getUtilitiesHref },
  { id: 'mortgage', icon: 'trending-down', getHref: getMortgageHref },
  { id: 'imu', icon: 'receipt', getHref: getOwnershipHref },
  { id: 'statement', icon: 'bar-chart', getHref: getStatementHref },
  { id: 'utilities', icon: 'flash', getHref: getUtilitiesHref },
];
