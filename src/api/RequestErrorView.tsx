import type { ComponentProps, ReactElement } from 'react';

import { ErrorView, OfflineView } from '@/ui';

import { toApiError } from './errors';
import { useErrorMessage } from './useErrorMessage';

type RequestErrorViewProps = Omit<ComponentProps<typeof ErrorView>, 'message' | 'requestId'> & {
  error: unknown;
};

/** Renders `error` as an `OfflineView` if the server was unreachable, otherwise as an `ErrorView`. */
export function RequestErrorView({ error, ...viewProps }: RequestErrorViewProps): ReactElement {
  const getErrorMessage = useErrorMessage();
  const { code, requestId } = toApiError(error);
  const message = getErrorMessage(error);
  if (code === 'network_error') return <OfflineView {...viewProps} message={message} />;
  return <ErrorView {...viewProps} message={message} requestId={requestId} />;
}
