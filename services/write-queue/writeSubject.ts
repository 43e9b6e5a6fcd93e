import type { FieldWrite } from '@/lib/writes/fieldWrite';
import { listAffectedIds } from '@/lib/writes/listAffectedIds';
import { toAssetSummary } from '@/lib/writes/recordSet';
import type { AssetStore } from '@/services/asset-store/assetStore';
import type { TicketStore } from '@/services/ticket-store/ticketStore';

import type { WriteSubject } from './queueItem';

/** The asset and ticket that write is about. A new asset has no subject, because its payload describes it. */
export function findWriteSubject(
  write: FieldWrite,
  assetStore: AssetStore,
  ticketStore: TicketStore,
): WriteSubject {
  const { assetIds, ticketIds, faultIds } = listAffectedIds(write);
  const [ticket] = ticketIds.map(ticketStore.getTicket);
  const [asset] =
    assetIds.length > 0
      ? [assetStore.getAsset(assetIds[0]) ?? assetStore.getSummary(assetIds[0])]
      : faultIds.map(assetStore.findAssetOfFault);
  const subjectAsset = asset ?? ticket?.assets.find(({ id }) => id === assetIds[0]) ?? ticket?.first_asset;
  return { asset: subjectAsset && toAssetSummary(subjectAsset), ticketNumber: ticket?.number };
}
