import type { ReactElement } from 'react';

import { HomeRoute } from '@/features/homes';
import { StatementScreen } from '@/features/statement';

export default function StatementPage(): ReactElement {
  return <HomeRoute>{(home) => <StatementScreen key={home.id} home={home} />}</HomeRoute>;
}
