import type { Href } from 'expo-router';

import { getNewBillHref } from '@/features/bills';
import { getEditHomeHref, type Home } from '@/features/homes';
import { getMortgageHref } from '@/features/mortgage';
import { getOwnershipHref } from '@/features/ownership';
import { isDebtKnown } from '@/features/portfolio';
import type { IconName } from '@/ui';

import type { SectionId } from './sections';

interface Step {
  /** The key of its text under `nextStep`. */
  id: string;
  icon: IconName;
  target: 'coverSheet' | SectionId | ((homeId: string) => Href);
}

/** What the home has in its child collections. */
interface HomeRecords {
  hasBills: boolean;
  hasSaleDocuments: boolean;
}

interface StepRule extends Step {
  appliesTo?: (home: Home) => boolean;
  isDone: (home: Home, records: HomeRecords) => boolean;
}

/** In order of priority. */
const STEP_RULES = [
  {
    id: 'details',
    icon: 'options-outline',
    target: getEditHomeHref,
    appliesTo: (home) => home.noValuationReason === null,
    isDone: (home) =>
      home.condition !== null && (home.floor !== null || home.propertyType === 'house'),
  },
  { id: 'mortgage', icon: 'wallet-outline', target: getMortgageHref, isDone: isDebtKnown },
  {
    id: 'cover',
    icon: 'camera-outline',
    target: 'coverSheet',
    isDone: (home) => home.coverPhotoUrl !== null,
  },
  {
    id: 'purchase',
    icon: 'key-outline',
    target: getOwnershipHref,
    // An inherited home has no price, so any answer in the form completes the step.
    isDone: (home) =>
      home.purchasePriceEur !== null || home.purchaseDate !== null || home.isMainResidence !== null,
  },
  {
    id: 'bill',
    icon: 'receipt-outline',
    target: getNewBillHref,
    isDone: (_home, { hasBills }) => hasBills,
  },
  {
    id: 'energy',
    icon: 'leaf-outline',
    target: getEditHomeHref,
    isDone: (home) => home.energyClass !== null,
  },
  {
    id: 'documents',
    icon: 'document-text-outline',
    target: 'documents',
    isDone: (_home, { hasSaleDocuments }) => hasSaleDocuments,
  },
] as const satisfies StepRule[];

const FINAL_STEP = { id: 'value', icon: 'trending-up', target: 'value' } as const satisfies Step;

interface NextStep {
  step: (typeof STEP_RULES)[number] | typeof FINAL_STEP;
  /** Null once every rule is done. */
  progress: { stepNumber: number; stepCount: number } | null;
}

/** Returns null when every rule is done and `home` has no valuation to follow. */
export function findNextStep(home: Home, records: HomeRecords): NextStep | null {
  const rules = STEP_RULES.filter((rule: StepRule) => rule.appliesTo?.(home) ?? true);
  const pendingRules = rules.filter((rule: StepRule) => !rule.isDone(home, records));
  const [step] = pendingRules;
  if (!step) return home.valuation ? { step: FINAL_STEP, progress: null } : null;
  return {
    step,
    progress: { stepNumber: rules.length - pendingRules.length + 1, stepCount: rules.length },
  };
}
