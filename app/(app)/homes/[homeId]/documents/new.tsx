import type { ReactElement } from 'react';

import { AddDocumentScreen } from '@/features/documents';
import { HomeRoute } from '@/features/homes';

export default function AddDocumentPage(): ReactElement {
  return <HomeRoute>{(home) => <AddDocumentScreen key={home.id} home={home} />}</HomeRoute>;
}
