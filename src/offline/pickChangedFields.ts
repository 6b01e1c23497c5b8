import pickBy from 'lodash/pickBy';

/** Returns the `fields` whose values differ from those of `original`, as the input of an update. */
export function pickChangedFields<Fields extends object>(
  original: NoInfer<Fields>,
  fields: Fields,
): Partial<Fields> {
  return pickBy(fields, (value, name) => value !== original[name as keyof Fields]);
}
