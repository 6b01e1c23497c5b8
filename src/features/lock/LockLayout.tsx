import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GradientPanel, Icon, Text, type IconName } from '@/ui';
import { Wordmark } from '@/ui/illustrations';

import { useBlockSystemInput } from './useBlockSystemInput';

/** Clears the tallest status bar. The top inset is 0 in a sheet opened under the offline strip. */
const TOP_PADDING = 72;

interface LockLayoutProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message: string;
  footer: ReactNode;
}

export function LockLayout({
  icon,
  title,
  message,
  footer,
  children,
}: LockLayoutProps): ReactElement {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, 24);
  useBlockSystemInput();

  return (
    <GradientPanel className="flex-1">
      <StatusBar style="light" />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        bounces={false}
        contentContainerStyle={{ flexGrow: 1 }}
      >
        <View className="grow items-center px-6" style={{ paddingTop: TOP_PADDING, paddingBottom }}>
          <Wordmark size={28} />
          <View className="grow items-center justify-center gap-2 self-stretch py-6">
            <View className="mb-3 rounded-full bg-white/5 p-3.5">
              <View className="h-20 w-20 items-center justify-center rounded-full bg-white/15">
                <Icon name={icon} size={38} color="white" />
              </View>
            </View>
            <Text role="heading" variant="figure" color="white" className="text-center">
              {title}
            </Text>
            <Text color="onBrandMuted" className="text-center">
              {message}
            </Text>
            {children}
          </View>
          <View className="gap-3 self-stretch">{footer}</View>
        </View>
      </ScrollView>
    </GradientPanel>
  );
}
