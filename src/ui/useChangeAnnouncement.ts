import { useState } from 'react';

import { useAnnouncement } from './useAnnouncement';
import { useDebouncedValue } from './useDebouncedValue';

/** Announces `message` once it has changed and settled, as a live region would on Android. */
export function useChangeAnnouncement(message: string | null): void {
  const settledMessage = useDebouncedValue(message);
  const [initialMessage] = useState(message);
  const [hasChanged, setHasChanged] = useState(false);
  if (!hasChanged && settledMessage !== initialMessage) setHasChanged(true);
  useAnnouncement(hasChanged ? settledMessage : null);
}
