import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage, useGetWalletQuery } from '@/api';
import type { PaidActionKind } from '@/features/coins';
import { RetryNotice, Row, RowGroup, Skeleton, SkeletonGroup } from '@/ui';

/** The cost and the balance. Mounting it fetches both again. */
export function CostSummary({ kind }: { kind: PaidActionKind }): ReactElement {
  const { t } = useTranslation(['jobs', 'coins']);
  const getErrorMessage = useErrorMessage();
  const { data: wallet, error, isError, refetch } = useGetWalletQuery();

  if (wallet) {
    return (
      <RowGroup variant="inset">
        <Row label={t('sheet.cost')} value={t('coins:coinCount', { count: wallet.costs[kind] })} />
        <Row label={t('coins:balance')} value={t('coins:coinCount', { count: wallet.balance })} />
        {wallet.reserved > 0 && (
          <Row
            label={t('sheet.reserved')}
            value={t('coins:coinCount', { count: wallet.reserved })}
          />
        )}
      </RowGroup>
    );
  }
  if (isError) {
    return <RetryNotice tone="danger" message={getErrorMessage(error)} onRetry={refetch} />;
  }
  return (
    <SkeletonGroup>
      <Skeleton shape="card" className="h-24" />
    </SkeletonGroup>
  );
}
