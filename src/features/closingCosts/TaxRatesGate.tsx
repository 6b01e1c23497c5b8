import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RequestErrorView, useGetTaxRatesQuery, type TaxRates } from '@/api';
import { Page, Skeleton, SkeletonGroup } from '@/ui';

interface TaxRatesGateProps {
  title: string;
  /** Keeps the skeleton while the caller loads other data. */
  isLoading?: boolean;
  children: (taxRates: TaxRates) => ReactElement;
}

/** Renders `children` once the tax rates have been fetched on this phone. */
export function TaxRatesGate({ title, isLoading, children }: TaxRatesGateProps): ReactElement {
  const { t } = useTranslation('closingCosts');
  const { data: taxRates, error, isFetching, refetch } = useGetTaxRatesQuery();
  if (taxRates && !isLoading) return children(taxRates);
  return (
    <Page title={title} parentHref="/tools">
      {error && !taxRates ? (
        <RequestErrorView
          title={t('loadFailed')}
          error={error}
          onRetry={refetch}
          retrying={isFetching}
        />
      ) : (
        <SkeletonGroup className="gap-3">
          <Skeleton shape="card" className="h-28" />
          <Skeleton shape="card" className="h-72" />
        </SkeletonGroup>
      )}
    </Page>
  );
}
