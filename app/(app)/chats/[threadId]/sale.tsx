import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { SaleTimelineScreen } from '@/features/sale';

export default function SaleTimelinePage(): ReactElement {
  const { threadId } = useLocalSearchParams<{ threadId: string }>();
  return <SaleTimelineScreen key={threadId} threadId={threadId} />;
}
