import { useEffect, useState } from 'react';

const DEBOUNCE_MS = 200;

/** Returns `value` once it has kept its identity for `DEBOUNCE_MS`. */
export function useDebouncedValue<Value>(value: Value): Value {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timeoutId = setTimeout(() => setDebouncedValue(value), DEBOUNCE_MS);
    return () => clearTimeout(timeoutId);
  }, [value]);
  return debouncedValue;
}
