import type { ReactElement } from 'react';

import { HomeScreen } from '@/features/dashboard';
import { HomeRoute } from '@/features/homes';

export default function HomePage(): ReactElement {
  return <HomeRoute>{(home, refetch) => <HomeScreen home={home} onRefresh={refetch} />}</HomeRoute>;
}
