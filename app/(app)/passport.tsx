import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { PassportScreen } from '@/features/passport';

export default function PassportPage(): ReactElement {
  const { listingId } = useLocalSearchParams<{ listingId?: string }>();
  return <PassportScreen listingId={listingId} />;
}
