import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getToday, useFormatter } from '@/format';
import { useLanguage } from '@/i18n';
import { useServices } from '@/platform';
import { useTheme } from '@/theme';

import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { useIsConcealed } from '../Concealable';
import { FieldFrame } from '../FieldFrame';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import type { FieldProps } from './fieldProps';
import { memoizeField } from './memoizeField';

interface DateFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  /** The first date that the calendar offers. It is ignored if it is after `max`. */
  min?: string;
  /** The last date that the calendar offers. */
  max?: string;
  clearable?: boolean;
}

function clampDate(date: string, min: string | undefined, max: string | undefined): string {
  if (min && date < min) return min;
  return max && date > max ? max : date;
}

/** The form value is `YYYY-MM-DD` or null; `requiredDate` and `optionalDate` validate it. */
export const DateField = memoizeField(function DateField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  min,
  max,
  clearable = false,
}: DateFieldProps<Values, Output>): ReactElement {
  const { t } = useTranslation(['forms', 'common']);
  const { DatePicker } = useServices();
  const { colors, scheme } = useTheme();
  const { formatDate } = useFormatter();
  const isConcealed = useIsConcealed();
  const locale = useLanguage();
  const { field, fieldState } = useController({ control, name });
  const value: string | null = field.value || null;
  const error = fieldState.error?.message;
  const valueText = value ? formatDate(value) : t('chooseDate');
  const effectiveMin = min && max && min > max ? undefined : min;

  function changeValue(date: string | null): void {
    field.onChange(date);
    field.onBlur();
  }

  function renderValue(onPress?: () => void): ReactElement {
    const content = (
      <View className="min-h-[50px] flex-row items-center gap-1.5 py-3 pl-3 pr-0.5">
        <Icon name="calendar-outline" size={18} color="muted" />
        <Text color={value ? 'foreground' : 'muted'} className="flex-1">
          {valueText}
        </Text>
      </View>
    );
    if (!onPress) return content;
    return (
      <Touchable
        feedback="row"
        aria-label={label}
        aria-valuetext={valueText}
        accessibilityHint={error ?? hint}
        onPress={onPress}
      >
        {content}
      </Touchable>
    );
  }

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <View
        className="flex-row items-center rounded-control border bg-card"
        style={{ borderColor: error ? colors.danger : colors.outline }}
      >
        <View className="flex-1">
          <DatePicker
            label={label}
            value={value}
            initialDate={clampDate(value ?? getToday(), effectiveMin, max)}
            min={effectiveMin}
            max={max}
            appearance={{ locale, themeVariant: scheme, accentColor: colors.accentGraphic }}
            isConcealed={isConcealed}
            onChange={changeValue}
            renderValue={renderValue}
            renderSheet={({ isVisible, calendar, onConfirm, onClose }) => (
              <BottomSheet
                visible={isVisible}
                title={label}
                onClose={onClose}
                footer={<Button label={t('common:done')} onPress={onConfirm} />}
              >
                {calendar}
              </BottomSheet>
            )}
          />
        </View>
        {clearable && value !== null && (
          <IconButton icon="close" label={t('clearDate')} onPress={() => changeValue(null)} />
        )}
      </View>
    </FieldFrame>
  );
});
