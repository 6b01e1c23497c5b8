import type { Home } from '@/features/homes';
import type { IconName } from '@/ui';

import type { SectionId } from './sections';

interface Step {
  /** The key of its text under `nextStep`. */
  id: string;
  icon: IconName;
  target: 'editForm' | 'coverSheet' | SectionId;
}

interface StepRule extends Step {
  appliesTo?: (home: Home) => boolean;
  isDone: (home: Home) => boolean;
}

/** In order of priority. */
const STEP_RULES = [
  {
    id: 'details',
    icon: 'options-outline',
    target: 'editForm',
    appliesTo: (home) => home.noValuationReason === null,
    isDone: (home) =>
      home.condition !== null && (home.floor !== null || home.propertyType === 'house'),
  },
  {
    id: 'cover',
    icon: 'camera-outline',
    target: 'coverSheet',
    isDone: (home) => home.coverPhotoUrl !== null,
  },
  {
    id: 'energy',
    icon: 'leaf-outline',
    target: 'editForm',
    isDone: (home) => home.energyClass !== null,
  },
] as const satisfies StepRule[];

const FINAL_STEP = { id: 'value', icon: 'trending-up', target: 'value' } as const satisfies Step;

interface NextStep {
  step: (typeof STEP_RULES)[number] | typeof FINAL_STEP;
  /** Null once every rule is done. */
  progress: { stepNumber: number; stepCount: number } | null;
}

/** Returns null when every rule is done and `home` has no valuation to follow. */
export function findNextStep(home: Home): NextStep | null {
  const rules = STEP_RULES.filter((rule: StepRule) => rule.appliesTo?.(home) ?? true);
  const pendingRules = rules.filter((rule) => !rule.isDone(home));
  const [step] = pendingRules;
  if (!step) return home.valuation ? { step: FINAL_STEP, progress: null } : null;
  return {
    step,
    progress: { stepNumber: rules.length - pendingRules.length + 1, stepCount: rules.length },
  };
}
