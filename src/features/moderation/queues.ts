import type { ModerationQueues } from '@/api';
import type { IconName } from '@/ui';

export const QUEUE_NAMES = ['passports', 'reports', 'listings'] as const;

export type QueueName = (typeof QUEUE_NAMES)[number];

export type ModerationCase = ModerationQueues[QueueName][number];

export const QUEUE_ICONS: Record<QueueName, IconName> = {
  passports: 'id-card-outline',
  reports: 'flag-outline',
  listings: 'home-outline',
};
