import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Icon, IconDisc, Text, type IconName, type Tone } from '@/ui';

import type { Alert } from './useAlerts';

interface AlertCardProps extends PropsWithChildren {
  alert: Alert;
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle: string;
  hint?: string;
  onRead: (alertId: string) => void;
  /** Without it, a press only marks the alert read. */
  onOpen?: () => void;
}

export function AlertCard({
  alert,
  icon,
  tone,
  title,
  subtitle,
  hint,
  onRead,
  onOpen,
  children,
}: AlertCardProps): ReactElement {
  const { t } = useTranslation('alerts');

  function openAlert(): void {
    if (!alert.read) onRead(alert.id);
    onOpen?.();
  }

  return (
    <Card
      onPress={onOpen || !alert.read ? openAlert : undefined}
      accessibilityHint={hint}
      className="gap-3"
    >
      <View className="flex-row items-center gap-3">
        <IconDisc icon={icon} tone={tone} />
        <View className="flex-1">
          <Text weight="semibold">{title}</Text>
          <Text variant="footnote" color="secondary" numberOfLines={2}>
            {subtitle}
          </Text>
        </View>
        {!alert.read && (
          <View
            role="img"
            aria-label={t('unread')}
            className="h-2.5 w-2.5 rounded-full bg-accent-graphic"
          />
        )}
        {onOpen && <Icon name="chevron-forward" size={18} color="muted" />}
      </View>
      {children}
    </Card>
  );
}
