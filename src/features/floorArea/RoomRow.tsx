import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatter } from '@/format';
import { Icon, IconButton, Text, TextField, Touchable } from '@/ui';

import { RoomOutline } from './RoomOutline';
import type { Room, RoomList } from './useRooms';

const MAX_NAME_LENGTH = 40;

export function RoomRow({ room, roomList }: { room: Room; roomList: RoomList }): ReactElement {
  const { t } = useTranslation('floorArea');
  const { formatArea } = useFormatter();
  const [isRenaming, setIsRenaming] = useState(false);
  const { roomNumber } = room;
  const name = room.name.trim() || t('room.defaultName', { roomNumber });
  const area = formatArea(room.netAreaM2);

  if (isRenaming) {
    return (
      <View className="flex-row items-center gap-3">
        <RoomOutline floors={room.floors} />
        <TextField
          autoFocus
          label={t('room.name')}
          placeholder={t('room.namePlaceholder')}
          maxLength={MAX_NAME_LENGTH}
          returnKeyType="done"
          value={room.name}
          onChangeText={(text) => roomList.renameRoom(roomNumber, text)}
          onBlur={() => setIsRenaming(false)}
          className="flex-1"
        />
      </View>
    );
  }
  return (
    <View className="flex-row items-center">
      <Touchable
        aria-label={t('room.rename', { name, area })}
        onPress={() => setIsRenaming(true)}
        className="flex-1 flex-row items-center gap-3 pr-2"
      >
        <RoomOutline floors={room.floors} />
        <View className="flex-1">
          <View className="flex-row items-center gap-1.5">
            <Text variant="callout" weight="semibold" numberOfLines={2} className="shrink">
              {name}
            </Text>
            <Icon name="pencil" size={13} color="muted" />
          </View>
          <Text tabular variant="label" color="secondary">
            {area}
          </Text>
        </View>
      </Touchable>
      <IconButton
        icon="refresh"
        variant="card"
        label={t('room.rescan', { name })}
        disabled={roomList.isScanning}
        onPress={() => void roomList.scanRoom(roomNumber)}
      />
      <IconButton
        icon="trash-outline"
        variant="card"
        label={t('room.remove', { name })}
        disabled={roomList.isScanning}
        onPress={() => roomList.removeRoom(roomNumber)}
      />
    </View>
  );
}
