export const MISSING_VALUE = '—';

export type Optional<Value> = Value | null | undefined;

/** Wraps `format` so that a null, undefined, NaN or infinite value renders as `MISSING_VALUE`. */
export function allowMissing<Value, Options extends unknown[]>(
  format: (value: Value, ...options: Options) => string,
): (value: Optional<Value>, ...options: Options) => string {
  return (value, ...options) =>
    value === null || value === undefined || (typeof value === 'number' && !Number.isFinite(value))
      ? MISSING_VALUE
      : format(value, ...options);
}
