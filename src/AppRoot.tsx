import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import { ServicesContext, type Services } from '@/platform';

import { routeContext } from './routeContext';

export function AppRoot({ services }: { services: Services }): ReactElement {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routeContext} />
    </ServicesContext>
  );
}
