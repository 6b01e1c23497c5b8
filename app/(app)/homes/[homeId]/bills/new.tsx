import type { ReactElement } from 'react';

import { AddBillScreen } from '@/features/bills';
import { HomeRoute } from '@/features/homes';

export default function AddBillPage(): ReactElement {
  return <HomeRoute>{(home) => <AddBillScreen key={home.id} home={home} />}</HomeRoute>;
}
