import { formatReferences, MAX_BULK_ASSET_COUNT } from '@/lib/bulk/bulkFields';
import { formatCount, formatNumber } from '@/lib/format/numbers';
import type { ErrorMessages } from '@/services/api/describeError';
import type { ErrorBody } from '@/types/api';

function describeLimit({ count = 0 }: ErrorBody): string {
  return `You can update up to ${formatNumber(MAX_BULK_ASSET_COUNT)} assets at a time, and ${formatNumber(count)} match. Narrow the filter.`;
}

export const bulkErrorMessages: ErrorMessages = {
  too_many_assets: describeLimit,
  validation_failed: 'None of these assets can take that value. Check the field and the value.',
  preview_outdated:
    'Some of these assets changed after the preview. Check the new figures and confirm again.',
  assets_changed: ({ count = 0, references = [] }) =>
    `This cannot be undone, because ${formatCount(count, 'asset has', 'assets have')} changed since: ${formatReferences(references, count)}.`,
  field_changed: 'This cannot be undone, because the field has since been changed or deleted in Settings.',
  undo_expired: 'This cannot be undone, because it was made more than 24 hours ago.',
  already_undone: 'This update has already been undone.',
};
