import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

const FACTOR_INTERVAL_MS = 550;
const FINAL_PAUSE_MS = 1200;

interface FactorReveal {
  revealedCount: number;
  isRevealing: boolean;
}

/** Paces the factors, which arrive faster than they can be read. */
export function useFactorReveal(receivedCount: number, hasResult: boolean): FactorReveal {
  const isMotionReduced = useReducedMotion();
  const [revealedCount, setRevealedCount] = useState(0);
  const [isRevealing, setIsRevealing] = useState(true);
  const hasHiddenFactor = revealedCount < receivedCount;
  const isComplete = hasResult && !hasHiddenFactor;

  useEffect(() => {
    if (!hasHiddenFactor) return undefined;
    const timer = setTimeout(() => setRevealedCount(revealedCount + 1), FACTOR_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [hasHiddenFactor, revealedCount]);

  useEffect(() => {
    if (!isComplete) return undefined;
    const timer = setTimeout(() => setIsRevealing(false), FINAL_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [isComplete]);

  if (isMotionReduced) return { revealedCount: receivedCount, isRevealing: false };
  return { revealedCount, isRevealing };
}
