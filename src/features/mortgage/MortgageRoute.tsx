import { useState, type ComponentType, type ReactElement } from 'react';

import type { MortgageResponse } from '@/api';
import { HomeRoute, type Home } from '@/features/homes';

import { MortgageFormScreen } from './MortgageFormScreen';

export interface MortgageScreenProps {
  home: Home;
  mortgage: MortgageResponse;
  onRefresh: () => unknown;
}

interface MortgageRouteProps {
  Screen: ComponentType<MortgageScreenProps>;
}

function ScreenOrForm({
  Screen,
  home,
  onRefresh,
}: MortgageRouteProps & Omit<MortgageScreenProps, 'mortgage'>): ReactElement {
  // A form with unsaved input stays open when another device's mortgage arrives.
  const [hasUnsavedInput, setHasUnsavedInput] = useState(false);

  return home.mortgage && !hasUnsavedInput ? (
    <Screen home={home} mortgage={home.mortgage} onRefresh={onRefresh} />
  ) : (
    <MortgageFormScreen home={home} onUnsavedInputChange={setHasUnsavedInput} />
  );
}

/** Renders `Screen` for the mortgage of the `[homeId]` route parameter, or the form without one. */
export function MortgageRoute({ Screen }: MortgageRouteProps): ReactElement {
  return (
    <HomeRoute>
      {(home, refetch) => (
        <ScreenOrForm key={home.id} Screen={Screen} home={home} onRefresh={refetch} />
      )}
    </HomeRoute>
  );
}
