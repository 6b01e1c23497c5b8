import { Directory, File, Paths } from 'expo-file-system';
import { useEffect, useEffectEvent, useState, type ComponentType, type ReactElement } from 'react';
import PdfRendererView from 'react-native-pdf-renderer';
import { v4 as createUuid } from 'uuid';

import type { FileContent } from './uploadEncoder';

export interface PdfViewProps {
  file: FileContent;
  backgroundColor: string;
  /** `pageIndex` starts at 0. */
  onPageChange: (pageIndex: number, pageCount: number) => void;
  onError: () => void;
}

/**
 * PDFKit and Android's PdfRenderer read a file on disk. The view deletes its copy on unmount, and
 * this factory deletes any copy left by a terminated process.
 */
export function createDevicePdfView(): ComponentType<PdfViewProps> {
  const copyDirectory = new Directory(Paths.cache, 'open-pdfs');
  if (copyDirectory.exists) copyDirectory.delete();

  return function DevicePdfView({
    file: { base64 },
    backgroundColor,
    onPageChange,
    onError,
  }: PdfViewProps): ReactElement | null {
    const [copyUri, setCopyUri] = useState<string | null>(null);
    const reportError = useEffectEvent(onError);

    useEffect(() => {
      const copy = new File(copyDirectory, `${createUuid()}.pdf`);
      try {
        copyDirectory.create({ idempotent: true });
        copy.write(base64, { encoding: 'base64' });
        setCopyUri(copy.uri);
      } catch {
        reportError();
      }
      return () => {
        if (copy.exists) copy.delete();
      };
    }, [base64]);

    if (!copyUri) return null;
    return (
      <PdfRendererView
        source={copyUri}
        distanceBetweenPages={12}
        style={{ backgroundColor }}
        onPageChange={onPageChange}
        onError={onError}
      />
    );
  };
}
