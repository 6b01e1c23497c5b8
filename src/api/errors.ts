/** Every failure of a request, in a form that Redux and the edit queue can store. */
export interface ApiError {
  /** Null when no response came from our server. */
  status: number | null;
  code: string;
  /** Maps each invalid field to an error code. */
  fields: Record<string, string>;
  requestId: string | null;
  retryAfterSeconds: number | null;
}

type ClientErrorCode =
  | 'network_error'
  | 'timeout'
  | 'refresh_refused'
  | 'session_changed'
  | 'file_missing'
  | 'vault_locked'
  | 'wrong_recovery_code'
  | 'document_empty'
  | 'document_too_large'
  | 'document_not_uploaded'
  | 'decryption_failed'
  | 'unsupported_vault_version'
  | 'unexpected_error';

const TRANSIENT_CLIENT_STATUSES = [408, 425, 429];

export function createClientError(code: ClientErrorCode): ApiError {
  return { status: null, code, fields: {}, requestId: null, retryAfterSeconds: null };
}

/** Narrows the `error` of a hook, or a caught value. */
export function toApiError(error: unknown): ApiError {
  const isApiError = typeof error === 'object' && error !== null && 'requestId' in error;
  return isApiError ? (error as ApiError) : createClientError('unexpected_error');
}

/** Reports whether the same request may succeed later. */
export function isTransientError({ status }: ApiError): boolean {
  return status === null || status >= 500 || TRANSIENT_CLIENT_STATUSES.includes(status);
}
