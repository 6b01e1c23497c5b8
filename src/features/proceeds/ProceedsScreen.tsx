import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PrefillGate } from '@/features/calculators';
import { TaxRatesGate } from '@/features/closingCosts';
import { useHomes } from '@/features/homes';
import { useOwnListings } from '@/features/selling';

import { completePrefill } from './completePrefill';
import { ProceedsForm } from './ProceedsForm';

export function ProceedsScreen(): ReactElement {
  const { t } = useTranslation('proceeds');
  const homes = useHomes();
  const { listings, error } = useOwnListings();
  const isLoading = (!listings && !error) || (!homes.records && !homes.error);

  return (
    <TaxRatesGate title={t('title')} isLoading={isLoading}>
      {(taxRates) => (
        <PrefillGate title={t('title')}>
          {(prefill) => (
            <ProceedsForm
              prefill={completePrefill(prefill, homes.records ?? [], listings ?? [])}
              taxRates={taxRates}
            />
          )}
        </PrefillGate>
      )}
    </TaxRatesGate>
  );
}
