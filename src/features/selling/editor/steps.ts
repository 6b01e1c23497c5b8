import type { ListingFields, ListingValues } from './schema';

export const STEPS = ['photos', 'text', 'price', 'details', 'preview'] as const;

export type Step = (typeof STEPS)[number];
type RequiredField = 'text' | 'priceEur' | 'energyClass' | 'energyPerformanceIndex';

export const STEP_FIELDS: Record<Step, (keyof ListingValues)[]> = {
  photos: [],
  text: ['text'],
  price: ['priceEur'],
  details: ['energyClass', 'energyPerformanceIndex', 'envelopePerformanceIndex'],
  preview: [],
};

/** Returns the fields of `step` that a publication requires and `fields` lacks. */
export function listMissingFields(step: Step, fields: ListingFields): RequiredField[] {
  const requiredFields: RequiredField[] = ['text', 'priceEur'];
  if (!fields.isEnergyExempt) requiredFields.push('energyClass', 'energyPerformanceIndex');
  return requiredFields.filter(
    (name) => STEP_FIELDS[step].includes(name) && (fields[name] ?? '') === '',
  );
}
