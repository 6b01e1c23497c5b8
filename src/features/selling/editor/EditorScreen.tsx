import { router } from 'expo-router';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';

import type { SellerListing } from '@/api';
import { getEditHomeHref, getHomeHref, type Home } from '@/features/homes';
import { useIsOnline } from '@/offline';
import { EmptyView, Page } from '@/ui';

import { ListingsFallback } from '../ListingsFallback';
import { getInitialPrice } from '../pricing';
import { useListingActions } from '../useListingActions';
import { useHomeListing } from '../useOwnListings';
import { Editor } from './Editor';

/** Edits the home's open listing, after creating a draft if there is none. */
export function EditorScreen({ home }: { home: Home }): ReactElement {
  const { t } = useTranslation('selling');
  const isOnline = useIsOnline();
  const { listing: latestListing, ...query } = useHomeListing(home.id);
  const { createDraft, copyHomeCover } = useListingActions();
  const [draftId] = useState(() => generateUuid());
  const [creationError, setCreationError] = useState<unknown>();
  // Retained so that a refetch without the listing cannot unmount the form and lose its input.
  const [listing, setListing] = useState<SellerListing>();
  if (latestListing && latestListing.status !== 'sold' && latestListing !== listing) {
    setListing(latestListing);
  }

  function startDraft(): void {
    createDraft({ id: draftId, homeId: home.id, priceEur: getInitialPrice(home) })
      .then((draft) =>
        home.coverPhotoUrl && draft.photoCount === 0 ? copyHomeCover(draft.id) : draft,
      )
      .catch(setCreationError);
  }

  function retryLoading(): void {
    setCreationError(undefined);
    query.refetch();
  }

  const canCreateDraft = isOnline && home.zone !== null && !creationError;
  const shouldCreateDraft = canCreateDraft && query.listings !== undefined && !listing;
  const onDraftNeeded = useEffectEvent(startDraft);
  useEffect(() => {
    if (shouldCreateDraft) onDraftNeeded();
  }, [shouldCreateDraft]);

  if (listing) return <Editor key={listing.id} home={home} listing={listing} />;

  function renderFallback(): ReactElement {
    if (!isOnline) {
      return <EmptyView scene="offline" title={t('editor.offlineTitle')} message={t('offline')} />;
    }
    if (!home.zone && !home.isWaiting) {
      return (
        <EmptyView
          scene="map"
          title={t('uncovered.title')}
          message={t('uncovered.message')}
          action={{
            label: t('uncovered.action'),
            onPress: () => router.push(getEditHomeHref(home.id)),
          }}
        />
      );
    }
    return (
      <ListingsFallback
        query={{ ...query, error: creationError ?? query.error, refetch: retryLoading }}
      />
    );
  }

  return (
    <Page title={t('editor.newTitle')} subtitle={home.address} parentHref={getHomeHref(home.id)}>
      {renderFallback()}
    </Page>
  );
}
