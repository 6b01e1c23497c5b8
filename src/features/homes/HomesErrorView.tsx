import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RequestErrorView } from '@/api';

interface HomesErrorViewProps {
  error: unknown;
  retrying: boolean;
  onRetry: () => void;
}

export function HomesErrorView({ error, ...retryProps }: HomesErrorViewProps): ReactElement {
  const { t } = useTranslation('homes');
  return <RequestErrorView title={t('loadFailed')} error={error} {...retryProps} />;
}
