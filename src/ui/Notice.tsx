import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/theme';

import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TONE_COLORS, TONE_ICONS, type Tone } from './tones';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

interface NoticeProps {
  message: string;
  title?: string;
  /** `neutral` renders as a footnote without a fill; `danger` is announced to screen readers. */
  tone?: Tone;
  icon?: IconName;
  action?: Action;
  className?: string;
}

export function Notice({
  message,
  title,
  tone = 'neutral',
  icon,
  action,
  className = '',
}: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const { text, tint } = TONE_COLORS[tone];
  const isFilled = tone !== 'neutral';
  const isAlert = tone === 'danger';
  useAnnouncement(isAlert ? message : null);

  return (
    <View
      className={`flex-row gap-2.5 rounded-control ${isFilled ? 'p-3' : 'p-1'} ${className}`}
      style={isFilled && { backgroundColor: colors[tint] }}
    >
      <Icon name={icon ?? TONE_ICONS[tone]} size={isFilled ? 19 : 17} color={text} />
      <View className="flex-1">
        <View accessible role={isAlert ? 'alert' : undefined} className="gap-0.5">
          {title ? (
            <Text variant="label" weight="semibold" color={text}>
              {title}
            </Text>
          ) : null}
          <Text variant={isFilled ? 'label' : 'footnote'} color={text}>
            {message}
          </Text>
        </View>
        {action && (
          <Touchable
            onPress={() => action.onPress()}
            className="-mb-2.5 -mt-1 min-h-11 min-w-11 justify-center self-start"
          >
            <Text variant="label" weight="semibold" color={text} className="underline">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}
