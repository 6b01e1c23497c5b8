import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getMatchProfileHref } from '@/features/matchProfile';
import { Icon, Text, Touchable } from '@/ui';

import { useMarketParams } from './useMarketParams';

export function BuyerShortcuts(): ReactElement {
  const { t } = useTranslation('market');
  const { filters } = useMarketParams();
  const shortcuts = [
    { name: 'favourites', icon: 'heart-outline', href: '/favourites' },
    { name: 'savedSearches', icon: 'bookmark-outline', href: '/saved-searches' },
    { name: 'matchProfile', icon: 'sparkles-outline', href: getMatchProfileHref(filters) },
  ] as const;

  return (
    <View className="mx-4 mb-1 flex-row flex-wrap rounded-control border border-border bg-card px-1">
      {shortcuts.map(({ name, icon, href }) => (
        <Touchable
          key={name}
          onPress={() => router.push(href)}
          className="min-h-11 grow flex-row items-center justify-center gap-1.5 px-1"
        >
          <Icon name={icon} size={17} color="accent" />
          <Text variant="label" weight="medium">
            {t(`shortcuts.${name}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
