import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { CategoryStyle } from './categories';

/** An icon in the colour of its chart series, so that a list of rows is the chart's legend. */
export function CategoryDisc({ icon, color }: CategoryStyle): ReactElement {
  return (
    <View className="h-10 w-10 items-center justify-center">
      <View
        className="absolute inset-0 rounded-full opacity-15"
        style={{ backgroundColor: color }}
      />
      <Ionicons aria-hidden name={icon} size={20} color={color} />
    </View>
  );
}
