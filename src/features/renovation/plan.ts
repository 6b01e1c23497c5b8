import clamp from 'lodash/clamp';
import type { Control } from 'react-hook-form';
import { z } from 'zod';

import type { RenovationPlan, RenovationWork } from '@/api';
import { AREA_RULES } from '@/features/homeAttributes';
import type { Home } from '@/features/homes';
import { i18n } from '@/i18n';
import { requiredNumber } from '@/ui/form';

import { WORKS } from './works';

export const FINISH_LEVELS = ['basic', 'standard', 'premium'] as const;
export const PRESETS = ['full', 'refresh', 'bathroom'] as const;
export const MAX_ROOMS = 50;
export const MAX_BATHROOMS = 20;
const MIN_AREA_M2 = 2;
const GROSS_M2_PER_ROOM = 28;

export type Preset = (typeof PRESETS)[number];
type Spaces = Pick<RenovationPlan, 'rooms' | 'bathrooms' | 'includesKitchen'>;

export const PRESET_WORKS: Record<Preset, RenovationWork[]> = {
  full: ['painting', 'floors', 'bathrooms', 'kitchen', 'wiring', 'heating', 'windows', 'doors'],
  refresh: ['painting', 'floors'],
  bathroom: ['bathrooms'],
};

const REQUIRED_SPACES = [
  ['bathrooms', 'bathrooms'],
  ['kitchen', 'includesKitchen'],
  ['air_conditioning', 'rooms'],
] as const;

/** A stepper's empty value is null. */
const countSchema = z
  .number()
  .nullable()
  .transform((count) => count ?? 0);

export const planSchema = z
  .object({
    areaM2: requiredNumber({ kind: 'amount', min: MIN_AREA_M2, max: AREA_RULES.max }),
    rooms: countSchema,
    bathrooms: countSchema,
    includesKitchen: z.boolean(),
    works: z.array(z.enum(WORKS)).min(1, { error: () => i18n.t('renovation:errors.noWork') }),
    finish: z.enum(FINISH_LEVELS),
  })
  .superRefine((plan, context) => {
    const unmetWork = REQUIRED_SPACES.find(
      ([work, space]) => plan.works.includes(work) && !plan[space],
    )?.[0];
    const errorKey = computeRelativeArea(plan) === 0 ? 'noSpace' : unmetWork;
    if (!errorKey) return;
    const message = i18n.t(`renovation:errors.${errorKey}`);
    context.addIssue({ code: 'custom', path: ['works'], message });
  });

export type PlanControl = Control<z.input<typeof planSchema>, unknown, RenovationPlan>;

/** Returns the relative area of `spaces`, with a bathroom as 1. */
function computeRelativeArea({ rooms, bathrooms, includesKitchen }: Spaces): number {
  return 3 * rooms + (includesKitchen ? 2 : 0) + bathrooms;
}

/** A count that the home lacks comes from `chosenSpaces`, or else is typical for its area. */
function getHomeSpaces(home: Home, chosenSpaces?: Spaces): Spaces {
  const typicalRooms = clamp(Math.round(home.areaM2 / GROSS_M2_PER_ROOM), 1, MAX_ROOMS);
  return {
    rooms: home.rooms || chosenSpaces?.rooms || typicalRooms,
    bathrooms: home.bathrooms || chosenSpaces?.bathrooms || 1,
    includesKitchen: true,
  };
}

export function getPresetSpaces(home: Home, preset: Preset): Spaces {
  return preset === 'bathroom'
    ? { rooms: 0, bathrooms: 1, includesKitchen: false }
    : getHomeSpaces(home);
}

/** Returns the part of the home's gross area that `spaces` take up. */
export function estimateArea(home: Home, spaces: Spaces): number {
  const share = computeRelativeArea(spaces) / computeRelativeArea(getHomeSpaces(home, spaces));
  return share >= 1 ? home.areaM2 : Math.max(Math.round(home.areaM2 * share), MIN_AREA_M2);
}
