import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { api } from '@/api';
import { useIsOnline } from '@/offline';
import { useServices } from '@/platform';
import { Notice, RetryNotice, RowGroup, Skeleton, SkeletonGroup } from '@/ui';

import { useListCoinOffersQuery } from './offers';
import { PackRow } from './PackRow';
import { useBuyPack, type TopUpOutcome } from './useBuyPack';

interface UncreditedAttempt {
  productId: string;
  outcome: Exclude<TopUpOutcome, 'credited' | 'cancelled'>;
}

interface CoinPacksProps {
  title?: string;
  variant: 'card' | 'inset';
  onCredited?: () => void;
}

export function CoinPacks({ title, variant, onCredited }: CoinPacksProps): ReactElement {
  const { t } = useTranslation(['coins', 'common']);
  const { storeBilling } = useServices();
  const isOnline = useIsOnline();
  const { data: wallet } = api.endpoints.getWallet.useQueryState();
  const { data: offers = [], isFetching, refetch } = useListCoinOffersQuery();
  const { activeProductId, buyPack } = useBuyPack();
  const [attempt, setAttempt] = useState<UncreditedAttempt | null>(null);

  const balance = wallet?.balance ?? 0;
  const [previousBalance, setPreviousBalance] = useState(balance);
  if (balance !== previousBalance) {
    setPreviousBalance(balance);
    // `useResumePurchases` credits a pending or delayed purchase, which makes its notice stale.
    if (balance > previousBalance) setAttempt(null);
  }

  async function handleBuy(productId: string): Promise<void> {
    setAttempt(null);
    const outcome = await buyPack(productId);
    if (outcome === 'credited') onCredited?.();
    else if (outcome !== 'cancelled') setAttempt({ productId, outcome });
  }

  function renderNotice(): ReactElement | null {
    if (attempt) {
      const { outcome, productId } = attempt;
      const retryAction = { label: t('common:retry'), onPress: () => handleBuy(productId) };
      return (
        <Notice
          tone={outcome === 'failed' || outcome === 'rejected' ? 'danger' : 'warning'}
          message={t(`topUp.outcome.${outcome}`)}
          action={outcome === 'delayed' && isOnline ? retryAction : undefined}
        />
      );
    }
    if (!isOnline)
      return <Notice tone="warning" icon="cloud-offline" message={t('topUp.offline')} />;
    if (offers.length > 0 || isFetching) return null;
    return <RetryNotice message={t('topUp.unavailable')} onRetry={refetch} />;
  }

  return (
    <>
      {offers.length > 0 && (
        <RowGroup
          title={title}
          variant={variant}
          footnote={t(`topUp.footnote.${storeBilling.store}`)}
        >
          {offers.map((offer, index) => (
            <PackRow
              key={offer.productId}
              offer={offer}
              index={index}
              appraisalCost={wallet?.costs.appraisal}
              loading={activeProductId === offer.productId}
              disabled={
                !isOnline || (activeProductId !== null && activeProductId !== offer.productId)
              }
              onBuy={() => handleBuy(offer.productId)}
            />
          ))}
        </RowGroup>
      )}
      {offers.length === 0 && isFetching && (
        <SkeletonGroup>
          <Skeleton shape="card" className="h-52" />
        </SkeletonGroup>
      )}
      {renderNotice()}
    </>
  );
}
