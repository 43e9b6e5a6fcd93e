import { subMonths } from 'date-fns';

import { toIsoDate } from '@/lib/format/dates';

/** A lantern from the supplier Brightway, six months into a 24-month guarantee. */
export function buildGuaranteedLantern() {
  return {
    kind: 'Lantern',
    supplier: 'Brightway',
    installed_on: toIsoDate(subMonths(new Date(), 6)),
    guarantee_months: 24,
  };
}
