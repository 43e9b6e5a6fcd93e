import type { ApiMethod, ApiPath } from '@/services/api/operationTypes';

import { publishTopics } from './events';
import { createConflictError } from './refusals';
import { defineRoute, type Route } from './router';

/** A route for admins that publishes the lookups topic after it succeeds. */
export function defineSettingsRoute<Method extends ApiMethod, Path extends ApiPath<Method>>(
  method: Method,
  path: Path,
  handle: Parameters<typeof defineRoute<Method, Path>>[3],
): Route {
  return defineRoute(method, path, 'manage_settings', (scope, input) => {
    const response = handle(scope, input);
    publishTopics(scope.state, 'lookups');
    return response;
  });
}

/** Throws 409 code if another of records has the same text as candidate in property, ignoring case. */
export function requireUnique<Property extends string>(
  records: (Record<NoInfer<Property>, string> & { id: string })[],
  property: Property,
  candidate: Record<NoInfer<Property>, string> & { id?: string },
  code: string,
): void {
  const text = candidate[property].trim().toLowerCase();
  if (records.some((record) => record.id !== candidate.id && record[property].toLowerCase() === text)) {
    throw createConflictError(code, `${property} "${text}" belongs to another record`);
  }
}
