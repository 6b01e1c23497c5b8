import type { ReactElement } from 'react';

import { isHomeSold, type Home } from '@/features/homes';
import { EquityCard } from '@/features/mortgage';
import { OwnershipCard } from '@/features/ownership';
import { RunningCostsCard } from '@/features/statement';

export function FinancesSection({ home }: { home: Home }): ReactElement {
  return (
    <>
      {!isHomeSold(home) && <EquityCard home={home} />}
      <RunningCostsCard home={home} />
      <OwnershipCard home={home} />
    </>
  );
}
