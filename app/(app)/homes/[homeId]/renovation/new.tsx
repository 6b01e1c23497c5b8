import type { ReactElement } from 'react';

import { HomeRoute } from '@/features/homes';
import { QuoteFormScreen } from '@/features/renovation';

export default function NewQuotePage(): ReactElement {
  return <HomeRoute>{(home) => <QuoteFormScreen key={home.id} home={home} />}</HomeRoute>;
}
