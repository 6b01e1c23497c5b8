import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export interface FieldFrameProps {
  label: string;
  /** Replaces `hint`. */
  error?: string;
  hint?: string;
  className?: string;
}

/** A label above a control and a message line below it, reserved so that an error shifts no layout. */
export function FieldFrame({
  label,
  error,
  hint,
  className,
  children,
}: PropsWithChildren<FieldFrameProps>): ReactElement {
  const message = error || hint;
  useAnnouncement(error);
  return (
    <View className={className}>
      <Text variant="label" weight="medium" className="mb-1.5">
        {label}
      </Text>
      {children}
      <View className="min-h-[22px] pt-1">
        {message ? (
          <Text
            role={error ? 'alert' : undefined}
            variant="footnote"
            color={error ? 'danger' : 'muted'}
          >
            {message}
          </Text>
        ) : null}
      </View>
    </View>
  );
}
