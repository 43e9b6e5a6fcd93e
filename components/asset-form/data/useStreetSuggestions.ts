import { useAssetSearch } from '@/hooks/useAssetSearch';
import { useAssetStore } from '@/hooks/useAssetStore';
import { useDebouncedSearch } from '@/hooks/useDebouncedSearch';
import { measureDistanceMetres } from '@/lib/geometry/mercator';
import type { AssetStore } from '@/services/asset-store/assetStore';
import type { Position } from '@/types/api';

/** About 100 m north to south. */
const SEARCH_RADIUS_DEGREES = 0.001;
const MAX_NEARBY_STREET_COUNT = 3;

/** The streets that contain a partial name or, for blank text, those of the assets nearest to position. */
export function useStreetSuggestions(text: string, position: Position | undefined): string[] {
  const assetStore = useAssetStore();
  const matches = useAssetSearch(useDebouncedSearch(text)).data?.streets.map(({ name }) => name) ?? [];
  const typedName = text.trim().toLowerCase();

  if (typedName === '') {
    return position ? listNearbyStreets(assetStore, position) : [];
  }
  return matches.some((name) => name.toLowerCase() === typedName) ? [] : matches;
}

function listNearbyStreets(assetStore: AssetStore, position: Position): string[] {
  const streets = assetStore
    .listSummaries({
      west: position.lng - SEARCH_RADIUS_DEGREES,
      south: position.lat - SEARCH_RADIUS_DEGREES,
      east: position.lng + SEARCH_RADIUS_DEGREES,
      north: position.lat + SEARCH_RADIUS_DEGREES,
    })
    .sort((first, second) => measureDistanceMetres(position, first) - measureDistanceMetres(position, second))
    .flatMap(({ street }) => street || []);
  return [...new Set(streets)].slice(0, MAX_NEARBY_STREET_COUNT);
}
