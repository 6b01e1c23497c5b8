import type { ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { sendApiRequest, useErrorMessage, type ApiServices } from '@/api';
import { useServices, type FileContent } from '@/platform';
import { useShowToast } from '@/ui';

interface PdfSharing {
  /** Downloads `url` in the app's language and opens the share sheet. A failure shows a toast. */
  sharePdf: (url: string, fileName: string) => Promise<void>;
  isSharing: boolean;
}

export function useSharePdf(): PdfSharing {
  const { i18n } = useTranslation();
  const dispatch = useDispatch<ThunkDispatch<unknown, ApiServices, UnknownAction>>();
  const { fileSharer } = useServices();
  const getErrorMessage = useErrorMessage();
  const showToast = useShowToast();
  const [isSharing, setIsSharing] = useState(false);

  function showError(error: unknown): void {
    showToast({ message: getErrorMessage(error), tone: 'danger' });
  }

  async function sharePdf(url: string, fileName: string): Promise<void> {
    setIsSharing(true);
    const { data, error } = await dispatch(
      sendApiRequest({ url, params: { language: i18n.language }, responseType: 'file' }),
    );
    if (error) showError(error);
    else await fileSharer.shareFile(data as FileContent, fileName).catch(showError);
    setIsSharing(false);
  }

  return { sharePdf, isSharing };
}
