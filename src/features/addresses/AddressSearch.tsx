import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FieldFrame, SearchField } from '@/ui';

import { AddressSuggestions } from './AddressSuggestions';
import { CurrentLocationButton } from './CurrentLocationButton';
import { FreeTextOffer } from './FreeTextOffer';
import { MAX_ADDRESS_LENGTH, type PickedAddress } from './pickedAddress';
import { useAddressSearch } from './useAddressSearch';

interface AddressSearchProps {
  query: string;
  onQueryChange: (query: string) => void;
  onPick: (address: PickedAddress) => void;
  error?: string;
  autoFocus: boolean;
}

export function AddressSearch({
  query,
  onQueryChange,
  onPick,
  error,
  autoFocus,
}: AddressSearchProps): ReactElement {
  const { t } = useTranslation('addresses');
  const { result, isLoading } = useAddressSearch(query);

  function renderResult(): ReactElement {
    if (result.status === 'idle') return <CurrentLocationButton onFound={onPick} />;
    if (result.status === 'found') {
      return <AddressSuggestions suggestions={result.suggestions} onPick={onPick} />;
    }
    const address = query.trim().replace(/\s+/g, ' ');
    return (
      <FreeTextOffer
        search={result}
        text={address}
        onAccept={() => onPick({ address, lat: null, lng: null })}
      />
    );
  }

  return (
    <View className="gap-2 pb-3">
      <FieldFrame label={t('label')} hint={t('hint')} error={error}>
        <SearchField
          aria-label={t('label')}
          placeholder={t('placeholder')}
          value={query}
          onChangeText={onQueryChange}
          loading={isLoading}
          invalid={Boolean(error)}
          autoFocus={autoFocus}
          autoCapitalize="words"
          autoComplete="street-address"
          maxLength={MAX_ADDRESS_LENGTH}
        />
      </FieldFrame>
      {renderResult()}
    </View>
  );
}
