import { point } from '@turf/helpers';
import type { Feature, Point, Position } from 'geojson';

import type { ZoomRange } from '../layers/layerFeature';

export interface LabelProperties extends ZoomRange {
  name: string;
  /** The style falls back to `name` if this is absent. */
  name_fr?: string;
}

export type Label = Feature<Point, LabelProperties>;

function replaceApostrophes(text: string): string {
  return text.replaceAll("'", '’');
}

export function buildLabel<Properties extends LabelProperties>(
  position: Position,
  properties: Properties,
): Label {
  const { name, name_fr: nameFr = name, minZoom, ...otherProperties } = properties;
  return point(position, {
    ...otherProperties,
    minZoom,
    name: replaceApostrophes(name),
    ...(nameFr !== name && { name_fr: replaceApostrophes(nameFr) }),
  });
}
