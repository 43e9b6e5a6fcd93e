import { createAssetMatcher } from '@/lib/assets/searchAssets';
import type { AssetSummary } from '@/types/api';

/** Matches a fault or ticket by its number ("T-12", "t 12" or "12") or by any of its assets. */
export function createRecordMatcher(
  numberPrefix: 'F' | 'T',
  search = '',
): (recordNumber: number, assets: AssetSummary[]) => boolean {
  const searchedDigits = new RegExp(`^(?:${numberPrefix}[- ]?)?(\\d+)$`, 'i').exec(search.trim())?.[1];
  const matchesAsset = createAssetMatcher(search);
  return (recordNumber, assets) =>
    !search || recordNumber === Number(searchedDigits) || assets.some(matchesAsset);
}
