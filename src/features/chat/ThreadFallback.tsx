import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isTransientError, RequestErrorView, toApiError, useErrorMessage } from '@/api';
import { EmptyView, Page, useGoBack } from '@/ui';

import { MessagesSkeleton } from './skeletons';

interface ThreadFallbackProps {
  error: unknown;
  retrying?: boolean;
  onRetry: () => void;
}

/** The screen of a thread that is still loading, or that failed to open with `error`. */
export function ThreadFallback({ error, ...retryProps }: ThreadFallbackProps): ReactElement {
  const { t } = useTranslation('chat');
  const getErrorMessage = useErrorMessage();
  const goBack = useGoBack('/chats');

  function renderContent(): ReactElement {
    if (!error) return <MessagesSkeleton />;
    if (isTransientError(toApiError(error))) {
      return <RequestErrorView title={t('thread.openFailed')} error={error} {...retryProps} />;
    }
    return (
      <EmptyView
        scene="chats"
        title={t('thread.unavailable')}
        message={getErrorMessage(error)}
        action={{ label: t('thread.goBack'), variant: 'tinted', onPress: goBack }}
      />
    );
  }

  return (
    <Page title={t('thread.title')} parentHref="/chats" padded={Boolean(error)}>
      {renderContent()}
    </Page>
  );
}
