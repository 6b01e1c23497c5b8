import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Text } from './Text';
import type { Tone } from './tones';
import { Touchable } from './Touchable';

interface RowContentProps {
  label: string;
  detail?: string;
  icon?: IconName;
  tone?: Tone;
  destructive?: boolean;
  disabled?: boolean;
}

function RowContent({
  label,
  detail,
  icon,
  tone,
  destructive,
  disabled,
  children,
}: PropsWithChildren<RowContentProps>): ReactElement {
  return (
    <View
      className={`min-h-12 flex-row items-center gap-3 px-4 py-2.5 ${disabled ? 'opacity-45' : ''}`}
    >
      {icon && <IconDisc icon={icon} size={40} tone={destructive ? 'danger' : tone} />}
      <View className="flex-1">
        <Text
          variant="callout"
          weight={icon || detail ? 'semibold' : 'regular'}
          color={destructive ? 'danger' : 'foreground'}
        >
          {label}
        </Text>
        {detail ? (
          <Text variant="footnote" color="muted">
            {detail}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}

interface RowProps extends RowContentProps {
  value?: string;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function Row({ value, trailing, onPress, ...contentProps }: RowProps): ReactElement {
  const hasChevron = onPress && !contentProps.destructive;
  const content = (
    <RowContent {...contentProps}>
      {value ? (
        <Text
          variant="callout"
          weight={onPress ? 'regular' : 'semibold'}
          color={onPress ? 'secondary' : 'foreground'}
          className="max-w-[55%] text-right"
        >
          {value}
        </Text>
      ) : null}
      {trailing ?? (hasChevron && <Icon name="chevron-forward" size={18} color="muted" />)}
    </RowContent>
  );

  // Grouping would hide a control in `trailing` from screen readers.
  if (!onPress) return <View accessible={!trailing}>{content}</View>;
  return (
    <Touchable feedback="row" disabled={contentProps.disabled} onPress={() => onPress()}>
      {content}
    </Touchable>
  );
}

interface SwitchRowProps extends RowContentProps {
  value: boolean;
  onValueChange: (value: boolean) => void;
}

/** The whole row is the control; a nested `Switch` would be a second focus target. */
export function SwitchRow({ value, onValueChange, ...contentProps }: SwitchRowProps): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      feedback="row"
      disabled={contentProps.disabled}
      onPress={() => onValueChange(!value)}
    >
      <RowContent {...contentProps}>
        <View
          className={`h-7 w-12 justify-center rounded-full px-0.5 ${value ? 'items-end bg-accent-fill' : 'items-start bg-outline'}`}
        >
          <View className="h-6 w-6 rounded-full bg-white" />
        </View>
      </RowContent>
    </Touchable>
  );
}

interface OptionRowProps extends RowContentProps {
  selected: boolean;
  onPress: () => void;
}

export function OptionRow({ selected, onPress, ...contentProps }: OptionRowProps): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      feedback="row"
      disabled={contentProps.disabled}
      onPress={() => onPress()}
    >
      <RowContent {...contentProps}>
        <Icon
          name={selected ? 'checkmark-circle' : 'ellipse-outline'}
          size={24}
          color={selected ? 'accentGraphic' : 'outline'}
        />
      </RowContent>
    </Touchable>
  );
}
