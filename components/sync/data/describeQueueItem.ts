import type { IndexedLookups } from '@/hooks/useLookups';
import { formatCount } from '@/lib/format/numbers';
import { formatTicketNumber, joinDetails } from '@/lib/format/text';
import { describeError, type ErrorMessages } from '@/services/api/describeError';
import { ApiError } from '@/services/api/errors';
import type { QueueItem } from '@/services/write-queue/queueItem';
import type { SyncError, SyncKind } from '@/types/api';

const titles: Record<SyncKind, string> = {
  create_fault: 'Fault reported',
  cancel_fault: 'Fault report undone',
  add_fault_note: 'Note added to a fault',
  create_own_ticket: 'Ticket raised to fix now',
  start_ticket: 'Work started',
  unstart_ticket: 'Marked as not started',
  complete_ticket: 'Work completed',
  create_asset: 'Asset added',
  update_asset: 'Asset edited',
};

const rejectionMessages: ErrorMessages = {
  asset_removed: 'This asset has been deleted.',
  fault_in_cable_fault: 'This fault is part of a cable fault, so only a supervisor can cancel it.',
  fault_resolved: 'This fault has already been fixed or cancelled.',
  fault_ticketed: 'A ticket has been raised for this fault, so only a supervisor can cancel it.',
  id_taken: 'This has already been saved. You can discard it.',
  not_found: 'The asset, fault or ticket no longer exists, or is no longer yours.',
  photo_missing: 'A photo is no longer on this device.',
  reference_taken: 'Another asset already has this reference.',
  ticket_closed: 'This ticket has been completed or cancelled.',
  too_many_photos: 'This work already has five photos.',
  unsupported_image: 'A photo is not a JPEG, PNG or WebP image.',
  validation_failed:
    'Some details no longer fit your organisation’s settings. Ask your administrator, then retry.',
};

export interface QueueItemDescription {
  title: string;
  /** The ticket, asset and street. */
  subject: string;
  /** What the user chose or typed. */
  content: string;
}

export function describeQueueItem(item: QueueItem, lookups: IndexedLookups): QueueItemDescription {
  const { write, subject } = item;
  const asset = write.kind === 'create_asset' ? write.payload : subject.asset;
  const assetCount = write.kind === 'complete_ticket' ? write.payload.work_records.length : 1;
  return {
    title: titles[write.kind],
    subject: joinDetails(
      subject.ticketNumber ? formatTicketNumber(subject.ticketNumber) : undefined,
      assetCount > 1 ? formatCount(assetCount, 'asset') : asset?.reference,
      asset?.street,
    ),
    content: describeContent(item, lookups),
  };
}

function describeContent({ write: { kind, payload }, subject }: QueueItem, lookups: IndexedLookups): string {
  switch (kind) {
    case 'create_fault': {
      const assetType = subject.asset && lookups.getAssetType(subject.asset.type_id);
      const faultCodeId = payload.fault_code_id ?? assetType?.default_fault_code_id;
      return joinDetails(faultCodeId && lookups.getFaultCode(faultCodeId)?.label, payload.note);
    }
    case 'add_fault_note':
      return payload.note;
    case 'complete_ticket':
      return joinDetails(payload.work_records[0].work_type, payload.work_records[0].notes);
    default:
      return '';
  }
}

export function describeRejection(error: SyncError): string {
  return describeError(new ApiError(400, error), rejectionMessages);
}
