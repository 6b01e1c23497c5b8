import type { ReactElement } from 'react';

import { DocumentRoute, EditDocumentScreen } from '@/features/documents';
import { HomeRoute } from '@/features/homes';

export default function EditDocumentPage(): ReactElement {
  return (
    <HomeRoute>{(home) => <DocumentRoute home={home} Screen={EditDocumentScreen} />}</HomeRoute>
  );
}
