import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldFrame } from '@/ui';

import { AddressSearch } from './AddressSearch';
import type { PickedAddress } from './pickedAddress';
import { PickedAddressCard } from './PickedAddressCard';

interface AddressPickerProps {
  value: PickedAddress | null;
  onChange: (address: PickedAddress | null) => void;
  /** Reports the search text, which is not part of `value`. */
  onQueryChange?: (query: string) => void;
  error?: string;
  autoFocus?: boolean;
}

/**
 * A search field with suggestions, or `value` in a panel, for use inside a `Card`. The enclosing
 * scroll view needs `keyboardShouldPersistTaps="handled"`.
 */
export function AddressPicker({
  value,
  onChange,
  onQueryChange,
  error,
  autoFocus = false,
}: AddressPickerProps): ReactElement {
  const { t } = useTranslation('addresses');
  const [query, setQuery] = useState('');

  function updateQuery(text: string): void {
    setQuery(text);
    onQueryChange?.(text);
  }

  if (!value) {
    return (
      <AddressSearch
        query={query}
        onQueryChange={updateQuery}
        onPick={onChange}
        error={error}
        // The field mounts with text only after the card's change button.
        autoFocus={autoFocus || query !== ''}
      />
    );
  }
  return (
    <FieldFrame label={t('label')} error={error}>
      <PickedAddressCard
        address={value}
        onChangePress={() => {
          updateQuery(value.precision === 'street' ? `${value.address} ` : value.address);
          onChange(null);
        }}
      />
    </FieldFrame>
  );
}
