import type { ReactElement } from 'react';

import { DocumentRoute, DocumentScreen } from '@/features/documents';
import { HomeRoute } from '@/features/homes';

export default function DocumentPage(): ReactElement {
  return <HomeRoute>{(home) => <DocumentRoute home={home} Screen={DocumentScreen} />}</HomeRoute>;
}
