import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '@/api';
import { DOCUMENT_ICONS } from '@/features/documents';
import { getHomeHref, HomesErrorView, useHomes, type Home } from '@/features/homes';
import { useDocuments, useVaultStatus, VaultNotice, type VaultDocument } from '@/features/vault';
import { useFormatter } from '@/format';
import { EmptyView, RetryNotice, Row, RowGroup, Skeleton, SkeletonGroup } from '@/ui';

interface DocumentPickerProps {
  onSelect: (document: VaultDocument) => void;
}

function DocumentsSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Skeleton className="h-4 w-40" />
      <Skeleton className="h-[120px]" />
    </SkeletonGroup>
  );
}

function HomeDocuments({ home, onSelect }: DocumentPickerProps & { home: Home }): ReactElement {
  const { t } = useTranslation('documentSharing');
  const { formatDate, formatFileSize } = useFormatter();
  const getErrorMessage = useErrorMessage();
  const isVaultReady = useVaultStatus() === 'ready';
  const { records: documents, error, refetch } = useDocuments(home.id);

  if (!documents && error) {
    return (
      <RetryNotice
        tone="danger"
        title={home.address}
        message={getErrorMessage(error)}
        onRetry={refetch}
      />
    );
  }
  if (!documents) return <DocumentsSkeleton />;
  return (
    <RowGroup variant="inset" title={home.address}>
      {documents.map((document) => (
        <Row
          key={document.id}
          icon={DOCUMENT_ICONS[document.type]}
          label={document.title}
          detail={
            document.contentUrl
              ? `${formatFileSize(document.sizeBytes)} · ${formatDate(document.createdAt)}`
              : t('picker.notUploaded')
          }
          disabled={!isVaultReady || !document.contentUrl}
          onPress={() => onSelect(document)}
        />
      ))}
      {documents.length === 0 && (
        <Row
          icon="add"
          label={t('picker.addDocument')}
          detail={t('picker.noDocuments')}
          onPress={() => router.push(getHomeHref(home.id, 'documents'))}
        />
      )}
    </RowGroup>
  );
}

/** Lists the documents of each of the user's homes. */
export function DocumentPicker({ onSelect }: DocumentPickerProps): ReactElement {
  const { t } = useTranslation('documentSharing');
  const { records: homes, error, isFetching, refetch } = useHomes();

  if (!homes && error)
    return <HomesErrorView error={error} retrying={isFetching} onRetry={() => void refetch()} />;
  if (!homes) return <DocumentsSkeleton />;
  if (homes.length === 0) {
    return (
      <EmptyView scene="documents" title={t('noHomes.title')} message={t('noHomes.message')} />
    );
  }
  return (
    <>
      <VaultNotice />
      {homes.map((home) => (
        <HomeDocuments key={home.id} home={home} onSelect={onSelect} />
      ))}
    </>
  );
}
