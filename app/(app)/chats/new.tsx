import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NewChatScreen } from '@/features/chat';

export default function NewChatPage(): ReactElement {
  const { listingId } = useLocalSearchParams<{ listingId: string }>();
  return <NewChatScreen key={listingId} listingId={listingId} />;
}
