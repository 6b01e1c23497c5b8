import type { ReactElement } from 'react';

import { UtilitiesScreen } from '@/features/bills';
import { AddBillBar } from '@/features/billScan';
import { HomeRoute } from '@/features/homes';

export default function UtilitiesPage(): ReactElement {
  return (
    <HomeRoute>
      {(home) => <UtilitiesScreen key={home.id} home={home} footer={<AddBillBar home={home} />} />}
    </HomeRoute>
  );
}
