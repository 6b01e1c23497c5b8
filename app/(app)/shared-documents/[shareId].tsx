import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { SharedDocumentScreen } from '@/features/documentSharing';

export default function SharedDocumentRoute(): ReactElement {
  const { shareId } = useLocalSearchParams<{ shareId: string }>();
  return <SharedDocumentScreen shareId={shareId} />;
}
