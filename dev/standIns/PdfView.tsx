import { useCallback, type ReactElement } from 'react';

import type { PdfViewProps } from '@/platform';

import { createBlob } from './blob';

/** The browser's PDF viewer, which reports neither its page nor an error. */
export function BrowserPdfView({ file }: PdfViewProps): ReactElement {
  const loadFile = useCallback(
    (frame: HTMLIFrameElement) => {
      const url = URL.createObjectURL(createBlob(file));
      frame.src = `${url}#toolbar=0&view=FitH`;
      return () => URL.revokeObjectURL(url);
    },
    [file],
  );

  return <iframe ref={loadFile} title="PDF" style={{ flex: 1, border: 0 }} />;
}
