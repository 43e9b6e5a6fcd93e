import { formatNumber } from '@/lib/format/numbers';
import type { ErrorMessages } from '@/services/api/describeError';

export const reportErrorMessages: ErrorMessages = {
  report_field_unavailable: 'This report uses a field that has been hidden or deleted.',
  report_name_taken: 'Another report already has this name.',
  too_many_assets: ({ count = 0, limit = 0 }) =>
    `This covers ${formatNumber(count)} assets, and the map shows up to ${formatNumber(limit)}. Open a group or narrow the report.`,
};
