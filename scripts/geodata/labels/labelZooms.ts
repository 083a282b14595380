import { range } from 'd3-array';
import Flatbush from 'flatbush';
import type { Position } from 'geojson';

import { projectToPixels } from '../tiles/tileGrid';

export interface LabelCandidate {
  name: string;
  position: Position;
  score: number;
  /** Shows the label from this zoom, whatever is near it. */
  fixedZoom?: number;
}

const MIN_LABEL_ZOOM = 2;
/** The camera's maximum zoom, one past the last zoom that has tiles. */
const MAX_LABEL_ZOOM = 10;
const BOX_HEIGHT_PX = 40;
const MIN_BOX_WIDTH_PX = 66;
const MAX_BOX_WIDTH_PX = 110;
const CHARACTER_WIDTH_PX = 7.5;
/** A hidden candidate hides a nearby one only if its score is at least this many times higher. */
const MIN_BLOCKING_SCORE_RATIO = 1.5;

function getBox(
  { name, position }: LabelCandidate,
  zoom: number,
): [number, number, number, number] {
  const [x, y] = projectToPixels(position, zoom);
  const width = Math.min(
    MAX_BOX_WIDTH_PX,
    Math.max(MIN_BOX_WIDTH_PX, name.length * CHARACTER_WIDTH_PX),
  );
  return [x - width / 2, y - BOX_HEIGHT_PX, x + width / 2, y];
}

/**
 * Returns the first zoom at which each of `candidates`, sorted by descending score, has room.
 * A larger neighbor blocks a candidate even while hidden; otherwise Lévis would replace Québec.
 */
export function assignLabelZooms<Candidate extends LabelCandidate>(
  candidates: Candidate[],
): Map<Candidate, number> {
  const zooms = new Map<Candidate, number>();
  for (const candidate of candidates) {
    if (candidate.fixedZoom !== undefined) {
      zooms.set(candidate, candidate.fixedZoom);
    }
  }
  for (const zoom of range(MIN_LABEL_ZOOM, MAX_LABEL_ZOOM + 1)) {
    const boxIndex = new Flatbush(candidates.length);
    candidates.forEach((candidate) => boxIndex.add(...getBox(candidate, zoom)));
    boxIndex.finish();
    for (const candidate of candidates.filter((other) => !zooms.has(other))) {
      const isBlocked = boxIndex
        .search(...getBox(candidate, zoom))
        .map((index) => candidates[index])
        .some(
          (other) => zooms.has(other) || other.score >= candidate.score * MIN_BLOCKING_SCORE_RATIO,
        );
      if (!isBlocked) {
        zooms.set(candidate, zoom);
      }
    }
  }
  return zooms;
}
