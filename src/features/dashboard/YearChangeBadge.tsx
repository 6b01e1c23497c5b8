import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/format';
import { Badge } from '@/ui';

export function YearChangeBadge({ ratio }: { ratio: number | null }): ReactElement | null {
  const { t } = useTranslation('homes');
  const { formatPercent } = useFormatter();
  if (ratio === null) return null;

  const label = t('list.yearChange', { percent: formatPercent(ratio, { signed: true }) });
  if (ratio > 0) return <Badge label={label} tone="success" icon="trending-up" />;
  if (ratio < 0) return <Badge label={label} tone="danger" icon="trending-down" />;
  return <Badge label={label} tone="neutral" />;
}
