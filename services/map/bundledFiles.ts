import { Asset } from 'expo-asset';

import bundledArchive from '../../assets/map/default-area.pmtiles';

/** Android packs assets inside the APK; downloadAsync copies one to a file that can be opened. */
async function resolveAssetUri(assetModule: number): Promise<string> {
  const asset = await Asset.fromModule(assetModule).downloadAsync();
  return asset.localUri ?? asset.uri;
}

export function resolvePageUri(): Promise<string> {
  return resolveAssetUri(require('../../assets/map/map-page.html'));
}

export function resolveBundledArchiveUri(): Promise<string> {
  return resolveAssetUri(bundledArchive);
}
