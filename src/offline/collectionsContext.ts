import { createContext } from 'react';

import type { RejectedEdit } from './hooks';

export interface CorrectableCollection {
  /** Returns the path of the form that corrects `edit`, or undefined for another collection's. */
  findCorrectionPath(edit: RejectedEdit): string | undefined;
}

/** The app's collections, among which `SyncNotice` finds the form of a rejected edit. */
export const CollectionsContext = createContext<readonly CorrectableCollection[]>([]);
