import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GradientPanel, Icon, Text, Touchable } from '@/ui';

import { Avatar } from './Avatar';

export function AccountCard({ displayName }: { displayName: string | null }): ReactElement {
  const { t } = useTranslation('profile');

  return (
    <Touchable feedback="card" onPress={() => router.navigate('/account/name')}>
      <GradientPanel className="flex-row items-center gap-3.5 rounded-card px-4 py-5">
        <Avatar displayName={displayName ?? ''} />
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
