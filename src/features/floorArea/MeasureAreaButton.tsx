import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useServices } from '@/platform';
import { Button } from '@/ui';

import { RoomsSheet } from './RoomsSheet';
import { useRooms } from './useRooms';

interface MeasureAreaButtonProps {
  onApply: (grossAreaM2: number) => void;
  /** The rooms are lost on unmount, so a form counts them as unsaved input. */
  onRoomCountChange: (roomCount: number) => void;
}

/** Renders nothing on a phone that cannot scan rooms. */
export function MeasureAreaButton({
  onApply,
  onRoomCountChange,
}: MeasureAreaButtonProps): ReactElement | null {
  const { t } = useTranslation('floorArea');
  const { roomScanner } = useServices();
  const roomList = useRooms();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const roomCount = roomList.rooms.length;

  useEffect(() => onRoomCountChange(roomCount), [onRoomCountChange, roomCount]);

  if (!roomScanner.isSupported()) return null;
  return (
    <>
      <Button
        variant="tinted"
        size="medium"
        icon="scan-outline"
        label={roomCount > 0 ? t('reopen', { count: roomCount }) : t('open')}
        onPress={() => {
          Keyboard.dismiss();
          setIsSheetVisible(true);
        }}
      />
      <RoomsSheet
        visible={isSheetVisible}
        roomList={roomList}
        onApply={(grossAreaM2) => {
          onApply(grossAreaM2);
          setIsSheetVisible(false);
        }}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
