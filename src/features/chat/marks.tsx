import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ColorName } from '@/theme';
import { Icon, type IconName } from '@/ui';

import type { DeliveryStatus } from './timeline';

const STATUS_ICONS: Record<DeliveryStatus, IconName> = {
  waiting: 'time-outline',
  delayed: 'time-outline',
  rejected: 'alert-circle',
  sent: 'checkmark',
  read: 'checkmark-done',
};

export function DeliveryMark({
  status,
  color,
}: {
  status: DeliveryStatus;
  color: ColorName;
}): ReactElement {
  const { t } = useTranslation('chat');
  return (
    <View role="img" aria-label={t(`status.${status}`)}>
      <Icon name={STATUS_ICONS[status]} size={15} color={color} />
    </View>
  );
}

export function VerifiedMark({ size }: { size: number }): ReactElement {
  const { t } = useTranslation('chat');
  return (
    <View accessible role="img" aria-label={t('verified')}>
      <Icon name="shield-checkmark" size={size} color="success" />
    </View>
  );
}
