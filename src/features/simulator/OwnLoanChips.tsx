import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useOwnedHomes, type Home } from '@/features/homes';
import type { LoanTerms } from '@/features/mortgage';
import { getToday } from '@/format';
import { Chip, FieldFrame } from '@/ui';

import { getRemainingLoan } from './refinancing';

interface OwnLoanChipsProps {
  selectedHomeId: string | undefined;
  onSelect: (home: Home, loan: LoanTerms) => void;
}

/** Offers each of the user's homes whose mortgage is not repaid. */
export function OwnLoanChips({ selectedHomeId, onSelect }: OwnLoanChipsProps): ReactElement | null {
  const { t } = useTranslation('simulator');
  const { records: homes } = useOwnedHomes();
  const today = getToday();
  const options = useMemo(
    () =>
      (homes ?? []).flatMap((home) => {
        const loan = getRemainingLoan(home.mortgage, today);
        return loan ? [{ home, loan }] : [];
      }),
    [homes, today],
  );

  if (options.length === 0) return null;
  return (
    <FieldFrame label={t('refinancing.ownLoans')}>
      <View
        role="radiogroup"
        aria-label={t('refinancing.ownLoans')}
        className="flex-row flex-wrap gap-2"
      >
        {options.map(({ home, loan }) => (
          <Chip
            key={home.id}
            role="radio"
            className="max-w-full"
            label={home.address}
            selected={home.id === selectedHomeId}
            onPress={() => onSelect(home, loan)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}
