import type { ReactElement } from 'react';

import type { Home } from '@/features/homes';
import { EquityCard } from '@/features/mortgage';
import { OwnershipCard } from '@/features/ownership';
import { RunningCostsCard } from '@/features/statement';

export function FinancesSection({ home }: { home: Home }): ReactElement {
  return (
    <>
      <EquityCard home={home} />
      <RunningCostsCard home={home} />
      <OwnershipCard home={home} />
    </>
  );
}
