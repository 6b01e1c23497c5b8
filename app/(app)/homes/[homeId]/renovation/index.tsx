import type { ReactElement } from 'react';

import { HomeRoute } from '@/features/homes';
import { QuotesScreen } from '@/features/renovation';

export default function QuotesPage(): ReactElement {
  return <HomeRoute>{(home) => <QuotesScreen key={home.id} home={home} />}</HomeRoute>;
}
