import { subHours } from 'date-fns';
import type { Asset, Role } from '@/types/api';

import { createCableFault } from './cableFaults';
import { addDemoInventory } from './demoInventory';
import { getUserWithRole } from './queries';
import type { Scope } from './router';
import { type ApiState, createId, createState } from './state';
import { createTickets } from './ticketCreation';
import { applyWrite } from './writes';

const FAULT_COUNT = 90;
/** The latest faults have no ticket, the next ones have an open ticket, and the rest are fixed. */
const UNTICKETED_COUNT = 12;
const UNFIXED_COUNT = 36;

/** Central Helsinki with a year of faults and repairs that ends now. */
export function createDemoState(): ApiState {
  const state = createState();
  state.organisation = {
    ...state.organisation,
    name: 'Helsinki Street Lighting',
    default_centre: { lat: 60.171, lng: 24.9443 },
    currency: 'EUR',
    time_zone: 'Europe/Helsinki',
    energy_price_per_kwh: '0.14',
  };
  addDemoInventory(createScope(state, 'admin', 0));

  const columns = [...state.assets.values()].filter((asset) => asset.type_id === state.asset_types[0].id);
  const columnStep = Math.floor(columns.length / FAULT_COUNT);
  for (let index = FAULT_COUNT - 1; index >= 0; index -= 1) {
    addFaultHistory(state, columns[index * columnStep], index);
  }
  createCableFault(createScope(state, 'supervisor', 50), {
    asset_ids: columns.slice(1, 7).map((column) => column.id),
    section_note: 'Between the pillar and the tram stop',
  });
  return state;
}

function createScope(state: ApiState, role: Role, ageHours: number): Scope {
  return { state, user: getUserWithRole(state, role), now: subHours(new Date(), ageHours).toISOString() };
}

/** A higher index gives an older fault that has progressed further. */
function addFaultHistory(state: ApiState, column: Asset, index: number): void {
  const ageHours = index < UNFIXED_COUNT ? index * 2.5 : index ** 2;
  const isPublicReport = index % 3 === 0;
  applyWrite(createScope(state, isPublicReport ? 'clerk' : 'operative', ageHours + 1), {
    kind: 'create_fault',
    payload: {
      id: createId(state),
      asset_id: column.id,
      fault_code_id: state.fault_codes[isPublicReport ? 0 : index % 7].id,
      note: isPublicReport ? 'Dark since Monday, by the bus stop' : undefined,
    },
  });
  if (index < UNTICKETED_COUNT) {
    return;
  }

  const isFixed = index >= UNFIXED_COUNT;
  const assignee_id = isFixed || index % 4 > 0 ? getUserWithRole(state, 'operative').id : undefined;
  const { items } = createTickets(createScope(state, 'supervisor', ageHours), {
    asset_ids: [column.id],
    grouping: 'per_asset',
    assignee_id,
  });
  if (isFixed) {
    replaceLantern(createScope(state, 'operative', ageHours - index), items[0].id, column);
  }
}

function replaceLantern(scope: Scope, ticketId: string, column: Asset): void {
  const [lantern] = column.components;
  const workRecord = {
    id: createId(scope.state),
    asset_id: column.id,
    work_type: 'Lantern replaced',
    component_changes: [
      {
        removed_component_id: lantern.id,
        new_component: { ...lantern, id: createId(scope.state), installed_on: undefined },
      },
    ],
  };
  applyWrite(scope, {
    kind: 'complete_ticket',
    payload: { ticket_id: ticketId, work_records: [workRecord] },
  });
}
