import compact from 'lodash/compact';
import { useTranslation } from 'react-i18next';

import type { VaultDocument } from '@/features/vault';
import { useFormatter } from '@/format';

export interface FileDescription extends Pick<VaultDocument, 'title' | 'mimeType' | 'sizeBytes'> {
  pageCount?: number | null;
}

/** For example, `PDF · 14 pages · 2.1 MB`. */
export function useFileSummary({ mimeType, pageCount, sizeBytes }: FileDescription): string {
  const { t } = useTranslation('documents');
  const { formatFileSize } = useFormatter();
  return compact([
    t(mimeType === 'application/pdf' ? 'file.pdf' : 'file.photo'),
    pageCount ? t('file.pages', { count: pageCount }) : null,
    formatFileSize(sizeBytes),
  ]).join(' · ');
}
