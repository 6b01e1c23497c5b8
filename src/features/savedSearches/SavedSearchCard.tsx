import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SavedSearchResponse } from '@/api';
import { getSearchHref, useFilterSummary } from '@/features/searchFilters';
import { pickChangedFields } from '@/offline';
import {
  Badge,
  DeleteButton,
  IconButton,
  IconDisc,
  RowGroup,
  SwitchRow,
  Text,
  Touchable,
  useShowToast,
} from '@/ui';

import { savedSearchCollection } from './savedSearchCollection';
import { SavedSearchSheet } from './SavedSearchSheet';

interface SavedSearchCardProps {
  search: SavedSearchResponse & { isWaiting: boolean };
}

export function SavedSearchCard({ search }: SavedSearchCardProps): ReactElement {
  const { t } = useTranslation('buyer');
  const showToast = useShowToast();
  const summarizeFilters = useFilterSummary();
  const { update, remove } = savedSearchCollection.useActions();
  const [isEditing, setIsEditing] = useState(false);
  const { id, name, filters, alert, isWaiting } = search;
  const summary = summarizeFilters(filters);

  function switchAlert(isEnabled: boolean): void {
    update(id, { alert: isEnabled }).catch(() =>
      showToast({ tone: 'danger', message: t('saveFailed') }),
    );
  }

  return (
    <>
      <RowGroup>
        <View className="flex-row items-center pr-2">
          <Touchable
            feedback="row"
            onPress={() => router.dismissTo(getSearchHref(filters))}
            className="flex-1 flex-row items-center gap-3 py-3 pl-4"
          >
            <IconDisc icon={filters.drawnArea ? 'map-outline' : 'search'} />
            <View className="flex-1 gap-0.5">
              <Text weight="semibold">{name}</Text>
              {summary !== name && (
                <Text variant="footnote" color="secondary" numberOfLines={3}>
                  {summary}
                </Text>
              )}
              <Text variant="footnote" weight="semibold" color="accent">
                {t('searches.open')}
              </Text>
              {isWaiting && <Badge tone="warning" icon="time-outline" label={t('waiting')} />}
            </View>
          </Touchable>
          <IconButton
            icon="ellipsis-horizontal"
            label={t('searches.edit', { name })}
            onPress={() => setIsEditing(true)}
          />
        </View>
        <SwitchRow label={t('searches.alert')} value={alert} onValueChange={switchAlert} />
      </RowGroup>
      <SavedSearchSheet
        visible={isEditing}
        title={t('searches.editTitle')}
        summary={summary}
        values={{ name, alert }}
        onSave={(values) => update(id, pickChangedFields({ name, alert }, values))}
        onClose={() => setIsEditing(false)}
      >
        <DeleteButton
          texts={{
            action: t('searches.delete.action'),
            title: t('searches.delete.title'),
            message: t('searches.delete.message', { name }),
            done: t('searches.delete.done'),
            failed: t('saveFailed'),
          }}
          onBeforeDelete={() => setIsEditing(false)}
          onDelete={() => remove(id)}
        />
      </SavedSearchSheet>
    </>
  );
}
