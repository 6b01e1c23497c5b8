import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { getNewEntryHref } from '@/features/entries';

/** The free alternative to a quote: recording a known cost in the home's finances. */
export function useManualAlternative(homeId: string): { label: string; onPress: () => void } {
  const { t } = useTranslation('renovation');
  return { label: t('manualAlternative'), onPress: () => router.push(getNewEntryHref(homeId)) };
}
