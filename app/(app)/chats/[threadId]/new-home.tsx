import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { AddPurchasedHomeScreen } from '@/features/homeForm';

export default function PurchasedHomePage(): ReactElement {
  const { threadId } = useLocalSearchParams<{ threadId: string }>();
  return <AddPurchasedHomeScreen key={threadId} threadId={threadId} />;
}
