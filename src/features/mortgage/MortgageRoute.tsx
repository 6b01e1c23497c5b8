import type { ComponentType, ReactElement } from 'react';

import type { MortgageResponse } from '@/api';
import { HomeRoute, type Home } from '@/features/homes';

import { MortgageFormScreen } from './MortgageFormScreen';

export interface MortgageScreenProps {
  home: Home;
  mortgage: MortgageResponse;
  onRefresh: () => unknown;
}

/** Renders `Screen` for the mortgage of the `[homeId]` route parameter, or the form without one. */
export function MortgageRoute({
  Screen,
}: {
  Screen: ComponentType<MortgageScreenProps>;
}): ReactElement {
  return (
    <HomeRoute>
      {(home, refetch) =>
        home.mortgage ? (
          <Screen key={home.id} home={home} mortgage={home.mortgage} onRefresh={refetch} />
        ) : (
          <MortgageFormScreen key={home.id} home={home} />
        )
      }
    </HomeRoute>
  );
}
