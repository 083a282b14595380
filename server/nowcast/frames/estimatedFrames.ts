import { READING_MAX_AGE_MS } from '@nordet/core/feeds/staleness';
import type { RadarFrame } from '@nordet/core/radar/radarFrame';
import { MINUTE_MS } from '@nordet/core/time/durations';
import { formatTimestamp, getAgeMs } from '@nordet/core/time/timestamp';

import { COVERAGE_TILES_PATH } from '../../radar/radarFeature';
import { formatTileTemplate } from '../../radar/tiles/tileRoute';
import { HORIZON_MINUTES } from '../pointNowcast';
import type { NowcastRun } from '../runRepository';

export const ESTIMATED_TILES_PATH = '/nowcast/tiles';

const STEP_MINUTES = 6;
const MAX_LEAD_MINUTES = READING_MAX_AGE_MS.radar / MINUTE_MS + HORIZON_MINUTES;
const LEADS_MINUTES = Array.from(
  { length: Math.ceil(MAX_LEAD_MINUTES / STEP_MINUTES) },
  (_, index) => (index + 1) * STEP_MINUTES,
);

export interface FrameId {
  runId: string;
  leadMinutes: number;
}

/** Parses the id in a tile URL. Returns null if no frame can have it. */
export function parseFrameId(text: string): FrameId | null {
  const [runId] = text.split('-');
  const leadMinutes = LEADS_MINUTES.find(
    (lead) => text === formatFrameId({ runId, leadMinutes: lead }),
  );
  return leadMinutes === undefined ? null : { runId, leadMinutes };
}

function formatFrameId({ runId, leadMinutes }: FrameId): string {
  return `${runId}-${leadMinutes}`;
}

/** Returns the frames after `nowMs`, up to the first that is at least 60 minutes after it. */
export function listEstimatedFrames(
  { id: runId, frame }: NowcastRun,
  nowMs: number,
  publicUrl: string,
): RadarFrame[] {
  const radarAgeMinutes = getAgeMs(frame.time, nowMs) / MINUTE_MS;
  const endMinutes = radarAgeMinutes + HORIZON_MINUTES + STEP_MINUTES;
  const upcomingLeads = LEADS_MINUTES.filter((lead) => lead > radarAgeMinutes && lead < endMinutes);
  return upcomingLeads.map((leadMinutes) => ({
    time: formatTimestamp(Date.parse(frame.time) + leadMinutes * MINUTE_MS),
    kind: 'estimated',
    tileTemplate: formatTileTemplate(
      publicUrl + ESTIMATED_TILES_PATH,
      formatFrameId({ runId, leadMinutes }),
    ),
    coverageTileTemplate: formatTileTemplate(publicUrl + COVERAGE_TILES_PATH, frame.coverageId),
  }));
}
