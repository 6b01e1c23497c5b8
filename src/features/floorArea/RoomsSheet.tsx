import sumBy from 'lodash/sumBy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/format';
import { BottomSheet, Button, Notice } from '@/ui';

import { convertToGrossArea, WALL_AREA_RATIO } from './geometry';
import { RoomRow } from './RoomRow';
import { ScanErrorNotice } from './ScanErrorNotice';
import { ScanSteps } from './ScanSteps';
import type { RoomList } from './useRooms';

interface RoomsSheetProps {
  visible: boolean;
  roomList: RoomList;
  onApply: (grossAreaM2: number) => void;
  onClose: () => void;
}

export function RoomsSheet({ visible, roomList, onApply, onClose }: RoomsSheetProps): ReactElement {
  const { t } = useTranslation('floorArea');
  const { formatArea, formatPercent } = useFormatter();
  const { rooms, isScanning, scanError, scanRoom } = roomList;
  const hasRooms = rooms.length > 0;
  const netAreaM2 = sumBy(rooms, 'netAreaM2');
  const grossAreaM2 = convertToGrossArea(netAreaM2);
  const netArea = formatArea(netAreaM2);
  const grossArea = formatArea(grossAreaM2);

  return (
    <BottomSheet
      visible={visible}
      title={t('title')}
      subtitle={hasRooms ? t('total', { count: rooms.length, netArea }) : t('subtitle')}
      onClose={() => {
        if (!isScanning) onClose();
      }}
      footer={
        <>
          {scanError && <ScanErrorNotice error={scanError} />}
          <Button
            variant={hasRooms ? 'tinted' : 'primary'}
            icon={hasRooms ? 'add' : 'scan-outline'}
            label={t(hasRooms ? 'scanNext' : 'scanFirst')}
            loading={isScanning}
            onPress={() => void scanRoom()}
          />
          {hasRooms && (
            <Button
              label={t('apply', { grossArea })}
              disabled={isScanning}
              onPress={() => onApply(grossAreaM2)}
            />
          )}
        </>
      }
    >
      {rooms.map((room) => (
        <RoomRow key={room.roomNumber} room={room} roomList={roomList} />
      ))}
      {hasRooms ? (
        <Notice
          message={t('conversion', {
            netArea,
            grossArea,
            wallShare: formatPercent(WALL_AREA_RATIO, { fractionDigits: 0 }),
          })}
        />
      ) : (
        <ScanSteps />
      )}
    </BottomSheet>
  );
}
