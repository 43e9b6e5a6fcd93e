import { formatNumber } from '@/lib/format/numbers';
import { MAX_SELECTION_SIZE, SelectionLimitError } from '@/lib/selection/selectionLimit';
import { describeError } from '@/services/api/describeError';
import { ConnectionError } from '@/services/api/errors';

export function describeSelectionError(error: unknown): string {
  if (error instanceof SelectionLimitError) {
    return `You can select up to ${formatNumber(MAX_SELECTION_SIZE)} assets. Narrow the area and try again.`;
  }
  if (error instanceof ConnectionError) {
    return 'This area is not saved on this device, so selecting it needs a connection.';
  }
  return describeError(error);
}
