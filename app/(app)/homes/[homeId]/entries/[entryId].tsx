import type { ReactElement } from 'react';

import { EditEntryScreen } from '@/features/entries';
import { HomeRoute } from '@/features/homes';

export default function EditEntryPage(): ReactElement {
  return <HomeRoute>{(home) => <EditEntryScreen key={home.id} home={home} />}</HomeRoute>;
}
