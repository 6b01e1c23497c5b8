import type { PropsWithChildren, ReactElement, ReactNode } from 'react';

import { billCollection } from '@/features/bills';
import { entryCollection } from '@/features/entries';
import { favouriteCollection } from '@/features/favourites';
import { homeCollection, useHomes, type Home } from '@/features/homes';
import { useImuRules } from '@/features/ownership';
import { quoteCollection } from '@/features/renovation';
import { savedSearchCollection } from '@/features/savedSearches';
import { documentCollection, usePrefetchDocuments, useSyncVaultKeys } from '@/features/vault';
import { CollectionsContext, useImageUri } from '@/offline';

const CHILD_COLLECTIONS = [billCollection, entryCollection, quoteCollection];
const COLLECTIONS = [
  homeCollection,
  favouriteCollection,
  savedSearchCollection,
  documentCollection,
  ...CHILD_COLLECTIONS,
];

/** Registers the app's collections, and keeps them cached whichever screens are opened. */
export function SyncProvider({ children }: PropsWithChildren): ReactElement {
  return (
    <CollectionsContext value={COLLECTIONS}>
      {children}
      <CollectionsPrefetcher />
    </CollectionsContext>
  );
}

function CollectionsPrefetcher(): ReactNode {
  useImuRules();
  useSyncVaultKeys();
  favouriteCollection.useRecords();
  savedSearchCollection.useRecords();
  return useHomes().records?.map((home) => <HomePrefetcher key={home.id} home={home} />);
}

function HomePrefetcher({ home }: { home: Home }): ReactNode {
  useImageUri(home.coverThumbnailUrl);
  usePrefetchDocuments(home.id);
  return CHILD_COLLECTIONS.map((collection, index) => (
    <ChildPrefetcher key={index} collection={collection} homeId={home.id} />
  ));
}

interface ChildPrefetcherProps {
  collection: (typeof CHILD_COLLECTIONS)[number];
  homeId: string;
}

function ChildPrefetcher({ collection, homeId }: ChildPrefetcherProps): null {
  collection.useRecords(homeId);
  return null;
}
