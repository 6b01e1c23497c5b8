import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { PassportScreen, type ChatIntent } from '@/features/passport';

export default function PassportPage(): ReactElement {
  const { listingId, intent } = useLocalSearchParams<{ listingId?: string; intent?: ChatIntent }>();
  return <PassportScreen listingId={listingId} intent={intent} />;
}
