import type { ReactElement } from 'react';

import { EditBillScreen } from '@/features/bills';
import { HomeRoute } from '@/features/homes';

export default function EditBillPage(): ReactElement {
  return <HomeRoute>{(home) => <EditBillScreen key={home.id} home={home} />}</HomeRoute>;
}
