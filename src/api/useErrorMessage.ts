import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { toApiError } from './errors';

/** Returns a function that translates any error by its code, with a generic text as the default. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation('errors');
  return useCallback(
    (error) => t(toApiError(error).code, { defaultValue: t('unexpected_error') }),
    [t],
  );
}
