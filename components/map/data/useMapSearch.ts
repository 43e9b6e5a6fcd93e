import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useMapStores } from '@/contexts/MapContext';
import { useAssetSearch } from '@/hooks/useAssetSearch';
import { useAssetStore } from '@/hooks/useAssetStore';
import { useDebouncedSearch } from '@/hooks/useDebouncedSearch';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { AssetSearchResult } from '@/lib/assets/searchAssets';
import { normaliseReference } from '@/lib/forms/references';
import type { SearchResult } from '@/stores/mapStore';
import type { AssetSummary } from '@/types/api';

interface MapSearch {
  text: string;
  setText: (text: string) => void;
  /** Undefined until the first results for the text arrive. */
  results: SearchResult[] | undefined;
  error: unknown;
  retry: () => void;
  chooseResult: (result: SearchResult) => void;
  /** Opens the asset whose reference is exactly the text, if there is one. */
  submitText: () => Promise<void>;
  closeSearch: () => void;
}

function findExactMatch({ items }: AssetSearchResult, text: string): AssetSummary | undefined {
  return items.find((asset) => normaliseReference(asset.reference) === normaliseReference(text));
}

/** Streets come first, unless text is exactly an asset's reference. */
function listResults(matches: AssetSearchResult, text: string): SearchResult[] {
  const streets = matches.streets.map((street): SearchResult => ({ kind: 'street', street }));
  const assets = matches.items.map((asset): SearchResult => ({ kind: 'asset', asset }));
  return findExactMatch(matches, text) ? [...assets, ...streets] : [...streets, ...assets];
}

export function useMapSearch(onClose: () => void): MapSearch {
  const assetStore = useAssetStore();
  const isOnline = useIsOnline();
  const { saveRecentResult, openAsset, clearHighlight, setCameraRequest } =
    useMapStores().mapStore.getState();
  const [text, setText] = useState('');
  const debouncedText = useDebouncedSearch(text);
  const { data, error, refetch } = useAssetSearch(debouncedText);

  function closeSearch(): void {
    Keyboard.dismiss();
    setText('');
    onClose();
  }

  function chooseResult(result: SearchResult): void {
    closeSearch();
    saveRecentResult(result);
    if (result.kind === 'asset') {
      openAsset(result.asset.id, 'fit');
    } else {
      clearHighlight();
      setCameraRequest({ kind: 'fit', bounds: result.street.bounds });
    }
  }

  async function submitText(): Promise<void> {
    const search = isOnline ? assetStore.searchServer : assetStore.searchCache;
    // The results list shows a failure of the same search.
    const matches = await search(text.trim()).catch(() => undefined);
    const asset = matches && findExactMatch(matches, text);
    if (asset) {
      chooseResult({ kind: 'asset', asset });
    }
  }

  return {
    text,
    setText,
    results: data && listResults(data, debouncedText),
    error,
    retry: refetch,
    chooseResult,
    submitText,
    closeSearch,
  };
}
