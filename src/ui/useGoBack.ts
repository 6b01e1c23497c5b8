import { router, type Href } from 'expo-router';
import { useCallback } from 'react';

/** Returns a callback that pops the stack, or opens `parentHref` when there is no history. */
export function useGoBack(parentHref: Href): () => void {
  return useCallback(() => {
    if (router.canGoBack()) router.back();
    else router.replace(parentHref);
  }, [parentHref]);
}
