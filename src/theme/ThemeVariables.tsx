import mapKeys from 'lodash/mapKeys';
import mapValues from 'lodash/mapValues';
import { vars } from 'nativewind';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { colorsByScheme } from './tokens';
import { useTheme } from './useTheme';

const variablesByScheme = mapValues(colorsByScheme, (colors) =>
  vars(mapKeys(colors, (_value, name) => `--color-${name}`)),
);

/**
 * Defines the CSS variables that the colour classes read. The content of a `Modal` mounts outside
 * the root view and needs its own instance.
 */
export function ThemeVariables({ children }: PropsWithChildren): ReactElement {
  const { scheme } = useTheme();
  return (
    <View className="flex-1" style={variablesByScheme[scheme]}>
      {children}
    </View>
  );
}
