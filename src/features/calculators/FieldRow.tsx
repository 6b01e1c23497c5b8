import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';

/** Lays out short fields in columns of equal width. */
export function FieldRow({ children }: PropsWithChildren): ReactElement {
  return (
    <View className="flex-row items-start gap-3">
      {Children.map(children, (child) => (
        <View className="flex-1">{child}</View>
      ))}
    </View>
  );
}
