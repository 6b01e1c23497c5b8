import type { ReactElement } from 'react';

import { HomeRoute } from '@/features/homes';
import { EditorScreen } from '@/features/selling';

export default function ListingEditorPage(): ReactElement {
  return <HomeRoute>{(home) => <EditorScreen key={home.id} home={home} />}</HomeRoute>;
}
