import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/format';
import { Notice } from '@/ui';

interface EstimateNoteProps {
  /** What the result assumes or leaves out. */
  message: string;
  sources?: readonly string[];
  /** The date (`YYYY-MM-DD`) of the rules that the result applies. */
  date?: string;
}

export function EstimateNote({ message, sources = [], date }: EstimateNoteProps): ReactElement {
  const { t } = useTranslation('calculators');
  const { formatDate } = useFormatter();
  const lines = [
    message,
    date && t('estimate.date', { date: formatDate(date) }),
    sources.length > 0 && t('estimate.sources', { sources: sources.join('; ') }),
  ];
  return <Notice title={t('estimate.title')} message={lines.filter(Boolean).join('\n')} />;
}
