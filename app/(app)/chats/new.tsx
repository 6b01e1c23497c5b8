import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NewChatScreen } from '@/features/chat';
import type { ChatIntent } from '@/features/passport';

export default function NewChatPage(): ReactElement {
  const { listingId, intent } = useLocalSearchParams<{ listingId: string; intent?: ChatIntent }>();
  return <NewChatScreen key={listingId} listingId={listingId} intent={intent} />;
}
