import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { getEditHomeHref, type Home } from '@/features/homes';
import { usePaidAction, type Job, type PaidAction } from '@/features/jobs';
import type { Action } from '@/ui';

import { useAppraisalNote } from './useAppraisalNote';

interface AppraisalAction {
  action: PaidAction;
  /** Editing the home gives a new quick estimate, free. */
  alternative: Action;
}

export function useAppraisalAction(home: Home, onStarted?: (job: Job) => void): AppraisalAction {
  const { t } = useTranslation('appraisal');
  const note = useAppraisalNote(home);
  const alternative = {
    label: t('progress.alternative'),
    onPress: () => router.navigate(getEditHomeHref(home.id)),
  };
  const action = usePaidAction({
    kind: 'appraisal',
    homeId: home.id,
    note,
    alternative,
    onStarted,
  });
  return { action, alternative };
}
