import { listActiveComponents } from '@/lib/assets/components';
import type { Asset, ComponentSuggestion } from '@/types/api';

import { listActiveAssets } from './queries';
import { defineRoute } from './router';

const MAX_SUGGESTION_COUNT = 30;

export const lookupRoutes = [
  defineRoute('get', '/lookups', 'read_assets', ({ state }) => {
    const assets = listActiveAssets(state);
    return {
      organisation: state.organisation,
      asset_types: state.asset_types.map((assetType) => ({
        ...assetType,
        latest_reference: assets.findLast((asset) => asset.type_id === assetType.id)?.reference,
      })),
      fault_codes: state.fault_codes,
      users: state.users
        .map(({ id, display_name, role, active }) => ({ id, display_name, role, active }))
        .sort((first, second) => first.display_name.localeCompare(second.display_name)),
      component_suggestions: listComponentSuggestions(assets),
      has_assets: assets.length > 0,
      tile_archive: state.tileArchive,
    };
  }),
];

function listComponentSuggestions(assets: Asset[]): ComponentSuggestion[] {
  const suggestions = assets
    .flatMap((asset) => listActiveComponents(asset.components))
    .sort((first, second) => (second.installed_on ?? '').localeCompare(first.installed_on ?? ''))
    .map(({ kind, make, wattage_w, supplier, guarantee_months }) => ({
      kind,
      make,
      wattage_w,
      supplier,
      guarantee_months,
    }));
  const distinctSuggestions = new Map(
    suggestions.map((suggestion) => [JSON.stringify(suggestion), suggestion]),
  );
  return [...distinctSuggestions.values()].slice(0, MAX_SUGGESTION_COUNT);
}
