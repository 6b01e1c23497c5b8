import { useSyncExternalStore } from 'react';

/** iOS reports no dismissal for a modal that it failed to present. */
const DISMISSAL_TIMEOUT_MS = 1000;

const listeners = new Set<() => void>();
const counts = { presented: 0, suspensions: 0 };

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Returns the function that reverts the increment. */
function incrementCount(name: keyof typeof counts): () => void {
  function addToCount(delta: number): void {
    counts[name] += delta;
    listeners.forEach((listener) => listener());
  }
  addToCount(1);
  return () => addToCount(-1);
}

function waitForDismissals(): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(stopWaiting, DISMISSAL_TIMEOUT_MS);
    const unsubscribe = subscribe(() => {
      if (counts.presented === 0) stopWaiting();
    });
    function stopWaiting(): void {
      clearTimeout(timer);
      unsubscribe();
      resolve();
    }
  });
}

/** Records a presented nested modal. Call the returned function once it has been dismissed. */
export function registerNestedModal(): () => void {
  return incrementCount('presented');
}

export function useAreNestedModalsSuspended(): boolean {
  return useSyncExternalStore(subscribe, () => counts.suspensions > 0);
}

/**
 * Dismisses every nested modal for the duration of `action`, which may then unmount their parent.
 * On iOS, a parent that is unmounted with its child stays on screen and intercepts every touch.
 */
export async function runWithoutNestedModals<Result>(
  action: () => Promise<Result>,
): Promise<Result> {
  if (counts.presented === 0) return action();
  const dismissals = waitForDismissals();
  const endSuspension = incrementCount('suspensions');
  try {
    await dismissals;
    return await action();
  } finally {
    endSuspension();
  }
}
