import type { HomeResponse } from '@/api';

/** A home as the phone holds it: one that has not yet synced has no `ownerId`. */
export type LocalHome = Omit<HomeResponse, 'ownerId'>;
