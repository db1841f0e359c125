declare module '*.pbf' {
  const assetId: number;
  export default assetId;
}

declare module '*.sheet' {
  const assetId: number;
  export default assetId;
}
