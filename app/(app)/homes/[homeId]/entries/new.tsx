import type { ReactElement } from 'react';

import { EntryForm } from '@/features/entries';
import { HomeRoute } from '@/features/homes';

export default function AddEntryPage(): ReactElement {
  return <HomeRoute>{(home) => <EntryForm key={home.id} home={home} />}</HomeRoute>;
}
