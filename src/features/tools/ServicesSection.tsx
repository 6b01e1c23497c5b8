import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { Home } from '@/features/homes';

import { Catalogue } from './Catalogue';

export function ServicesSection({ home }: { home: Home }): ReactElement {
  return <Catalogue onSelectTool={(tool) => router.push(tool.getHref(home.id))} />;
}
