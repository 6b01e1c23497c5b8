import type { ReactElement } from 'react';

import { EditHomeScreen } from '@/features/homeForm';
import { HomeRoute } from '@/features/homes';

export default function EditHomePage(): ReactElement {
  return <HomeRoute>{(home) => <EditHomeScreen key={home.id} home={home} />}</HomeRoute>;
}
