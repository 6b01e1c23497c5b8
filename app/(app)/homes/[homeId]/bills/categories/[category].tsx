import type { ReactElement } from 'react';

import { CategoryScreen } from '@/features/bills';
import { AddBillBar } from '@/features/billScan';
import { HomeRoute } from '@/features/homes';

export default function CategoryPage(): ReactElement {
  return (
    <HomeRoute>
      {(home) => (
        <CategoryScreen
          key={home.id}
          home={home}
          renderFooter={(category) => <AddBillBar home={home} category={category} />}
        />
      )}
    </HomeRoute>
  );
}
