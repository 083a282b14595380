import type { Feature, Geometry } from 'geojson';

/** The zooms whose tiles hold a feature. Its other properties are written to those tiles. */
export interface ZoomRange {
  minZoom: number;
  maxZoom?: number;
}

export type LayerFeature<Shape extends Geometry = Geometry> = Feature<Shape, ZoomRange>;
