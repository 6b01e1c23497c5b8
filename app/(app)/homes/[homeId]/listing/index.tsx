import type { ReactElement } from 'react';

import { HomeRoute } from '@/features/homes';
import { OwnListingScreen } from '@/features/selling';

export default function OwnListingPage(): ReactElement {
  return <HomeRoute>{(home) => <OwnListingScreen key={home.id} home={home} />}</HomeRoute>;
}
