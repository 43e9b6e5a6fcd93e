import type { ErrorBody } from '@/types/api';

import { ApiError, ConnectionError } from './errors';

/** User text by API error code. */
export type ErrorMessages = Record<string, string | ((body: ErrorBody) => string)>;

const FALLBACK_MESSAGE = 'Something went wrong. Please try again.';

const commonMessages: ErrorMessages = {
  not_found: 'This record no longer exists.',
  not_permitted: 'Your role does not allow this. Ask your administrator.',
  validation_failed: 'Some of the details were not accepted. Check them and try again.',
  too_large: 'This is too large to send.',
  invalid_token: 'Your session has ended. Sign in again.',
  user_deactivated: 'This account has been deactivated. Ask your administrator for access.',
};

/** Returns what to tell the user about error. The server's own message is technical and is never shown. */
export function describeError(error: unknown, messages: ErrorMessages = {}): string {
  if (error instanceof ConnectionError) {
    return 'This needs a connection, and the server could not be reached. Try again when you have signal.';
  }
  if (!(error instanceof ApiError)) {
    return FALLBACK_MESSAGE;
  }
  const message = messages[error.body.code] ?? commonMessages[error.body.code] ?? FALLBACK_MESSAGE;
  return typeof message === 'string' ? message : message(error.body);
}
