import { fromByteArray } from 'base64-js';
import kebabCase from 'lodash/kebabCase';
import truncate from 'lodash/truncate';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/format';
import { useServices } from '@/platform';
import { ActionBar, Button, useShowToast } from '@/ui';

import { buildCsv } from './csv';
import type { YearStatement } from './statement';

const MAX_ADDRESS_SLUG_LENGTH = 50;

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
      const addressSlug = truncate(kebabCase(address), {
        length: MAX_ADDRESS_SLUG_LENGTH,
        omission: '',
      });
      await fileSharer.shareFile(
        { base64, mimeType: 'text/csv' },
        `soglia-${addressSlug}-${year}.csv`,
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
