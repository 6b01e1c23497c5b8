import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ReportSheet } from '@/features/reports';
import { useFormatter } from '@/format';
import { BottomSheet, Row, RowGroup, Text } from '@/ui';

import { isOwnMessage, type TimelineItem } from './timeline';
import { useChatText } from './useChatText';

interface MessageMenuProps {
  visible: boolean;
  item: TimelineItem;
  onDiscard: (editId: string) => void;
  onClose: () => void;
}

/** Shows a message as selectable text, with the actions that apply to it. */
export function MessageMenu({ visible, item, onDiscard, onClose }: MessageMenuProps): ReactElement {
  const { t } = useTranslation('chat');
  const { formatInstant } = useFormatter();
  const { getMessageText } = useChatText();
  const [isReporting, setIsReporting] = useState(false);
  const { unsent, status } = item;

  function closeReport(): void {
    setIsReporting(false);
    onClose();
  }

  function discardMessage(editId: string): void {
    onDiscard(editId);
    onClose();
  }

  return (
    <BottomSheet
      visible={visible}
      title={t(status ? `status.${status}` : 'status.received')}
      subtitle={formatInstant(item.sentAt)}
      onClose={onClose}
    >
      <View className="rounded-control bg-inset p-3">
        <Text selectable>{getMessageText(item)}</Text>
      </View>
      <RowGroup variant="plain">
        {!isOwnMessage(item) && (
          <Row
            destructive
            icon="flag-outline"
            label={t('messageMenu.report')}
            onPress={() => setIsReporting(true)}
          />
        )}
        {unsent && (
          <Row
            destructive
            icon="trash-outline"
            label={t('messageMenu.discard')}
            onPress={() => discardMessage(unsent.editId)}
          />
        )}
      </RowGroup>
      <ReportSheet
        target={isReporting ? { kind: 'message', id: item.id } : null}
        onClose={closeReport}
      />
    </BottomSheet>
  );
}
