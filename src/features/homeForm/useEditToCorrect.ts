import { useLocalSearchParams } from 'expo-router';

import { useRejectedEdits, type RejectedEdit } from '@/offline';

/** Returns the rejected edit that the `rejectedEditId` route parameter names. */
export function useEditToCorrect(): RejectedEdit | undefined {
  const { rejectedEditId } = useLocalSearchParams<{ rejectedEditId?: string }>();
  return useRejectedEdits().rejectedEdits.find(({ id }) => id === rejectedEditId);
}
