import { LinearGradient } from 'expo-linear-gradient';
import { router, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useErrorMessage, useGetSignInMethodsQuery } from '@/api';
import { useSession } from '@/store';
import { useTheme } from '@/theme';
import { Button, Notice, RetryNotice, Skeleton, SkeletonGroup, Text } from '@/ui';
import { WelcomeBackdrop, Wordmark } from '@/ui/illustrations';

import { LegalLinks } from './LegalLinks';
import { ZonePricePills } from './ZonePricePills';

/** Keeps white text legible when a notice or a large font pushes it up over the map. */
function TextScrim(): ReactElement {
  const { brandNavy } = useTheme().colors;
  return (
    <LinearGradient
      colors={[`${brandNavy}00`, `${brandNavy}B3`, brandNavy]}
      locations={[0, 0.22, 1]}
      style={[StyleSheet.absoluteFill, { top: -96 }]}
    />
  );
}

function SignInButtons(): ReactElement {
  const { t } = useTranslation('auth');
  const getErrorMessage = useErrorMessage();
  const { data: methods, error, isFetching, refetch } = useGetSignInMethodsQuery();

  return (
    <>
      <Button
        variant="onBrand"
        icon="mail-outline"
        label={t('welcome.continueWith.email')}
        onPress={() => router.navigate('/sign-in?method=email')}
      />
      {methods?.phone && (
        <Button
          variant="onBrandSecondary"
          icon="call-outline"
          label={t('welcome.continueWith.phone')}
          onPress={() => router.navigate('/sign-in?method=phone')}
        />
      )}
      {!methods && isFetching && (
        <SkeletonGroup>
          <Skeleton onBrand className="h-[52px]" />
        </SkeletonGroup>
      )}
      {!methods && !isFetching && (
        <RetryNotice
          icon="cloud-offline-outline"
          message={getErrorMessage(error)}
          onRetry={refetch}
        />
      )}
    </>
  );
}

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { endReason } = useSession();

  return (
    <View className="flex-1 bg-brand-navy">
      {isFocused && <StatusBar style="dark" />}
      <WelcomeBackdrop />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        bounces={false}
        contentContainerStyle={{ flexGrow: 1, paddingTop: insets.top }}
      >
        <ZonePricePills />
        <View className="gap-3 px-6" style={{ paddingBottom: Math.max(insets.bottom, 16) }}>
          <TextScrim />
          <Wordmark size={30} />
          <Text role="heading" variant="display" color="white">
            {t('welcome.title')}
          </Text>
          <Text color="onBrandMuted" className="mb-3">
            {t('welcome.message')}
          </Text>
          {endReason === 'expired' && (
            <Notice
              tone="warning"
              icon="lock-closed-outline"
              message={t('welcome.sessionExpired')}
            />
          )}
          <SignInButtons />
          <LegalLinks prefix={t('welcome.free')} color="onBrandMuted" />
        </View>
      </ScrollView>
    </View>
  );
}
