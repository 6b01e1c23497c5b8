import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { Button, FieldFrame, FullScreenModal, SearchField } from '@/ui';

import { AddressSuggestions } from './AddressSuggestions';
import { CurrentLocationButton } from './CurrentLocationButton';
import { FreeTextOffer } from './FreeTextOffer';
import { MAX_ADDRESS_LENGTH, type PickedAddress } from './pickedAddress';
import { PinPicker } from './PinPicker';
import { useAddressSearch } from './useAddressSearch';

interface AddressSearchProps {
  query: string;
  onQueryChange: (query: string) => void;
  onPick: (address: PickedAddress) => void;
  error?: string;
  autoFocus: boolean;
  allowFreeText: boolean;
}

export function AddressSearch({
  query,
  onQueryChange,
  onPick,
  error,
  autoFocus,
  allowFreeText,
}: AddressSearchProps): ReactElement {
  const { t } = useTranslation('addresses');
  const { result, isLoading } = useAddressSearch(query);
  const [isPlacingPin, setIsPlacingPin] = useState(false);
  const [unmatchedText, setUnmatchedText] = useState<string>();
  const address = query.trim().replace(/\s+/g, ' ');
  const closePinPicker = (): void => setIsPlacingPin(false);

  function openPinPicker(text?: string): void {
    Keyboard.dismiss();
    setUnmatchedText(text);
    setIsPlacingPin(true);
  }

  function renderResult(): ReactElement {
    if (result.status === 'idle') {
      return (
        <>
          <CurrentLocationButton onFound={onPick} />
          <Button
            variant="secondary"
            icon="map-outline"
            label={t('pin.action')}
            onPress={() => openPinPicker()}
          />
        </>
      );
    }
    if (result.status === 'found') {
      return <AddressSuggestions suggestions={result.suggestions} onPick={onPick} />;
    }
    return (
      <FreeTextOffer
        search={result}
        text={address}
        onAccept={allowFreeText ? () => onPick({ address, lat: null, lng: null }) : undefined}
        onPlacePin={() => openPinPicker(address)}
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
      {isPlacingPin && (
        <FullScreenModal label={t('pin.action')} onClose={closePinPicker}>
          <PinPicker unmatchedText={unmatchedText} onPick={onPick} onClose={closePinPicker} />
        </FullScreenModal>
      )}
    </View>
  );
}
