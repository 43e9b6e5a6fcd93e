import { getUserWithRole } from '@/dev/in-memory-api/queries';
import type { TestDevice } from '@/test/renderApp';
import type { CreateAssetRequest, CreateTicketsRequest } from '@/types/api';

/** Adds a column with a 70 W lantern and reports its lamp out, as a clerk. */
export async function addFaultyColumn(
  device: TestDevice,
  reference: string,
  { note, ...fields }: Partial<CreateAssetRequest> & { note?: string } = {},
) {
  const lantern = {
    kind: 'LED lantern',
    make: 'Aurora',
    wattage_w: 70,
    supplier: 'Brightway',
    guarantee_months: 24,
  };
  const { id } = await device.addAsset({ reference, components: [lantern], ...fields });
  await device.reportFault(id, { note });
  return id;
}

/** Raises one ticket, by default for the operative, and returns its id. */
export async function raiseTicket(
  device: TestDevice,
  asset_ids: string[],
  fields: Partial<CreateTicketsRequest> = {},
) {
  const assignee_id = getUserWithRole(device.state, 'operative').id;
  const { items } = await device
    .getApi('supervisor')
    .post('/tickets', { body: { asset_ids, grouping: 'grouped', assignee_id, ...fields } });
  return items[0].id;
}

export function getTicket(device: TestDevice, id: string) {
  return device.getApi('supervisor').get('/tickets/{id}', { path: { id } });
}
