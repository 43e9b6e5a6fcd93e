import { millisecondsInDay } from 'date-fns/constants';
import { toCalendarDate } from '@/lib/format/dates';
import { getCalendarPeriod, listMonths } from '@/lib/reports/period';
import { calculateDueAt } from '@/lib/tickets/ticketRules';
import type { ReportOverview } from '@/types/api';

import { sumAmounts } from '../claims';
import { listActiveAssets, listFaults } from '../queries';
import { getById } from '../refusals';
import type { Scope } from '../router';
import { buildTicketSubject } from './historySubjects';

export function getOverview({ state, now }: Scope): ReportOverview {
  const toDate = (instant: string) => toCalendarDate(instant, state.organisation.time_zone);
  const firstDate = getCalendarPeriod(toDate(now), 'month', 11).start_date;
  const assets = listActiveAssets(state);
  const lights = assets.filter((asset) => getById(state.asset_types, 'type', asset.type_id).is_lighting);
  const faults = listFaults(state);
  const openFaults = assets.flatMap((asset) => asset.unresolved_faults);
  const raisedDates = faults
    .filter((fault) => fault.status !== 'cancelled')
    .map((fault) => toDate(fault.raised_at));
  const fixedDates = faults.flatMap((fault) => (fault.fixed_at ? toDate(fault.fixed_at) : []));
  const repairs = faults.flatMap(({ priority, raised_at, fixed_at, cable_fault_id }) =>
    fixed_at && !cable_fault_id && toDate(fixed_at) >= firstDate
      ? {
          dayCount: (Date.parse(fixed_at) - Date.parse(raised_at)) / millisecondsInDay,
          isOnTime: fixed_at <= calculateDueAt(priority, raised_at),
        }
      : [],
  );
  const totalRepairDays = repairs.reduce((total, repair) => total + repair.dayCount, 0);

  return {
    asset_count: assets.length,
    light_count: lights.length,
    working_light_count: lights.filter((light) => light.unresolved_faults.length === 0).length,
    fault_count: faults.length,
    open_fault_count: openFaults.length,
    open_cable_fault_count: openFaults.filter((fault) => fault.cable_fault_id).length,
    overdue_ticket_count: buildTicketSubject(state).records.filter(({ values }) => values.is_overdue).length,
    repaired_count: repairs.length,
    repaired_on_time_count: repairs.filter((repair) => repair.isOnTime).length,
    average_repair_days: repairs.length > 0 ? totalRepairDays / repairs.length : undefined,
    claim_count: state.claims.length,
    recovered_amount: sumAmounts(state.claims),
    monthly_faults: listMonths(firstDate, toDate(now)).map((month) => ({
      month,
      raised_count: raisedDates.filter((date) => date.startsWith(month)).length,
      fixed_count: fixedDates.filter((date) => date.startsWith(month)).length,
    })),
  };
}
