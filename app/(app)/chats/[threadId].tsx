import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ThreadScreen } from '@/features/chat';

export default function ThreadPage(): ReactElement {
  const { threadId } = useLocalSearchParams<{ threadId: string }>();
  return <ThreadScreen key={threadId} threadId={threadId} />;
}
