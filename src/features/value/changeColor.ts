import type { ColorName } from '@/theme';

export function getChangeColor(change: number): ColorName {
  if (change === 0) return 'muted';
  return change > 0 ? 'success' : 'danger';
}
