import type { ReactElement } from 'react';

import { HomeRoute } from '@/features/homes';
import { OwnershipScreen } from '@/features/ownership';

export default function OwnershipPage(): ReactElement {
  return <HomeRoute>{(home) => <OwnershipScreen key={home.id} home={home} />}</HomeRoute>;
}
