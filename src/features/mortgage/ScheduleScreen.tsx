import { useMemo, type ReactElement } from 'react';

import { getToday } from '@/format';

import { getMortgageHref } from './hrefs';
import { getLoanStatus } from './loanStatus';
import type { MortgageScreenProps } from './MortgageRoute';
import { SchedulePage } from './SchedulePage';

export function ScheduleScreen({ home, mortgage }: MortgageScreenProps): ReactElement {
  const today = getToday();
  const status = useMemo(() => getLoanStatus(mortgage, today), [mortgage, today]);

  return (
    <SchedulePage
      subtitle={home.address}
      parentHref={getMortgageHref(home.id)}
      schedule={status.schedule}
      nextDueDate={status.nextInstalment?.date}
    />
  );
}
