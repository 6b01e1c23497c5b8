import type { ReactElement } from 'react';

import { EntriesScreen } from '@/features/entries';
import { HomeRoute } from '@/features/homes';

export default function EntriesPage(): ReactElement {
  return <HomeRoute>{(home) => <EntriesScreen key={home.id} home={home} />}</HomeRoute>;
}
