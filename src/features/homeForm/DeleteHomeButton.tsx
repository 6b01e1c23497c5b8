import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBills } from '@/features/bills';
import { useEntries } from '@/features/entries';
import { useHomeActions, type Home } from '@/features/homes';
import { getSaleTimelineHref } from '@/features/offers';
import { useHomeListing, WithdrawalNotice } from '@/features/selling';
import { useDocuments } from '@/features/vault';
import { useFormatter } from '@/format';
import { DeleteButton, Notice, Row, RowGroup } from '@/ui';

/** Lists what is deleted with the home. The count of a list that was never fetched is missing. */
function ChildRecordCounts({ home }: { home: Home }): ReactElement | null {
  const { t } = useTranslation('homeForm');
  const { formatNumber } = useFormatter();
  const bills = useBills(home.id);
  const entries = useEntries(home.id);
  const documents = useDocuments(home.id);
  const counts = [
    { name: 'bills', count: bills.isComplete ? bills.records?.length : null },
    { name: 'documents', count: documents.isComplete ? documents.records?.length : null },
    { name: 'entries', count: entries.isComplete ? entries.records?.length : null },
    { name: 'mortgage', count: home.mortgage ? 1 : 0 },
  ] as const;
  const rows = counts.filter(({ count }) => count !== 0);
  if (rows.length === 0) return null;

  return (
    <RowGroup variant="inset" title={t('delete.countsTitle')}>
      {rows.map(({ name, count }) => (
        <Row key={name} label={t(`delete.counts.${name}`)} value={formatNumber(count)} />
      ))}
    </RowGroup>
  );
}

interface DeleteHomeButtonProps {
  home: Home;
  onBeforeLeave: () => void;
}

export function DeleteHomeButton({ home, onBeforeLeave }: DeleteHomeButtonProps): ReactElement {
  const { t } = useTranslation('homeForm');
  const { deleteHome } = useHomeActions();
  const { listing } = useHomeListing(home.id);

  function closeHomeScreens(): void {
    onBeforeLeave();
    router.dismissTo('/');
  }

  // The server would refuse the queued deletion, after the home had left the screen.
  if (listing?.status === 'under_offer') {
    const href = listing.saleThreadId ? getSaleTimelineHref(listing.saleThreadId) : '/chats';
    return (
      <Notice
        icon="lock-closed-outline"
        title={t('underOffer.title')}
        message={t('underOffer.message')}
        action={{ label: t('underOffer.action'), onPress: () => router.push(href) }}
      />
    );
  }
  return (
    <DeleteButton
      texts={t('delete', { returnObjects: true, address: home.address })}
      onBeforeDelete={closeHomeScreens}
      onDelete={() => deleteHome(home.id)}
    >
      <WithdrawalNotice homeId={home.id} />
      <ChildRecordCounts home={home} />
    </DeleteButton>
  );
}
