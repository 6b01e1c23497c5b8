import type { ReactElement } from 'react';

import { MortgageRoute, ScheduleScreen } from '@/features/mortgage';

export default function SchedulePage(): ReactElement {
  return <MortgageRoute Screen={ScheduleScreen} />;
}
