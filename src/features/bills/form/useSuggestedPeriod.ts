import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';

import { getToday } from '@/format';

import type { BillFieldProps } from './schema';
import type { Bill } from '../collection';
import { suggestPeriod } from '../periods';

/** While `isEnabled`, keeps the period at the category's suggestion until the user sets a date. */
export function useSuggestedPeriod(
  { control, getFieldState, resetField }: BillFieldProps['form'],
  bills: Bill[] | undefined,
  isEnabled: boolean,
): void {
  const category = useWatch({ control, name: 'category' });

  useEffect(() => {
    const names = ['periodStart', 'periodEnd'] as const;
    if (!isEnabled || !category || names.some((name) => getFieldState(name).isTouched)) return;
    const period = suggestPeriod(bills ?? [], category, getToday());
    for (const name of names) resetField(name, { defaultValue: period[name] });
  }, [bills, category, isEnabled, getFieldState, resetField]);
}
