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
  initialQuery?: string;
  /** Whether an unmatched text is offered as an address without coordinates. */
  allowFreeText?: boolean;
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
  initialQuery = '',
  allowFreeText = true,
}: AddressPickerProps): ReactElement {
  const { t } = useTranslation('addresses');
  const [query, setQuery] = useState(initialQuery);
  const [isChanging, setIsChanging] = useState(false);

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
        autoFocus={autoFocus || isChanging}
        allowFreeText={allowFreeText}
      />
    );
  }
  return (
    <FieldFrame label={t('label')} error={error}>
      <PickedAddressCard
        address={value}
        onChangePress={() => {
          updateQuery(value.precision === 'street' ? `${value.address} ` : value.address);
          setIsChanging(true);
          onChange(null);
        }}
      />
    </FieldFrame>
  );
}
