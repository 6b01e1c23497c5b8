import type { ComponentProps, ReactElement } from 'react';

import { ErrorView } from '@/ui';

import { toApiError } from './errors';
import { useErrorMessage } from './useErrorMessage';

type RequestErrorViewProps = Omit<ComponentProps<typeof ErrorView>, 'message' | 'requestId'> & {
  error: unknown;
};

/** An `ErrorView` with the translated message and the request id of `error`. */
export function RequestErrorView({ error, ...viewProps }: RequestErrorViewProps): ReactElement {
  const getErrorMessage = useErrorMessage();
  return (
    <ErrorView
      {...viewProps}
      message={getErrorMessage(error)}
      requestId={toApiError(error).requestId}
    />
  );
}
