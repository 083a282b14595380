export function buildCollectionBody(features: unknown[], numberMatched = features.length) {
  return Buffer.from(JSON.stringify({ type: 'FeatureCollection', features, numberMatched }));
}
