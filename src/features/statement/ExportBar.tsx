import { fromByteArray } from 'base64-js';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { buildFileName } from '@/features/sharing';
import { useFormatter } from '@/format';
import { useServices } from '@/platform';
import { ActionBar, Button, useShowToast } from '@/ui';

import { buildCsv } from './csv';
import type { YearStatement } from './statement';

interface ExportBarProps {
  address: string;
  yearStatement: YearStatement;
}

export function ExportBar({
  address,
  yearStatement: { year, months },
}: ExportBarProps): ReactElement {
  const { t } = useTranslation('statement');
  const formatter = useFormatter();
  const { fileSharer } = useServices();
  const showToast = useShowToast();
  const [isSharing, setIsSharing] = useState(false);

  async function shareCsv(): Promise<void> {
    setIsSharing(true);
    try {
      const csv = buildCsv(
        months.flatMap(({ lines }) => lines),
        formatter,
      );
      const base64 = fromByteArray(new TextEncoder().encode(csv));
      await fileSharer.shareFile(
        { base64, mimeType: 'text/csv' },
        buildFileName(address, `${year}.csv`),
      );
    } catch {
      showToast({ message: t('export.failed'), tone: 'danger' });
    } finally {
      setIsSharing(false);
    }
  }

  return (
    <ActionBar>
      <Button
        className="flex-1"
        icon="share-outline"
        label={t('export.action', { year })}
        loading={isSharing}
        onPress={shareCsv}
      />
    </ActionBar>
  );
}
