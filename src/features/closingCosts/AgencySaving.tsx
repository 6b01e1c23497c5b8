import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AgencyFees } from '@/api';
import { formatRate } from '@/features/mortgage';
import { useFormatter } from '@/format';
import { Notice } from '@/ui';

import { estimateAgencyFee } from './purchaseCosts';

interface AgencySavingProps {
  price: number;
  agency: AgencyFees;
}

export function AgencySaving({ price, agency }: AgencySavingProps): ReactElement {
  const { t } = useTranslation('closingCosts');
  const formatter = useFormatter();
  return (
    <Notice
      tone="success"
      title={t('agency.title', { amount: formatter.formatEuros(estimateAgencyFee(price, agency)) })}
      message={t('agency.message', { rate: formatRate(agency.commissionPct, formatter) })}
    />
  );
}
