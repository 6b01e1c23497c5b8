import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBills } from '@/features/bills';
import { useEntries } from '@/features/entries';
import { useHomeActions, type Home } from '@/features/homes';
import { WithdrawalNotice } from '@/features/selling';
import { useDocuments } from '@/features/vault';
import { useFormatter } from '@/format';
import { DeleteButton, Row, RowGroup } from '@/ui';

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

  function closeHomeScreens(): void {
    onBeforeLeave();
    router.dismissTo('/');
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
