import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton, Text } from '@/ui';

import { useAlertFeed } from './useAlerts';

const MAX_SHOWN_COUNT = 9;

/** The bell with its unread badge, for the brand gradient. */
export function AlertsButton(): ReactElement {
  const { t } = useTranslation(['alerts', 'common']);
  const { unreadCount } = useAlertFeed();
  const label = t('title');

  return (
    <View>
      <IconButton
        icon="notifications-outline"
        variant="onBrand"
        label={unreadCount > 0 ? t('common:unreadLabel', { label, unreadCount }) : label}
        onPress={() => router.navigate('/alerts')}
      />
      {unreadCount > 0 && (
        <View
          aria-hidden
          className="absolute -right-0.5 -top-0.5 min-h-[19px] min-w-[19px] items-center justify-center rounded-full bg-brand-amber px-1"
          style={{ pointerEvents: 'none' }}
        >
          <Text variant="caption" weight="bold" color="brandNavy" maxFontSizeMultiplier={1.3}>
            {unreadCount > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : unreadCount}
          </Text>
        </View>
      )}
    </View>
  );
}
