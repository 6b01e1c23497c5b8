import { useTranslation } from 'react-i18next';

import { useErrorMessage, type ApiError } from '@/api';

/** Extends `useErrorMessage` with the error codes of sign-in. */
export function useSignInErrorMessage(): (error: ApiError) => string {
  const { t } = useTranslation('auth');
  const getErrorMessage = useErrorMessage();

  // Rounds up, so that a retry after the stated delay succeeds.
  function formatDelay(seconds: number): string {
    const minutes = Math.ceil(seconds / 60);
    return minutes < 60
      ? t('delay.minutes', { count: minutes })
      : t('delay.hours', { count: Math.ceil(minutes / 60) });
  }

  return (error) =>
    t(`errors.${error.code}`, {
      defaultValue: getErrorMessage(error),
      delay: formatDelay(error.retryAfterSeconds ?? 1),
    });
}
