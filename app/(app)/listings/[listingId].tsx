import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ListingScreen } from '@/features/listingDetail';

export default function ListingPage(): ReactElement {
  const { listingId } = useLocalSearchParams<{ listingId: string }>();
  return <ListingScreen key={listingId} listingId={listingId} />;
}
