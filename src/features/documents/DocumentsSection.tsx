import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Home } from '@/features/homes';
import { useDocuments, useVaultStatus, VaultNotice } from '@/features/vault';
import { SyncNotice, useIsOnline } from '@/offline';
import { Card, EmptyView, Notice, RetryNotice, RowGroup } from '@/ui';

import { DocumentRow } from './DocumentRow';
import { DocumentsFallback } from './DocumentsFallback';
import { sortByType } from './documentTypes';
import { getDocumentHref, getNewDocumentHref } from './hrefs';
import { SaleChecklist } from './SaleChecklist';
import { useOpenVaultRoute } from './useOpenVaultRoute';

export function DocumentsSection({ home }: { home: Home }): ReactElement {
  const { t } = useTranslation('documents');
  const isOnline = useIsOnline();
  const isLocked = useVaultStatus() === 'locked';
  const openVaultRoute = useOpenVaultRoute();
  const query = useDocuments(home.id);
  const { records: documents, error, isComplete, refetch } = query;

  if (!documents) return <DocumentsFallback query={query} />;
  return (
    <>
      <SyncNotice />
      <VaultNotice />
      {error && (isOnline || !isComplete) && (
        <RetryNotice message={t('list.refreshFailed')} onRetry={refetch} />
      )}
      <SaleChecklist
        documents={documents}
        onAdd={(type) => openVaultRoute(getNewDocumentHref(home.id, { type }))}
      />
      {documents.length === 0 ? (
        <Card>
          <EmptyView
            scene="documents"
            title={t('list.emptyTitle')}
            message={t('list.emptyMessage')}
          />
        </Card>
      ) : (
        <RowGroup>
          {sortByType(documents).map((document) => (
            <DocumentRow
              key={document.id}
              document={document}
              isLocked={isLocked}
              onPress={() => openVaultRoute(getDocumentHref(home.id, document.id))}
            />
          ))}
        </RowGroup>
      )}
      <Notice icon="lock-closed" message={t('list.encrypted')} />
    </>
  );
}
