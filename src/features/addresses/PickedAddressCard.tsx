import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, IconDisc, Notice, Text } from '@/ui';

import type { PickedAddress } from './pickedAddress';
import { ZoneLine } from './ZoneLine';

interface PickedAddressCardProps {
  address: PickedAddress;
  onChangePress: () => void;
}

export function PickedAddressCard({
  address,
  onChangePress,
}: PickedAddressCardProps): ReactElement {
  const { t } = useTranslation('addresses');
  const precision = address.lat === null ? 'none' : (address.precision ?? 'exact');
  return (
    <View className="gap-2 rounded-control bg-inset p-3">
      <View className="flex-row items-center gap-3">
        {precision === 'none' ? (
          <IconDisc icon="create-outline" size={36} tone="neutral" />
        ) : (
          <IconDisc icon="location" size={36} solid />
        )}
        <View accessible className="flex-1">
          <Text weight="semibold">{address.address}</Text>
          <ZoneLine address={address} />
        </View>
        <Button
          variant="text"
          size="small"
          label={t('change')}
          onPress={onChangePress}
          className="-mx-2"
        />
      </View>
      {precision !== 'exact' && <Notice message={t(`precision.${precision}`)} />}
    </View>
  );
}
