import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { pagedApi, type CoinTransactionPage } from '@/api';
import { useFormatter } from '@/format';
import { useIsOnline } from '@/offline';
import {
  Button,
  Notice,
  RetryNotice,
  Row,
  RowGroup,
  RowGroupSkeleton,
  SkeletonGroup,
  type IconName,
} from '@/ui';

import { PAID_ACTION_ICONS } from './paidActions';

type CoinTransaction = CoinTransactionPage['items'][number];

const REASON_ICONS: Record<CoinTransaction['reason'], IconName> = {
  ...PAID_ACTION_ICONS,
  welcome: 'gift',
  grant: 'gift',
  purchase: 'add',
};

function TransactionRow({ transaction }: { transaction: CoinTransaction }): ReactElement {
  const { t } = useTranslation('coins');
  const { formatInstant } = useFormatter();
  const { reason, delta, createdAt } = transaction;
  return (
    <Row
      icon={REASON_ICONS[reason]}
      tone={delta > 0 ? 'success' : 'neutral'}
      label={t(`reason.${reason}`)}
      detail={formatInstant(createdAt)}
      value={`${delta > 0 ? '+' : '−'}${t('coinCount', { count: Math.abs(delta) })}`}
    />
  );
}

export function CoinHistory(): ReactElement {
  const { t } = useTranslation('coins');
  const isOnline = useIsOnline();
  const { data, isError, hasNextPage, isFetchingNextPage, fetchNextPage, refetch } =
    pagedApi.useGetCoinHistoryInfiniteQuery();
  const transactions = data?.pages.flatMap((page) => page.items);

  if (!transactions && !isError) {
    return (
      <SkeletonGroup>
        <RowGroupSkeleton hasTitle rowCount={2} />
      </SkeletonGroup>
    );
  }
  return (
    <>
      {transactions && (
        <RowGroup title={t('history.title')}>
          {transactions.length === 0 && <Row label={t('history.empty')} />}
          {transactions.map((transaction) => (
            <TransactionRow key={transaction.id} transaction={transaction} />
          ))}
        </RowGroup>
      )}
      {!transactions && !isOnline && <Notice message={t('history.offline')} />}
      {isError && isOnline && <RetryNotice message={t('history.loadFailed')} onRetry={refetch} />}
      {hasNextPage && (
        <Button
          variant="text"
          size="medium"
          label={t('history.showEarlier')}
          loading={isFetchingNextPage}
          disabled={!isOnline}
          onPress={fetchNextPage}
        />
      )}
    </>
  );
}
