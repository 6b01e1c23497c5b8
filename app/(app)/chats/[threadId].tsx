import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ThreadScreen } from '@/features/chat';
import type { ChatIntent } from '@/features/passport';

export default function ThreadPage(): ReactElement {
  const { threadId, intent } = useLocalSearchParams<{ threadId: string; intent?: ChatIntent }>();
  return <ThreadScreen key={threadId} threadId={threadId} intent={intent} />;
}
