import { useApi } from '@/contexts/SessionContext';
import { useAssetStore } from '@/hooks/useAssetStore';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useLookups } from '@/hooks/useLookups';
import { usePendingWrites } from '@/hooks/usePendingWrites';
import { normaliseReference, suggestNextReference } from '@/lib/forms/references';
import type { AssetSummary } from '@/types/api';

/** On a weak signal the form saves without the server's answer, and a conflict appears at sync. */
const CONFLICT_CHECK_TIMEOUT_MS = 2000;

interface References {
  /** The reference that follows latestReference, which defaults to that of the type's newest asset. */
  suggestReference: (typeId: string, latestReference?: string) => string;
  /** Resolves to an asset that has reference, as far as this device can tell. */
  findAssetByReference: (reference: string) => Promise<AssetSummary | undefined>;
}

export function useReferences(): References {
  const api = useApi();
  const assetStore = useAssetStore();
  const isOnline = useIsOnline();
  const pendingWrites = usePendingWrites();
  const { getAssetType } = useLookups();

  function getLatestReference(typeId: string): string {
    const queuedReferences = pendingWrites.flatMap(({ kind, payload }) =>
      kind === 'create_asset' && payload.type_id === typeId ? [payload.reference] : [],
    );
    return queuedReferences.at(-1) ?? getAssetType(typeId)?.latest_reference ?? '';
  }

  async function searchServer(search: string): Promise<AssetSummary[]> {
    try {
      return isOnline
        ? (await api.get('/assets', { query: { search, limit: 1 }, timeoutMs: CONFLICT_CHECK_TIMEOUT_MS }))
            .items
        : [];
    } catch {
      return [];
    }
  }

  return {
    suggestReference(typeId, latestReference = getLatestReference(typeId)) {
      const takenReferences = assetStore
        .listSummaries()
        .map(({ reference }) => normaliseReference(reference));
      return suggestNextReference(latestReference, new Set(takenReferences));
    },
    async findAssetByReference(reference) {
      assetStore.mergeSummaries(await searchServer(reference));
      const normalisedReference = normaliseReference(reference);
      return assetStore
        .listSummaries()
        .find((asset) => normaliseReference(asset.reference) === normalisedReference);
    },
  };
}
