import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useErrorMessage, useGetAccountQuery } from '@/api';
import { formatIdentifier } from '@/features/auth';
import { GradientPanel, Icon, Notice, Skeleton, SkeletonGroup, Text } from '@/ui';

export function AccountCard(): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const getErrorMessage = useErrorMessage();
  const { data: user, error, isFetching, refetch } = useGetAccountQuery();
  const identifier = user?.email ?? user?.phone;

  if (!user && error && !isFetching) {
    const retryAction = { label: t('common:retry'), onPress: refetch };
    return <Notice tone="warning" message={getErrorMessage(error)} action={retryAction} />;
  }

  return (
    <GradientPanel className="flex-row items-center gap-3.5 rounded-card px-4 py-5">
      <View className="h-12 w-12 items-center justify-center rounded-full bg-white/15">
        <Icon name="person" size={22} color="white" />
      </View>
      <View accessible className="flex-1 gap-0.5">
        <Text variant="footnote" color="onBrandMuted">
          {t('signedInAs')}
        </Text>
        {identifier ? (
          <Text
            variant="callout"
            weight="semibold"
            color="white"
            numberOfLines={1}
            ellipsizeMode="middle"
            adjustsFontSizeToFit
            minimumFontScale={0.8}
          >
            {formatIdentifier(identifier)}
          </Text>
        ) : (
          <SkeletonGroup>
            <Skeleton onBrand className="h-6 w-44" />
          </SkeletonGroup>
        )}
      </View>
    </GradientPanel>
  );
}
