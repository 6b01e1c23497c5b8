import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { isHomeSold, useHomes, useHomeSummary, type Home } from '@/features/homes';
import {
  GradientPanel,
  Icon,
  Row,
  RowGroup,
  Text,
  useBottomClearance,
  useRefreshControl,
} from '@/ui';

import { getEditorHref, getOwnListingHref } from './hrefs';
import { ListingsFallback } from './ListingsFallback';
import { OwnListingCard } from './OwnListingCard';
import { useOwnListings } from './useOwnListings';

function Introduction(): ReactElement {
  const { t } = useTranslation('selling');
  return (
    <GradientPanel className="gap-2.5 rounded-card p-5">
      <Text role="heading" variant="title" color="white">
        {t('intro.title')}
      </Text>
      <Text variant="callout" color="onBrandMuted" className="mb-1">
        {t('intro.message')}
      </Text>
      {Object.values(t('intro.benefits', { returnObjects: true })).map((benefit) => (
        <View key={benefit} className="flex-row items-center gap-2">
          <Icon name="checkmark-circle" size={18} color="white" />
          <Text variant="label" color="white" className="flex-1">
            {benefit}
          </Text>
        </View>
      ))}
    </GradientPanel>
  );
}

function UnlistedHomeRow({ home }: { home: Home }): ReactElement {
  const summary = useHomeSummary(home);
  return (
    <Row
      icon="home"
      label={home.address}
      detail={summary}
      onPress={() => router.push(getEditorHref(home.id))}
    />
  );
}

/** The user's listings and the homes that have none. It scrolls and fills its parent. */
export function SellerListings(): ReactElement {
  const { t } = useTranslation('selling');
  const homesQuery = useHomes();
  const listingsQuery = useOwnListings();
  const paddingBottom = useBottomClearance();
  const refreshControl = useRefreshControl(() =>
    Promise.all([homesQuery.refetch(), listingsQuery.refetch()]),
  );

  function renderContent(): ReactElement {
    const { records: homes } = homesQuery;
    const { listings } = listingsQuery;
    if (!homes) return <ListingsFallback query={homesQuery} />;
    if (!listings) return <ListingsFallback query={listingsQuery} />;
    const unlistedHomes = homes.filter(
      (home) => !isHomeSold(home) && !listings.some(({ homeId }) => homeId === home.id),
    );
    const hasListings = homes.some(({ id }) => listings.some(({ homeId }) => homeId === id));
    return (
      <>
        {!hasListings && <Introduction />}
        {homes.map((home) => {
          const listing = listings.find(({ homeId }) => homeId === home.id);
          return (
            listing && (
              <OwnListingCard
                key={home.id}
                home={home}
                listing={listing}
                onPress={() => router.push(getOwnListingHref(home.id))}
              />
            )
          );
        })}
        <RowGroup title={t(hasListings ? 'list.sellAnother' : 'list.chooseHome')}>
          {unlistedHomes.map((home) => (
            <UnlistedHomeRow key={home.id} home={home} />
          ))}
          <Row
            icon="add"
            label={t('list.addHome')}
            detail={t('list.addHomeDetail')}
            onPress={() => router.push('/homes/new')}
          />
        </RowGroup>
      </>
    );
  }

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={{ flexGrow: 1 }}
    >
      <View className="grow gap-3 px-4 pt-1" style={{ paddingBottom }}>
        {renderContent()}
      </View>
    </ScrollView>
  );
}
