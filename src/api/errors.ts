import type { ErrorCode, ErrorResponse } from '@/api/generated';

/** `unexpected_reply` is any reply that is not the API's JSON, such as a captive portal's page. */
type TransportErrorCode = 'network_error' | 'timeout' | 'unexpected_reply';

/** Every failed API call rejects with this. Branch on `code`, and display `getErrorMessage`. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode | TransportErrorCode,
    /** Null when no reply arrived. */
    readonly status: number | null = null,
    /** Null unless the server itself replied. */
    readonly body: ErrorResponse | null = null,
  ) {
    super(`API request failed with code ${code} and status ${status}`);
    this.name = 'ApiError';
  }
}

interface ErrorText {
  cause: string;
  remedy?: string;
}

const CONNECTION_REMEDY = 'Check your connection and try again.';

const ERROR_TEXTS: Partial<Record<ApiError['code'], ErrorText>> = {
  network_error: { cause: "Can't reach the server.", remedy: CONNECTION_REMEDY },
  timeout: { cause: 'The server took too long to answer.', remedy: CONNECTION_REMEDY },
  unexpected_reply: {
    cause: "Can't reach the server. If you're on Wi-Fi, it may need you to sign in.",
  },
  internal_error: { cause: 'The server ran into a problem.', remedy: 'Try again in a moment.' },
  unauthenticated: { cause: 'Your session has ended.', remedy: 'Sign in again.' },
  client_id_reused: {
    cause: 'Your earlier change was saved after all.',
    remedy: 'Check it, then save again if needed.',
  },
};

const UNKNOWN_ERROR_TEXT = { cause: 'Something went wrong.', remedy: 'Try again.' };

// A request that gets one of these statuses can succeed on a retry.
const TRANSIENT_CLIENT_STATUSES = [408, 429];

function isErrorResponse(body: unknown): body is ErrorResponse {
  if (typeof body !== 'object' || body === null || !('code' in body && 'message' in body)) {
    return false;
  }
  return typeof body.code === 'string' && typeof body.message === 'string';
}

/** Creates the error for a reply that is not the expected result. */
export function createReplyError(status: number, body: unknown): ApiError {
  if (isErrorResponse(body)) return new ApiError(body.code, status, body);
  return new ApiError('unexpected_reply', status);
}

export function hasErrorCode(error: unknown, code: ApiError['code']): boolean {
  return error instanceof ApiError && error.code === code;
}

/** Returns the server's error response, which holds `fields`, `tool_name`, `tools` and the like. */
export function getErrorBody(error: unknown): ErrorResponse | null {
  return error instanceof ApiError ? error.body : null;
}

/** True if the request got no answer from the server itself. */
export function isConnectionError(error: unknown): boolean {
  return error instanceof ApiError && error.body === null;
}

/** True if the token will never work again. */
export function isSessionEnd(error: unknown): boolean {
  return hasErrorCode(error, 'unauthenticated') || hasErrorCode(error, 'user_deactivated');
}

/** True if the server rejected the request itself, so that sending it again would not help. */
export function isRefusal(error: unknown): boolean {
  if (!(error instanceof ApiError) || error.body === null || error.status === null) return false;
  const isClientError = error.status >= 400 && error.status < 500;
  return isClientError && !TRANSIENT_CLIENT_STATUSES.includes(error.status) && !isSessionEnd(error);
}

/** Returns, in the user's words, what went wrong and what they can do about it. */
export function getErrorText(error: unknown): ErrorText {
  if (!(error instanceof ApiError)) return UNKNOWN_ERROR_TEXT;
  return (
    ERROR_TEXTS[error.code] ?? (error.body ? { cause: error.body.message } : UNKNOWN_ERROR_TEXT)
  );
}

/** Returns the text to show the user for any thrown value. */
export function getErrorMessage(error: unknown): string {
  const { cause, remedy } = getErrorText(error);
  return remedy ? `${cause} ${remedy}` : cause;
}
