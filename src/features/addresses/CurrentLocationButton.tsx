import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';

import type { AddressResponse } from '@/api';
import { Button, Notice } from '@/ui';

import { useCurrentAddress } from './useCurrentAddress';

interface CurrentLocationButtonProps {
  onFound: (address: AddressResponse) => void;
}

export function CurrentLocationButton({ onFound }: CurrentLocationButtonProps): ReactElement {
  const { t } = useTranslation(['addresses', 'common']);
  const { startLookup, isLocating, failure } = useCurrentAddress(onFound);
  const settingsAction = {
    label: t('common:openSettings'),
    onPress: () => void Linking.openSettings(),
  };

  return (
    <View className="gap-3">
      <Button
        variant="tinted"
        icon="navigate"
        label={t('location.action')}
        loading={isLocating}
        onPress={() => void startLookup()}
      />
      {failure && (
        <Notice
          tone="warning"
          message={t(`location.${failure}`)}
          action={failure === 'denied' ? settingsAction : undefined}
        />
      )}
    </View>
  );
}
