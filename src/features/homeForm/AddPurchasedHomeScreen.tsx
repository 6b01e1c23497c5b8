import { Redirect } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryFallback, useGetNegotiationQuery, type SaleResponse } from '@/api';
import { findStandingSale } from '@/features/offers';
import { Page, Skeleton, SkeletonGroup } from '@/ui';

import { AddHomeScreen } from './AddHomeScreen';

function PurchaseForm({ sale }: { sale: SaleResponse | undefined }): ReactElement {
  // Saving the form sets `isBuyerHomeAdded`, which must not trigger the redirect.
  const [purchase] = useState(sale?.isBuyerHomeAdded ? null : sale?.buyerHome);
  return purchase ? <AddHomeScreen purchase={purchase} /> : <Redirect href="/" />;
}

/** The add-home form, prefilled from the completed sale of `threadId`. */
export function AddPurchasedHomeScreen({ threadId }: { threadId: string }): ReactElement {
  const { t } = useTranslation('homeForm');
  const { data, ...query } = useGetNegotiationQuery({ threadId });
  if (data) return <PurchaseForm sale={findStandingSale(data)} />;
  return (
    <Page title={t('add.title')} parentHref="/">
      <QueryFallback query={query} errorTitle={t('purchase.loadFailed')}>
        <SkeletonGroup className="gap-3">
          <Skeleton shape="card" className="h-48" />
          <Skeleton shape="card" className="h-72" />
        </SkeletonGroup>
      </QueryFallback>
    </Page>
  );
}
