import type { ReactElement } from 'react';

import { HomeRoute } from '@/features/homes';
import { MortgageFormScreen } from '@/features/mortgage';

export default function EditMortgagePage(): ReactElement {
  return (
    <HomeRoute>{(home) => <MortgageFormScreen closesOnSave key={home.id} home={home} />}</HomeRoute>
  );
}
