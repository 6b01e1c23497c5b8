import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage, type ApiError } from '@/api';
import { Notice } from '@/ui';

import { isOutcomeUnknown } from './useStartJob';

export function StartErrorNotice({ error }: { error: ApiError }): ReactElement | null {
  const { t } = useTranslation('jobs');
  const getErrorMessage = useErrorMessage();

  // The refetched balance makes the sheet ask for a top-up.
  if (error.code === 'insufficient_coins') return null;
  if (error.code === 'cost_changed')
    return <Notice tone="warning" message={t('sheet.costChanged')} />;
  if (isOutcomeUnknown(error)) return <Notice tone="warning" message={t('sheet.unanswered')} />;
  return <Notice tone="danger" message={`${getErrorMessage(error)} ${t('notCharged')}`} />;
}
