import type { ReactElement } from 'react';
import { View } from 'react-native';

import { shadows } from '@/theme';
import { Button, Icon, Text, useAnnouncement, type Action, type IconName } from '@/ui';

interface MapMessageProps {
  icon: IconName;
  message: string;
  action: Action;
}

/** A card that floats over the map, and is announced to screen readers. */
export function MapMessage({ icon, message, action }: MapMessageProps): ReactElement {
  useAnnouncement(message);
  return (
    <View
      className="mx-4 flex-row items-center gap-3 rounded-card bg-card py-2 pl-4 pr-3"
      style={{ boxShadow: shadows.raised }}
    >
      <Icon name={icon} size={20} color="accent" />
      <Text variant="label" weight="medium" className="flex-1">
        {message}
      </Text>
      <Button variant="tinted" size="small" {...action} />
    </View>
  );
}
