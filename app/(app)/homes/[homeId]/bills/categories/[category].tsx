import type { ReactElement } from 'react';

import { CategoryScreen } from '@/features/bills';
import { HomeRoute } from '@/features/homes';

export default function CategoryPage(): ReactElement {
  return <HomeRoute>{(home) => <CategoryScreen key={home.id} home={home} />}</HomeRoute>;
}
