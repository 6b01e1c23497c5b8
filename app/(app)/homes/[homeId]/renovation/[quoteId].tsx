import type { ReactElement } from 'react';

import { HomeRoute } from '@/features/homes';
import { SavedQuoteScreen } from '@/features/renovation';

export default function SavedQuotePage(): ReactElement {
  return <HomeRoute>{(home) => <SavedQuoteScreen key={home.id} home={home} />}</HomeRoute>;
}
