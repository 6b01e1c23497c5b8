import { useMemo } from 'react';

import type { CreateHomeRequest, MortgageTermsRequest, UpdateHomeRequest } from '@/api';
import { i18n } from '@/i18n';
import { defineCollection } from '@/offline';
import type { FileContent } from '@/platform';

import { getCorrectionPath } from './corrections';
import {
  applyHomeChanges,
  applyMortgageTerms,
  buildQueuedHome,
  isHomeSold,
  type HomeRecord,
} from './home';

export const homeCollection = defineCollection<HomeRecord, CreateHomeRequest, UpdateHomeRequest>({
  getPath: () => '/homes',
  buildRecord: buildQueuedHome,
  applyChanges: applyHomeChanges,
  applyPut: { mortgage: applyMortgageTerms },
  subresources: { cover: ['coverPhotoUrl', 'coverThumbnailUrl'], mortgage: ['mortgage'] },
  describeRecord: ({ address }, _formatter, subresourceName) =>
    subresourceName === 'mortgage' ? i18n.t('offline:mortgageOfHome', { address }) : address,
  getCorrectionPath,
});

export const useHomes = homeCollection.useRecords;

/** As `useHomes`, without the sold homes. */
export function useOwnedHomes(): ReturnType<typeof useHomes> {
  const query = useHomes();
  const { records } = query;
  return {
    ...query,
    records: useMemo(() => records?.filter((home) => !isHomeSold(home)), [records]),
  };
}

/** Each action resolves once its edit is queued on disk, and rejects only if storage fails. */
interface HomeActions {
  createHome: (input: CreateHomeRequest) => Promise<void>;
  updateHome: (homeId: string, changes: UpdateHomeRequest) => Promise<void>;
  deleteHome: (homeId: string) => Promise<void>;
  setCover: (homeId: string, photo: FileContent) => Promise<void>;
  removeCover: (homeId: string) => Promise<void>;
  setMortgageTerms: (homeId: string, terms: MortgageTermsRequest) => Promise<void>;
  removeMortgage: (homeId: string) => Promise<void>;
}

export function useHomeActions(): HomeActions {
  const { create, update, remove, put, upload, clear } = homeCollection.useActions();
  return {
    createHome: create,
    updateHome: update,
    deleteHome: remove,
    setCover: (homeId, photo) => upload(homeId, 'cover', photo),
    removeCover: (homeId) => clear(homeId, 'cover'),
    setMortgageTerms: (homeId, terms) => put(homeId, 'mortgage', terms),
    removeMortgage: (homeId) => clear(homeId, 'mortgage'),
  };
}
