import { router } from 'expo-router';
import truncate from 'lodash/truncate';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';

import type { SearchFilters } from '@/api';
import { useOfferNotifications } from '@/features/notificationPermission';
import { useFilterSummary } from '@/features/searchFilters';
import { Button, ConfirmSheet, useShowToast } from '@/ui';

import { areFiltersEqual } from './areFiltersEqual';
import {
  MAX_NAME_LENGTH,
  MAX_SAVED_SEARCH_COUNT,
  savedSearchCollection,
} from './savedSearchCollection';
import { SavedSearchSheet, type SavedSearchValues } from './SavedSearchSheet';

/** Saves `filters`, or opens the saved searches if they are already among them. */
export function SaveSearchButton({ filters }: { filters: SearchFilters }): ReactElement {
  const { t } = useTranslation('buyer');
  const showToast = useShowToast();
  const offerNotifications = useOfferNotifications();
  const summarizeFilters = useFilterSummary();
  const { records: searches = [] } = savedSearchCollection.useRecords();
  const { create } = savedSearchCollection.useActions();
  const [visibleSheet, setVisibleSheet] = useState<'form' | 'limit' | null>(null);
  const isSaved = searches.some((search) => areFiltersEqual(search.filters, filters));
  const summary = summarizeFilters(filters);
  const name = truncate(summary, { length: MAX_NAME_LENGTH, separator: ' · ', omission: '' });

  function openSavedSearches(): void {
    setVisibleSheet(null);
    router.navigate('/saved-searches');
  }

  function openSheet(): void {
    setVisibleSheet(searches.length < MAX_SAVED_SEARCH_COUNT ? 'form' : 'limit');
  }

  async function saveSearch(values: SavedSearchValues): Promise<void> {
    await create({ id: generateUuid(), filters, ...values });
    if (values.alert) offerNotifications();
    showToast({
      message: t(values.alert ? 'searches.savedWithAlerts' : 'searches.savedWithoutAlerts'),
      action: { label: t('searches.view'), onPress: openSavedSearches },
    });
  }

  return (
    <>
      <Button
        variant="text"
        size="small"
        icon={isSaved ? 'checkmark-circle' : 'notifications-outline'}
        label={t(isSaved ? 'searches.saved' : 'searches.save')}
        onPress={isSaved ? openSavedSearches : openSheet}
      />
      <SavedSearchSheet
        visible={visibleSheet === 'form'}
        title={t('searches.createTitle')}
        summary={summary}
        values={{ name, alert: true }}
        onSave={saveSearch}
        onClose={() => setVisibleSheet(null)}
      />
      <ConfirmSheet
        visible={visibleSheet === 'limit'}
        icon="bookmarks-outline"
        title={t('searches.limit.title', { count: MAX_SAVED_SEARCH_COUNT })}
        message={t('searches.limit.message')}
        confirmLabel={t('searches.limit.confirm')}
        onConfirm={openSavedSearches}
        onCancel={() => setVisibleSheet(null)}
      />
    </>
  );
}
