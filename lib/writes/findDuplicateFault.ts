import { differenceInMilliseconds } from 'date-fns';
import { millisecondsInDay } from 'date-fns/constants';

import type { Instant } from '@/lib/format/dates';
import type { Asset, Fault } from '@/types/api';

/** The unresolved fault that makes a report "Already reported": the same code within 24 hours. */
export function findDuplicateFault(
  asset: Pick<Asset, 'unresolved_faults'>,
  faultCodeId: string,
  raisedAt: Instant,
): Fault | undefined {
  return asset.unresolved_faults.find(
    (fault) =>
      fault.fault_code_id === faultCodeId &&
      Math.abs(differenceInMilliseconds(raisedAt, fault.raised_at)) < millisecondsInDay,
  );
}
