import { ApiError } from '@/services/api/errors';
import type { ErrorBody } from '@/types/api';

export function createInvalidFieldError(field: string, message: string): ApiError {
  const field_errors = [{ field, message }];
  return new ApiError(400, { code: 'validation_failed', message: `${field}: ${message}`, field_errors });
}

export function createForbiddenError(message: string): ApiError {
  return new ApiError(403, { code: 'not_permitted', message });
}

export function createConflictError(code: string, message: string, details?: Partial<ErrorBody>): ApiError {
  return new ApiError(409, { ...details, code, message });
}

/** Returns record, or throws 404 not_found when the lookup of id gave nothing. */
export function requireFound<Item>(record: Item | undefined, resource: string, id: string): Item {
  if (record === undefined) {
    throw new ApiError(404, { code: 'not_found', message: `${resource} ${id} does not exist` });
  }
  return record;
}

export function getById<Item extends { id: string }>(
  records: Item[] | Map<string, Item>,
  resource: string,
  id: string,
): Item {
  const record = Array.isArray(records) ? records.find((item) => item.id === id) : records.get(id);
  return requireFound(record, resource, id);
}

/** Returns assets, or throws 422 too_many_assets when there are more than limit. */
export function requireAssetLimit<Item>(assets: Item[], subject: string, limit: number): Item[] {
  const count = assets.length;
  if (count > limit) {
    const message = `${subject} has ${count} items, maximum is ${limit}`;
    throw new ApiError(422, { code: 'too_many_assets', message, count, limit });
  }
  return assets;
}
