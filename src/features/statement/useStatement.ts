import { useMemo } from 'react';

import type { ApiError } from '@/api';
import { useBills } from '@/features/bills';
import { useEntries } from '@/features/entries';
import type { Home } from '@/features/homes';
import { useImuRules } from '@/features/ownership';
import { convertToEuros, getToday } from '@/format';

import { createStatement, findDefaultMonth, type Statement } from './statement';

export interface StatementQuery {
  statement: Statement;
  /** False until both the bills and the entries have been fetched once. */
  isComplete: boolean;
  isFetching: boolean;
  /** The failure that leaves the statement incomplete. */
  error: ApiError | undefined;
  refetch: () => Promise<unknown>;
}

export function useStatement(home: Home): StatementQuery {
  const billQuery = useBills(home.id);
  const entryQuery = useEntries(home.id);
  const imuRules = useImuRules();
  const today = getToday();
  const { records: bills } = billQuery;
  const { records: entries } = entryQuery;
  const statement = useMemo(
    () => createStatement({ home, bills: bills ?? [], entries: entries ?? [], imuRules, today }),
    [home, bills, entries, imuRules, today],
  );
  const queries = [billQuery, entryQuery];

  return {
    statement,
    isComplete: queries.every(({ isComplete }) => isComplete),
    isFetching: queries.some(({ isFetching }) => isFetching),
    error: queries.find(({ isComplete, error }) => !isComplete && error)?.error,
    refetch: () => Promise.all(queries.map(({ refetch }) => refetch())),
  };
}

/** Returns the month that `RunningCostsCard` opens on, and its costs in euros if they are known. */
export function useLatestCosts(home: Home): { month: string; costs: number | null } {
  const { statement, isComplete } = useStatement(home);
  const { month, costCents } = statement.getMonthStatement(findDefaultMonth(statement));
  return { month, costs: isComplete ? convertToEuros(costCents) : null };
}
