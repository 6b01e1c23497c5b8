import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { useTheme } from '@/theme';

import { Icon } from './Icon';
import { ThemedTextInput, type ThemedTextInputProps } from './ThemedTextInput';
import { Touchable } from './Touchable';

interface SearchFieldProps extends ThemedTextInputProps {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the accessible name, unless `aria-label` is set. */
  placeholder: string;
  loading?: boolean;
  invalid?: boolean;
}

export function SearchField({
  loading = false,
  invalid = false,
  className = '',
  ...inputProps
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View
      className={`flex-row items-center gap-2 rounded-full border bg-card pl-3.5 pr-1 ${invalid ? 'border-danger' : 'border-outline'} ${className}`}
    >
      {loading ? (
        <ActivityIndicator aria-label={t('loading')} color={colors.accentGraphic} />
      ) : (
        <Icon name="search" size={20} color="muted" />
      )}
      <ThemedTextInput
        role="searchbox"
        aria-label={inputProps.placeholder}
        autoCorrect={false}
        enterKeyHint="search"
        className="min-h-12 py-2"
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <Touchable
          aria-label={t('clear')}
          onPress={() => inputProps.onChangeText('')}
          className="h-11 w-11 items-center justify-center"
        >
          <Icon name="close-circle" size={20} color="muted" />
        </Touchable>
      )}
    </View>
  );
}
