import { useMemo, useState } from 'react';

import { useAssets } from '@/hooks/useAssets';
import { indexById } from '@/lib/collections';
import { isTicketOpen } from '@/lib/tickets/ticketRules';
import type { WorkDraft } from '@/lib/work/workDraft';
import type { WorkAsset } from '@/lib/work/workSchema';
import type { AssetSummary, Ticket } from '@/types/api';

/** Without details, which happens offline on someone else's ticket, an asset has no known components or values. */
export type FormAsset = WorkAsset & AssetSummary & { hasDetails: boolean };

/**
 * The assets that the form offers, or undefined while they load. The set is fixed when the form opens, so
 * work can still be submitted after someone else completes or cancels the ticket.
 */
export function useWorkAssets(ticket: Ticket, storedDraft: WorkDraft | undefined): FormAsset[] | undefined {
  const [summaries] = useState(() => {
    const draftAssetIds = new Set(storedDraft?.assetIds);
    return ticket.assets.filter(
      (asset) => draftAssetIds.has(asset.id) || (isTicketOpen(ticket) && !asset.done_at),
    );
  });
  const { data: details, error } = useAssets(useMemo(() => summaries.map((asset) => asset.id), [summaries]));

  return useMemo(() => {
    if (!details && !error) {
      return undefined;
    }
    const detailsById = indexById(details ?? []);
    return summaries.map((summary) => ({
      ...(detailsById.get(summary.id) ?? { ...summary, components: [], custom: {} }),
      hasDetails: detailsById.has(summary.id),
    }));
  }, [summaries, details, error]);
}
