import { router, usePathname } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useSocketEvent } from '@/features/realtime';
import { useShowToast } from '@/ui';

/** Announces an alert that arrives while another screen is open. */
export function NewAlertToast(): null {
  const { t } = useTranslation('alerts');
  const showToast = useShowToast();
  const pathname = usePathname();

  useSocketEvent('alertRaised', () => {
    if (pathname === '/alerts') return;
    showToast({
      tone: 'accent',
      message: t('toast.message'),
      action: { label: t('toast.action'), onPress: () => router.navigate('/alerts') },
    });
  });
  return null;
}
