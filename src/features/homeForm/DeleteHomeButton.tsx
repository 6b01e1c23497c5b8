import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBills } from '@/features/bills';
import { useEntries } from '@/features/entries';
import { useHomeActions, type Home } from '@/features/homes';
import { useFormatter } from '@/format';
import { Button, ConfirmSheet, Row, RowGroup, useShowToast } from '@/ui';

/** Lists what is deleted with the home. The count of a list that was never fetched is missing. */
function ChildRecordCounts({ home }: { home: Home }): ReactElement | null {
  const { t } = useTranslation('homeForm');
  const { formatNumber } = useFormatter();
  const bills = useBills(home.id);
  const entries = useEntries(home.id);
  const counts = [
    { name: 'bills', count: bills.isComplete ? bills.records?.length : null },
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
  const { t } = useTranslation(['homeForm', 'common']);
  const { deleteHome } = useHomeActions();
  const showToast = useShowToast();
  const [isConfirming, setIsConfirming] = useState(false);

  async function confirmDeletion(): Promise<void> {
    setIsConfirming(false);
    // Navigation comes first, or the home's open screens would render their not-found state.
    onBeforeLeave();
    router.dismissTo('/');
    try {
      await deleteHome(home.id);
      showToast({ message: t('delete.done') });
    } catch {
      showToast({ message: t('delete.failed'), tone: 'danger' });
    }
  }

  return (
    <>
      <Button
        variant="dangerText"
        icon="trash-outline"
        label={t('delete.action')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        destructive
        visible={isConfirming}
        icon="trash-outline"
        title={t('delete.title')}
        message={t('delete.message', { address: home.address })}
        confirmLabel={t('common:delete')}
        onConfirm={confirmDeletion}
        onCancel={() => setIsConfirming(false)}
      >
        <ChildRecordCounts home={home} />
      </ConfirmSheet>
    </>
  );
}
