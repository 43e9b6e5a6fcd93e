import type { ErrorBody } from '@/types/api';

/** The server refused the request with a 4xx. Sending it again gives the same answer. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly status: number;
  readonly body: ErrorBody;

  constructor(status: number, body: ErrorBody) {
    super(`${status} ${body.code}: ${body.message}`);
    this.status = status;
    this.body = body;
  }
}

/** The server is unreachable, timed out or failed. The request may or may not have been applied. */
export class ConnectionError extends Error {
  override readonly name = 'ConnectionError';
}

export function hasErrorCode(error: unknown, code: string): error is ApiError {
  return error instanceof ApiError && error.body.code === code;
}
