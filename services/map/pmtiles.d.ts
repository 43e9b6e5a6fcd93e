// Metro resolves an asset import to a module id for expo-asset.
declare module '*.pmtiles' {
  const assetModule: number;
  export default assetModule;
}
