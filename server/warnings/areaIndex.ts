import { CELL_SIZE_DEG, type Coordinates } from '@nordet/core/geo/coordinates';
import type { MultiPolygon } from '@nordet/core/geo/geometry';
import { isPointInArea } from '@nordet/core/warnings/warningAreas';
import { bbox } from '@turf/bbox';
import { bboxClip } from '@turf/bbox-clip';
import Flatbush from 'flatbush';

type Bounds = [west: number, south: number, east: number, north: number];

export interface AreaIndex {
  /** Returns the indexes of the polygons that touch the grid cell centered on `point`, in order. */
  searchCell(point: Coordinates): number[];
  /** Returns the indexes of the polygons that contain `point`. */
  searchPoint(point: Coordinates): number[];
}

function getCellBounds({ lat, lon }: Coordinates): Bounds {
  const halfSizeDeg = CELL_SIZE_DEG / 2;
  return [lon - halfSizeDeg, lat - halfSizeDeg, lon + halfSizeDeg, lat + halfSizeDeg];
}

/** Returns true if `polygon` contains `point`, or its outline enters the cell centered on `point`. */
function isTouchingCell(polygon: MultiPolygon, point: Coordinates): boolean {
  if (isPointInArea(point, { polygon })) {
    return true;
  }
  const clippedOutline = bboxClip(
    { type: 'MultiLineString', coordinates: polygon.coordinates.flat() },
    getCellBounds(point),
  );
  return clippedOutline.geometry.coordinates.length > 0;
}

export function createAreaIndex(polygons: MultiPolygon[]): AreaIndex {
  if (polygons.length === 0) {
    return { searchCell: () => [], searchPoint: () => [] };
  }
  const tree = new Flatbush(polygons.length);
  for (const polygon of polygons) {
    const [west, south, east, north] = bbox(polygon);
    tree.add(west, south, east, north);
  }
  tree.finish();
  return {
    searchCell: (point) =>
      tree
        .search(...getCellBounds(point), (index) => isTouchingCell(polygons[index], point))
        .sort((left, right) => left - right),
    searchPoint: (point) =>
      tree.search(point.lon, point.lat, point.lon, point.lat, (index) =>
        isPointInArea(point, { polygon: polygons[index] }),
      ),
  };
}
