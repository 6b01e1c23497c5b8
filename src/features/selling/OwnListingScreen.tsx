import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getHomeHref, isHomeSold, type Home } from '@/features/homes';
import { ActionBar, Button, DeleteButton, EmptyView, Page, useGoBack } from '@/ui';

import { getEditorHref } from './hrefs';
import { ListingsFallback } from './ListingsFallback';
import { OwnListingActions } from './OwnListingActions';
import { OwnListingCard } from './OwnListingCard';
import { SaleTimelineLink } from './SaleTimelineLink';
import { StatusNotice } from './StatusNotice';
import { UndoSaleButton } from './UndoSaleButton';
import { useListingActions } from './useListingActions';
import { useHomeListing } from './useOwnListings';

export function OwnListingScreen({ home }: { home: Home }): ReactElement {
  const { t } = useTranslation('selling');
  const { listing, ...query } = useHomeListing(home.id);
  const { deleteDraft } = useListingActions();
  const headerProps = { title: t('entry.listing'), parentHref: getHomeHref(home.id) };
  const goBack = useGoBack(headerProps.parentHref);

  function openEditor(): void {
    router.push(getEditorHref(home.id));
  }

  if (!listing) {
    return (
      <Page {...headerProps}>
        {query.listings ? (
          <EmptyView
            scene="listing"
            title={t('intro.title')}
            message={t('intro.message')}
            action={{ label: t('entry.title'), onPress: openEditor }}
          />
        ) : (
          <ListingsFallback query={query} />
        )}
      </Page>
    );
  }

  const { status } = listing;
  const isSold = status === 'sold';
  const editLabel = t(status === 'draft' ? 'list.continueDraft' : 'manage.edit');
  return (
    <Page
      {...headerProps}
      onRefresh={query.refetch}
      footer={
        !isHomeSold(home) && (
          <ActionBar>
            <Button
              className="flex-1"
              variant={isSold ? 'secondary' : 'primary'}
              label={isSold ? t('manage.listAgain') : editLabel}
              onPress={openEditor}
            />
          </ActionBar>
        )
      }
    >
      <StatusNotice listing={listing} />
      <OwnListingCard home={home} listing={listing} />
      <SaleTimelineLink listing={listing} />
      {isHomeSold(home) && !home.isSoldByDeed && <UndoSaleButton homeId={home.id} />}
      {(status === 'active' || status === 'held' || status === 'paused') && (
        <OwnListingActions home={home} listing={listing} />
      )}
      {listing.publishedAt === null && (
        <DeleteButton
          texts={t(status === 'draft' ? 'delete' : 'deleteListing', { returnObjects: true })}
          onBeforeDelete={goBack}
          onDelete={() => deleteDraft(listing.id)}
        />
      )}
    </Page>
  );
}
