import type { Href } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RequestErrorView } from '@/api';
import { FileViewer } from '@/features/fileViewer';
import { useVaultStatus, VaultNotice, type useDocumentFile } from '@/features/vault';
import { useServices } from '@/platform';
import { IconButton, Page, Skeleton, SkeletonGroup, useShowToast } from '@/ui';

import { buildExportFileName } from './exportFileName';
import { useFileSummary, type FileDescription } from './useFileSummary';

interface DocumentViewerPageProps {
  document: FileDescription;
  content: ReturnType<typeof useDocumentFile>;
  parentHref: Href;
  /** Renders after the export button. */
  trailing?: ReactNode;
}

/** Shows an owned or received document, and exports it through the share sheet. */
export function DocumentViewerPage({
  document,
  content: { file, error, retry },
  parentHref,
  trailing,
}: DocumentViewerPageProps): ReactElement {
  const { t } = useTranslation('documents');
  const { fileSharer } = useServices();
  const showToast = useShowToast();
  const vaultStatus = useVaultStatus();
  const summary = useFileSummary(document);
  const [isExporting, setIsExporting] = useState(false);

  async function exportCopy(): Promise<void> {
    if (!file) return;
    setIsExporting(true);
    try {
      await fileSharer.shareFile(file, buildExportFileName(document));
    } catch {
      showToast({ message: t('document.exportFailed'), tone: 'danger' });
    }
    setIsExporting(false);
  }

  function renderContent(): ReactElement {
    if (file) return <FileViewer file={file} title={document.title} />;
    if (vaultStatus === 'locked' || vaultStatus === 'error') return <VaultNotice />;
    if (error)
      return <RequestErrorView title={t('document.openFailed')} error={error} onRetry={retry} />;
    return (
      <SkeletonGroup>
        <Skeleton className="h-[480px]" />
      </SkeletonGroup>
    );
  }

  return (
    <Page
      scroll={!file}
      padded={!file}
      title={document.title}
      subtitle={summary}
      parentHref={parentHref}
      trailing={
        <>
          <IconButton
            icon="share-outline"
            variant="card"
            label={t('document.export')}
            disabled={!file || isExporting}
            onPress={() => void exportCopy()}
          />
          {trailing}
        </>
      }
    >
      {renderContent()}
    </Page>
  );
}
