import type { ReactElement } from 'react';

import { HomeRoute } from '@/features/homes';
import { QuoteJobScreen } from '@/features/renovation';

export default function QuoteJobPage(): ReactElement {
  return <HomeRoute>{(home) => <QuoteJobScreen key={home.id} home={home} />}</HomeRoute>;
}
