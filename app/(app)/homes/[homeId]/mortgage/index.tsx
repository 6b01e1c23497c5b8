import type { ReactElement } from 'react';

import { MortgageRoute, MortgageScreen } from '@/features/mortgage';

export default function MortgagePage(): ReactElement {
  return <MortgageRoute Screen={MortgageScreen} />;
}
