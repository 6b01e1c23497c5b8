import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { api, QueryFallback, useGetWalletQuery } from '@/api';
import { Page, Row, RowGroup, RowGroupSkeleton, Skeleton, SkeletonGroup } from '@/ui';

import { BalancePanel } from './BalancePanel';
import { CoinHistory } from './CoinHistory';
import { CoinPacks } from './CoinPacks';
import { PAID_ACTION_ICONS } from './paidActions';

const LISTED_KINDS = ['appraisal', 'bill', 'renovation', 'listing'] as const;

export function WalletScreen(): ReactElement {
  const { t } = useTranslation('coins');
  const dispatch = useDispatch();
  const { data: wallet, ...query } = useGetWalletQuery();

  async function refreshWallet(): Promise<void> {
    dispatch(api.util.invalidateTags(['coins']));
    await query.refetch();
  }

  function renderContent(): ReactElement {
    if (wallet) {
      return (
        <>
          <BalancePanel balance={wallet.balance} reservedCount={wallet.reserved} />
          <CoinPacks title={t('topUp.title')} variant="card" />
          <RowGroup title={t('costs.title')} footnote={t('costs.footnote')}>
            {LISTED_KINDS.map((kind) => (
              <Row
                key={kind}
                icon={PAID_ACTION_ICONS[kind]}
                label={t(`reason.${kind}`)}
                detail={t(`actionDetail.${kind}`)}
                value={t('coinCount', { count: wallet.costs[kind] })}
              />
            ))}
          </RowGroup>
          <CoinHistory />
        </>
      );
    }
    return (
      <QueryFallback query={query} errorTitle={t('loadFailed')}>
        <SkeletonGroup className="gap-3">
          <Skeleton shape="card" className="h-28" />
          <RowGroupSkeleton hasTitle rowCount={3} />
          <RowGroupSkeleton hasTitle rowCount={4} />
        </SkeletonGroup>
      </QueryFallback>
    );
  }

  return (
    <Page title={t('title')} parentHref="/profile" onRefresh={refreshWallet}>
      {renderContent()}
    </Page>
  );
}
