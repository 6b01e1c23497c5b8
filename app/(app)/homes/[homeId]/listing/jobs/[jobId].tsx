import type { ReactElement } from 'react';

import { HomeRoute } from '@/features/homes';
import { EditorScreen } from '@/features/selling';

/** The editor opens on its text step while the home has an unacknowledged draft job. */
export default function ListingJobPage(): ReactElement {
  return <HomeRoute>{(home) => <EditorScreen key={home.id} home={home} />}</HomeRoute>;
}
