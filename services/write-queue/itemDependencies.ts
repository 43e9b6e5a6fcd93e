import type { FieldWrite } from '@/lib/writes/fieldWrite';
import { listAffectedIds } from '@/lib/writes/listAffectedIds';
import type { ComponentChange } from '@/types/api';

import type { QueueItem } from './queueItem';

/** The later items that need a record which one of sources creates, directly or through another item. */
export function listDependentItems(items: readonly QueueItem[], sources: readonly QueueItem[]): QueueItem[] {
  const sourceIds = new Set(sources.map((source) => source.id));
  const missingRecordIds = new Set<string>();
  return items.filter((item) => {
    const isDependent = listReferencedIds(item.write).some((id) => missingRecordIds.has(id));
    if (isDependent || sourceIds.has(item.id)) {
      listCreatedIds(item.write).forEach((id) => missingRecordIds.add(id));
    }
    return isDependent;
  });
}

/** The assets, components, faults and tickets that exist only once the server has applied write. */
export function listCreatedIds(write: FieldWrite): string[] {
  const ids = listComponentChanges(write).map((change) => change.new_component?.id);
  if ('id' in write.payload) {
    ids.push(write.payload.id);
  }
  if (write.kind === 'create_asset') {
    ids.push(...(write.payload.components ?? []).map((component) => component.id));
  }
  return ids.filter((id) => id !== undefined);
}

export function listReferencedIds(write: FieldWrite): string[] {
  const { assetIds, ticketIds, faultIds } = listAffectedIds(write);
  const ids = listComponentChanges(write).map((change) => change.removed_component_id);
  if ('circuit_id' in write.payload) {
    ids.push(write.payload.circuit_id ?? undefined);
  }
  if (write.kind === 'update_asset') {
    ids.push(...(write.payload.component_corrections ?? []).map((correction) => correction.id));
  }
  return [...assetIds, ...ticketIds, ...faultIds, ...ids.filter((id) => id !== undefined)];
}

function listComponentChanges({ kind, payload }: FieldWrite): ComponentChange[] {
  if (kind === 'complete_ticket') {
    return payload.work_records.flatMap((workRecord) => workRecord.component_changes ?? []);
  }
  return kind === 'update_asset' ? (payload.component_changes ?? []) : [];
}
