import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  Card,
  IconDisc,
  Notice,
  RetryNotice,
  Skeleton,
  SkeletonGroup,
  Text,
  useChangeAnnouncement,
} from '@/ui';

import type { PickedAddress } from './pickedAddress';
import type { PinPosition } from './pinOutcome';
import { usePinLookup } from './usePinLookup';
import { ZoneLine } from './ZoneLine';

interface PinPanelProps {
  /** Null while the map is zoomed out too far to mark a building. */
  position: PinPosition | null;
  unmatchedText?: string;
  onPick: (address: PickedAddress) => void;
}

/** Shows the address at `position`, with the buttons that confirm it. */
export function PinPanel({ position, unmatchedText, onPick }: PinPanelProps): ReactElement {
  const { t } = useTranslation('addresses');
  const lookup = usePinLookup(position, unmatchedText);
  const { address, alternative } = 'address' in lookup ? lookup : {};
  const { status } = lookup;
  const hint = status === 'unplaced' || status === 'outside' ? t(`pin.${status}`) : null;
  useChangeAnnouncement(address?.address ?? hint);

  function renderLookup(): ReactElement {
    switch (lookup.status) {
      case 'unplaced':
        return <Notice tone="accent" icon="search" message={t('pin.unplaced')} />;
      case 'loading':
        return (
          <SkeletonGroup className="gap-2">
            <Skeleton className="h-3 w-1/3" />
            <Skeleton className="h-5 w-3/4" />
            <Skeleton className="h-3 w-1/2" />
          </SkeletonGroup>
        );
      case 'offline':
        return <Notice tone="warning" icon="cloud-offline-outline" message={t('pin.offline')} />;
      case 'error':
        return <RetryNotice tone="danger" message={t('search.error')} onRetry={lookup.retry} />;
      case 'outside':
        return <Notice tone="accent" message={t('pin.outside')} />;
      case 'nearEntrance':
      case 'zoneOnly':
        return (
          <View accessible className="flex-row items-center gap-3">
            <IconDisc icon={lookup.status === 'zoneOnly' ? 'map-outline' : 'location'} />
            <View className="flex-1">
              <Text variant="caption" color="muted">
                {t(`pin.${lookup.status}`)}
              </Text>
              <Text weight="semibold" numberOfLines={2}>
                {lookup.address.address}
              </Text>
              <ZoneLine address={lookup.address} />
            </View>
          </View>
        );
    }
  }

  return (
    <Card className="gap-3 border border-border">
      <View className="min-h-16 justify-center">{renderLookup()}</View>
      {alternative && (
        <Button
          variant="tinted"
          label={t('pin.keepText', { text: alternative.address })}
          onPress={() => onPick(alternative)}
        />
      )}
      <Button
        label={t(alternative ? 'pin.confirmNearest' : 'pin.confirm')}
        disabled={!address}
        onPress={() => address && onPick(address)}
      />
    </Card>
  );
}
