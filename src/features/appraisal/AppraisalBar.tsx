import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Home } from '@/features/homes';
import { PaidActionBar } from '@/features/jobs';

import { useAppraisalAction } from './useAppraisalAction';

/** Renders nothing for a home without a valuation, which has no zone price to start from. */
export function AppraisalBar({ home }: { home: Home }): ReactElement | null {
  const { t } = useTranslation('appraisal');
  const { action } = useAppraisalAction(home);
  if (!home.valuation) return null;

  return (
    <PaidActionBar
      action={action}
      label={t('action.refresh')}
      // A queued edit could outdate the appraisal as soon as it is paid for.
      disabledReason={home.isWaiting ? t('action.syncPending') : undefined}
    />
  );
}
