import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ChatResponse, ReadOnlyReason } from '@/api';
import { getPassportHref } from '@/features/passport';
import { ActionBar, Button, IconDisc, Text, type IconName } from '@/ui';

import { useToggleBlock } from './useToggleBlock';

const REASON_ICONS: Record<ReadOnlyReason, IconName> = {
  account_suspended: 'alert-circle-outline',
  blocked_by_me: 'ban-outline',
  counterpart_deleted: 'person-remove-outline',
  counterpart_unavailable: 'lock-closed-outline',
  listing_withdrawn: 'home-outline',
  passport_required: 'shield-outline',
};

export function ReadOnlyBar({
  chat,
  reason,
}: {
  chat: ChatResponse;
  reason: ReadOnlyReason;
}): ReactElement {
  const { t } = useTranslation('chat');
  const { isPending, toggleBlock } = useToggleBlock(chat);

  return (
    <ActionBar>
      <View className="flex-1 gap-3">
        <View accessible className="flex-row items-center gap-3">
          <IconDisc icon={REASON_ICONS[reason]} tone="neutral" size={40} />
          <View className="flex-1">
            <Text variant="callout" weight="semibold">
              {t(`readOnly.${reason}.title`)}
            </Text>
            <Text variant="footnote" color="secondary">
              {t(`readOnly.${reason}.message`)}
            </Text>
          </View>
        </View>
        {reason === 'blocked_by_me' && (
          <Button
            size="medium"
            variant="tinted"
            label={t('block.unblock')}
            loading={isPending}
            onPress={toggleBlock}
          />
        )}
        {reason === 'passport_required' && (
          <Button
            size="medium"
            label={t('readOnly.verify')}
            onPress={() => router.navigate(getPassportHref())}
          />
        )}
      </View>
    </ActionBar>
  );
}
