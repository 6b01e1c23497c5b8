import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { brandGradient } from '@/theme';

/** A view filled with the brand gradient. `className` sets its padding and radius. */
export function GradientPanel({ className = '', children, ...props }: ViewProps): ReactElement {
  return (
    <View className={`overflow-hidden bg-brand-navy ${className}`} {...props}>
      <LinearGradient
        colors={brandGradient}
        start={{ x: 0.35, y: 0 }}
        end={{ x: 0.65, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}
