import type { Coordinates } from '@nordet/core/geo/coordinates';
import type { Feature, GeoJsonProperties } from 'geojson';

import type { GeoJsonSource } from '../../services/map/mapRenderer';

export function buildGeoJsonSource(features: Feature[]): GeoJsonSource {
  return { type: 'geojson', data: { type: 'FeatureCollection', features } };
}

export function buildPointFeature(
  { lat, lon }: Coordinates,
  properties: GeoJsonProperties = {},
): Feature {
  return { type: 'Feature', properties, geometry: { type: 'Point', coordinates: [lon, lat] } };
}

export function buildLineFeature(points: Coordinates[], properties: GeoJsonProperties): Feature {
  const coordinates = points.map(({ lat, lon }) => [lon, lat]);
  return { type: 'Feature', properties, geometry: { type: 'LineString', coordinates } };
}
