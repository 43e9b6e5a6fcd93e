/** The icons that an asset type can have, each with the lucide icon that the app and the map page draw. */
export const assetTypeIcons = {
  column: { label: 'Column', lucideName: 'lamp-ceiling' },
  bulb: { label: 'Lamp', lucideName: 'lightbulb' },
  pillar: { label: 'Feeder pillar', lucideName: 'zap' },
  bollard: { label: 'Bollard', lucideName: 'cylinder' },
  sign: { label: 'Sign', lucideName: 'signpost' },
  tree: { label: 'Tree', lucideName: 'tree-deciduous' },
  manhole: { label: 'Manhole', lucideName: 'circle-dot' },
  camera: { label: 'Camera', lucideName: 'cctv' },
  charger: { label: 'Charger', lucideName: 'plug-zap' },
  box: { label: 'Bin or cabinet', lucideName: 'box' },
  pin: { label: 'Other', lucideName: 'map-pin' },
} as const;

export type AssetTypeIconName = keyof typeof assetTypeIcons;

/** The API stores the icon as free text, so an unknown name gets the generic icon. */
export function toAssetTypeIconName(icon: string | undefined): AssetTypeIconName {
  return icon !== undefined && Object.hasOwn(assetTypeIcons, icon) ? (icon as AssetTypeIconName) : 'pin';
}
