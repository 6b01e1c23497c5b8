import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatter } from '@/format';
import { shadows } from '@/theme';
import { Text, Touchable } from '@/ui';

import { DeliveryMark } from './marks';
import { isOwnMessage, type TimelineItem } from './timeline';
import { useChatText } from './useChatText';

interface TextBubbleProps {
  item: TimelineItem;
  onOpenMenu: () => void;
}

export function TextBubble({ item, onOpenMenu }: TextBubbleProps): ReactElement {
  const { t } = useTranslation('chat');
  const { formatTime } = useFormatter();
  const { getMessageText } = useChatText();
  const isOwn = isOwnMessage(item);
  const incomingColor = item.body === '' ? 'muted' : 'foreground';

  return (
    <Touchable
      feedback="card"
      accessibilityActions={[{ name: 'activate', label: t('messageMenu.open') }]}
      onAccessibilityAction={onOpenMenu}
      onLongPress={onOpenMenu}
      className={`min-h-11 max-w-[82%] flex-row flex-wrap content-center items-end gap-x-2 rounded-card px-3.5 py-2 ${isOwn ? 'rounded-br-xs bg-accent-fill' : 'rounded-bl-xs bg-card'}`}
      style={{ boxShadow: shadows.card }}
    >
      <Text
        color={isOwn ? 'white' : incomingColor}
        className="max-w-full"
        style={{ lineHeight: 22 }}
      >
        {getMessageText(item)}
      </Text>
      <View className="ml-auto flex-row items-center gap-1">
        <Text variant="caption" color={isOwn ? 'white' : 'muted'}>
          {formatTime(item.sentAt)}
        </Text>
        {item.status && <DeliveryMark status={item.status} color="white" />}
      </View>
    </Touchable>
  );
}
