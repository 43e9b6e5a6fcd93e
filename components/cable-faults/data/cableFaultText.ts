import { differenceInDays } from 'date-fns';

import { formatCount } from '@/lib/format/numbers';
import type { CableFaultSummary } from '@/types/api';

export function formatCableFaultTitle({ asset_count }: CableFaultSummary): string {
  return `Cable fault · ${formatCount(asset_count, 'asset')}`;
}

/** From the report until its closure, or until now. */
export function formatDaysOpen({ raised_at, closed_at }: CableFaultSummary, now: Date): string {
  const dayCount = differenceInDays(closed_at ?? now, raised_at);
  return dayCount < 1 ? 'Under a day' : formatCount(dayCount, 'day');
}
