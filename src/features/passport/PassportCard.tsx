import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useGetAccountQuery, type PassportStatus } from '@/api';
import { brandGradient, useTheme } from '@/theme';
import { Badge, Icon, Text } from '@/ui';

export const STATUS_STYLES = {
  none: { icon: 'shield', tone: 'accent' },
  pending: { icon: 'time', tone: 'warning' },
  verified: { icon: 'shield-checkmark', tone: 'success' },
  rejected: { icon: 'alert-circle', tone: 'danger' },
} as const;

const RING_RADII = [50, 80, 110, 140, 170, 200];

export function PassportCard({ status }: { status: PassportStatus }): ReactElement {
  const { t } = useTranslation('passport');
  const { colors } = useTheme();
  const displayName = useGetAccountQuery().data?.displayName;

  return (
    <View className="min-h-40 overflow-hidden rounded-card">
      <LinearGradient colors={brandGradient} end={{ x: 1, y: 1 }} style={StyleSheet.absoluteFill} />
      <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
        {RING_RADII.map((radius) => (
          <Circle
            key={radius}
            cx="92%"
            cy="100%"
            r={radius}
            fill="none"
            stroke={colors.white}
            strokeOpacity={0.12}
          />
        ))}
      </Svg>
      <View className="grow justify-between gap-5 p-5">
        <View className="flex-row items-start justify-between gap-3">
          <Icon name="finger-print" size={40} color="white" />
          <Badge {...STATUS_STYLES[status]} label={t(`status.${status}`)} />
        </View>
        <View className="gap-0.5">
          <Text variant="overline" color="onBrandMuted">
            {t('title')}
          </Text>
          <Text variant="title" color="white" numberOfLines={2}>
            {displayName ?? t('unnamedHolder')}
          </Text>
        </View>
      </View>
    </View>
  );
}
