import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getInitials } from '@/format';
import { GradientPanel, Icon, Text, Touchable } from '@/ui';

export function AccountCard({ displayName }: { displayName: string | null }): ReactElement {
  const { t } = useTranslation('profile');
  const initials = getInitials(displayName ?? '');

  return (
    <Touchable feedback="card" onPress={() => router.navigate('/account/name')}>
      <GradientPanel className="flex-row items-center gap-3.5 rounded-card px-4 py-5">
        <View
          aria-hidden
          className="h-14 w-14 items-center justify-center rounded-full bg-white/15"
        >
          {initials ? (
            <Text variant="title" color="white" allowFontScaling={false}>
              {initials}
            </Text>
          ) : (
            <Icon name="person" size={24} color="white" />
          )}
        </View>
        <View className="flex-1 gap-0.5">
          <Text variant="heading" color="white" numberOfLines={2}>
            {displayName ?? t('account.addName')}
          </Text>
          <Text variant="footnote" color="onBrandMuted">
            {t(displayName ? 'account.editName' : 'account.addNameHint')}
          </Text>
        </View>
        <Icon name="chevron-forward" size={18} color="onBrandMuted" />
      </GradientPanel>
    </Touchable>
  );
}
