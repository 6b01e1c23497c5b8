import type { ReactElement } from 'react';

import { HomeRoute } from '@/features/homes';
import { SaleScreen } from '@/features/selling';

export default function SalePage(): ReactElement {
  return <HomeRoute>{(home) => <SaleScreen key={home.id} home={home} />}</HomeRoute>;
}
