import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { toApiError, useErrorMessage, useSignOutDeviceMutation, type DeviceResponse } from '@/api';
import { useFormatter } from '@/format';
import { Badge, Button, ConfirmSheet, Row, useShowToast } from '@/ui';

export function CurrentDeviceRow({ device }: { device: DeviceResponse }): ReactElement {
  const { t } = useTranslation('profile');
  const { formatDate } = useFormatter();
  return (
    <Row
      icon="phone-portrait-outline"
      label={device.name || t('devices.unnamed')}
      detail={t('devices.signedIn', { date: formatDate(device.createdAt) })}
      trailing={<Badge tone="success" label={t('devices.inUse')} />}
    />
  );
}

interface OtherDeviceRowProps {
  device: DeviceResponse;
  onSignedOut: () => void;
}

export function OtherDeviceRow({ device, onSignedOut }: OtherDeviceRowProps): ReactElement {
  const { t } = useTranslation('profile');
  const { formatDate, formatRelativeTime } = useFormatter();
  const getErrorMessage = useErrorMessage();
  const showToast = useShowToast();
  const [signOutDevice, request] = useSignOutDeviceMutation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const name = device.name || t('devices.unnamed');
  const detailLines = [
    t('devices.lastUsed', { time: formatRelativeTime(device.lastSeenAt) }),
    t('devices.signedIn', { date: formatDate(device.createdAt) }),
  ];

  function closeSheet(): void {
    setIsSheetVisible(false);
    request.reset();
  }

  async function confirmSignOut(): Promise<void> {
    const { error } = await signOutDevice({ deviceId: device.id });
    // `not_found` means that the device is already signed out.
    if (error && toApiError(error).code !== 'not_found') return;
    closeSheet();
    showToast({ message: t('devices.signOut.done', { name }) });
    onSignedOut();
  }

  return (
    <>
      <Row
        icon="phone-portrait-outline"
        tone="neutral"
        label={name}
        detail={detailLines.join('\n')}
        trailing={
          <Button
            size="small"
            variant="secondary"
            label={t('devices.signOut.label')}
            aria-label={t('devices.signOut.accessibleLabel', { name })}
            onPress={() => setIsSheetVisible(true)}
          />
        }
      />
      <ConfirmSheet
        destructive
        visible={isSheetVisible}
        icon="log-out-outline"
        title={t('devices.signOut.title', { name })}
        message={t('devices.signOut.message')}
        confirmLabel={t('devices.signOut.confirm')}
        loading={request.isLoading}
        error={request.error && getErrorMessage(request.error)}
        onConfirm={confirmSignOut}
        onCancel={closeSheet}
      />
    </>
  );
}
