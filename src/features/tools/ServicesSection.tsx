import type { ReactElement } from 'react';

import type { Home } from '@/features/homes';

import { Catalogue } from './Catalogue';

export function ServicesSection({ home }: { home: Home }): ReactElement {
  return <Catalogue homeId={home.soldOn ? undefined : home.id} />;
}
