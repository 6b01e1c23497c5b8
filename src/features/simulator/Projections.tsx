import { memo, type ReactElement } from 'react';

import type { LoanTerms } from '@/features/mortgage';
import { getToday } from '@/format';

import { getSimulatedScheduleHref } from './hrefs';
import { simulateSchedule } from './loanOffer';
import { RateRiseCard } from './RateRiseCard';
import { ScheduleCard } from './ScheduleCard';

export const Projections = memo(function Projections({
  terms,
}: {
  terms: LoanTerms;
}): ReactElement {
  const schedule = simulateSchedule(terms, getToday());
  return (
    <>
      <ScheduleCard schedule={schedule} tableHref={getSimulatedScheduleHref(terms)} />
      <RateRiseCard schedule={schedule} />
    </>
  );
});
