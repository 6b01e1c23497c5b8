import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { toApiError, useErrorMessage } from '@/api';
import { ErrorView } from '@/ui';

interface HomesErrorViewProps {
  error: unknown;
  retrying: boolean;
  onRetry: () => void;
}

export function HomesErrorView({ error, ...retryProps }: HomesErrorViewProps): ReactElement {
  const { t } = useTranslation('homes');
  const getErrorMessage = useErrorMessage();
  const apiError = toApiError(error);
  return (
    <ErrorView
      title={t('loadFailed')}
      message={getErrorMessage(apiError)}
      requestId={apiError.requestId}
      {...retryProps}
    />
  );
}
