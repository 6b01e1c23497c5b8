import type { ReactElement } from 'react';

import { shadows } from '@/theme';
import { Icon, Text, Touchable, type Action, type IconName } from '@/ui';

/** A pill that floats over the map. */
export function MapButton({ icon, label, onPress }: Action & { icon: IconName }): ReactElement {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      className="min-h-11 flex-row items-center gap-1.5 rounded-full bg-card px-3.5"
      style={{ boxShadow: shadows.raised }}
    >
      <Icon name={icon} size={17} color="foreground" />
      <Text variant="label" weight="semibold" maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </Touchable>
  );
}
