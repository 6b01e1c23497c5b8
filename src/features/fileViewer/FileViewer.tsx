import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { FileContent } from '@/platform';
import { ErrorView } from '@/ui';

import { ImageViewer } from './ImageViewer';
import { PdfViewer } from './PdfViewer';

interface FileViewerProps {
  /** A PDF or an image. */
  file: FileContent;
  /** The accessible name. */
  title: string;
}

/** Fills its parent. It renders inside the app, so the app lock conceals it. */
export function FileViewer({ file, title }: FileViewerProps): ReactElement {
  const { t } = useTranslation('documents');
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed) {
    return (
      <ErrorView
        icon="document-outline"
        title={t('viewer.failedTitle')}
        message={t('viewer.failedMessage')}
        onRetry={() => setHasFailed(false)}
      />
    );
  }
  const Viewer = file.mimeType === 'application/pdf' ? PdfViewer : ImageViewer;
  return <Viewer file={file} title={title} onError={() => setHasFailed(true)} />;
}
