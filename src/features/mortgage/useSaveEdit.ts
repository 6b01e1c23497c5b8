import { useTranslation } from 'react-i18next';

import { useShowToast } from '@/ui';

/** Returns a function that awaits a queued `edit`, then calls `onSaved` or shows the failure. */
export function useSaveEdit(): (edit: Promise<void>, onSaved?: () => void) => Promise<void> {
  const { t } = useTranslation('mortgage');
  const showToast = useShowToast();
  return (edit, onSaved) =>
    edit.then(onSaved, () => showToast({ message: t('saveFailed'), tone: 'danger' }));
}
