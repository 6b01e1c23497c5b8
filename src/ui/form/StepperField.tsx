import clamp from 'lodash/clamp';
import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';

import { MISSING_VALUE } from '@/format';

import { FieldFrame } from '../FieldFrame';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import type { FieldProps } from './fieldProps';
import { memoizeField } from './memoizeField';

interface StepperFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  min: number;
  max: number;
  formatValue?: (value: number) => string;
}

/**
 * The form value is an integer, or null for unknown. From null, an increment starts at the allowed
 * value nearest to zero; a decrement from `min` returns to null.
 */
export const StepperField = memoizeField(function StepperField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  min,
  max,
  formatValue = String,
}: StepperFieldProps<Values, Output>): ReactElement {
  const { t } = useTranslation('forms');
  const { field, fieldState } = useController({ control, name });
  const value: number | null = field.value;

  function changeValue(nextValue: number | null): void {
    field.onChange(nextValue);
    AccessibilityInfo.announceForAccessibility(
      nextValue === null ? t('unknown') : formatValue(nextValue),
    );
  }

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <View className="flex-row items-center rounded-control border border-outline bg-card p-0.5">
        <IconButton
          icon="remove"
          variant="tinted"
          label={t('decrease', { label })}
          disabled={value === null}
          onPress={() => changeValue(value === null || value <= min ? null : value - 1)}
        />
        <Text
          weight="semibold"
          color={value === null ? 'muted' : 'foreground'}
          className="flex-1 text-center"
        >
          {value === null ? MISSING_VALUE : formatValue(value)}
        </Text>
        <IconButton
          icon="add"
          variant="tinted"
          label={t('increase', { label })}
          disabled={value !== null && value >= max}
          onPress={() => changeValue(value === null ? clamp(0, min, max) : value + 1)}
        />
      </View>
    </FieldFrame>
  );
});
