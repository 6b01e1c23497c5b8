import type { ReactElement } from 'react';

import { shadows } from '@/theme';
import { Icon, Text, Touchable, type Action } from '@/ui';

/** The floating pill that leads from the map to the list. */
export function ShowListButton({ label, onPress }: Action): ReactElement {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      className="min-h-11 flex-row items-center gap-2 self-center rounded-full bg-foreground px-4"
      style={{ boxShadow: shadows.floating }}
    >
      <Icon name="list" size={18} color="card" />
      <Text variant="label" weight="semibold" color="card" maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
    </Touchable>
  );
}
