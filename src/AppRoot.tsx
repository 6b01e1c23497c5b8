import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import { ServicesContext, type Services } from '@/platform';

const routeContext = require.context('../app');

export function AppRoot({ services }: { services: Services }): ReactElement {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routeContext} />
    </ServicesContext>
  );
}
