import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useGetMatchProfileQuery, type ListingSort } from '@/api';
import { getMatchProfileHref } from '@/features/matchProfile';
import { BottomSheet, Icon, OptionRow, RowGroup, Text, Touchable } from '@/ui';

import { SORT_ORDERS, useMarketParams } from './useMarketParams';

/** Shows `title` over the current sort order, and opens the list of orders. */
export function SortControl({ title }: { title: string }): ReactElement {
  const { t } = useTranslation('market');
  const { filters, sort: requestedSort, setDisplay } = useMarketParams();
  const isProfileMissing = useGetMatchProfileQuery().data?.profile === null;
  // Without a profile, the server sorts a `match` search by `newest`.
  const sort = requestedSort === 'match' && isProfileMissing ? 'newest' : requestedSort;
  const [isOpen, setIsOpen] = useState(false);

  function selectOrder(order: ListingSort): void {
    setIsOpen(false);
    if (order === 'match' && isProfileMissing) router.push(getMatchProfileHref(filters));
    else setDisplay({ sort: order });
  }

  return (
    <>
      <Touchable
        feedback="row"
        aria-label={`${title}. ${t('sort.title')}: ${t(`sort.${sort}`)}`}
        onPress={() => setIsOpen(true)}
        className="min-h-11 shrink justify-center"
      >
        <Text variant="heading">{title}</Text>
        <View className="flex-row items-center gap-1">
          <Icon name="swap-vertical" size={14} color="accent" />
          <Text variant="footnote" weight="medium" color="accent" className="shrink">
            {t(`sort.${sort}`)}
          </Text>
        </View>
      </Touchable>
      <BottomSheet visible={isOpen} title={t('sort.title')} onClose={() => setIsOpen(false)}>
        <RowGroup variant="plain">
          {SORT_ORDERS.map((order) => (
            <OptionRow
              key={order}
              label={t(`sort.${order}`)}
              detail={order === 'match' && isProfileMissing ? t('sort.needsProfile') : undefined}
              selected={order === sort}
              onPress={() => selectOrder(order)}
            />
          ))}
        </RowGroup>
      </BottomSheet>
    </>
  );
}
