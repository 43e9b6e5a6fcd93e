import { ApiError } from '@/services/api/errors';

import type { Scope } from './router';

/** Runs command once for each deviceCreatedId of a user. A repeat gives the first result or refusal. */
export function runOnce<Result>(
  scope: Scope,
  deviceCreatedId: string | undefined,
  command: () => Result,
): Result {
  if (deviceCreatedId === undefined) {
    return command();
  }
  const key = `${scope.user.id}/${deviceCreatedId}`;
  const result = scope.state.writeResults.get(key) ?? captureResult(command);
  scope.state.writeResults.set(key, result);
  if ('error' in result) {
    throw result.error;
  }
  return result.value as Result;
}

/** Returns a refusal as a value. Any other error is a defect and propagates. */
export function captureResult<Result>(command: () => Result): { value: Result } | { error: ApiError } {
  try {
    return { value: command() };
  } catch (error) {
    if (error instanceof ApiError) {
      return { error };
    }
    throw error;
  }
}
