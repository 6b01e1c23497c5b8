import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AddressResponse } from '@/api';
import { IconDisc, RowGroup, Text, Touchable } from '@/ui';

import { ZoneLine } from './ZoneLine';

interface AddressSuggestionsProps {
  suggestions: AddressResponse[];
  onPick: (address: AddressResponse) => void;
}

export function AddressSuggestions({ suggestions, onPick }: AddressSuggestionsProps): ReactElement {
  const { t } = useTranslation('addresses');
  return (
    <RowGroup variant="plain" footnote={t('sources')}>
      {suggestions.map((suggestion) => (
        <Touchable
          key={`${suggestion.address} ${suggestion.lat} ${suggestion.lng}`}
          feedback="row"
          onPress={() => onPick(suggestion)}
          className="flex-row items-center gap-3 px-4 py-2.5"
        >
          {suggestion.precision === 'exact' ? (
            <IconDisc icon="location" size={36} />
          ) : (
            <IconDisc icon="location-outline" size={36} tone="neutral" />
          )}
          <View className="flex-1">
            <Text variant="callout" weight="semibold">
              {suggestion.address}
            </Text>
            <ZoneLine address={suggestion} />
            {suggestion.precision === 'nearest_number' && (
              <Text variant="footnote" color="muted">
                {t('approximatePosition')}
              </Text>
            )}
          </View>
        </Touchable>
      ))}
    </RowGroup>
  );
}
