import { REWIND_DURATION_MS } from '@nordet/core/rewind/rewindSteps';
import { HOUR_MS, MINUTE_MS } from '@nordet/core/time/durations';

/** Counted back from the newest frame, so that the last loop stays during an outage. */
export const LOOP_DURATION_MS = HOUR_MS;

/** Tiles stay public a little longer than the loop, for a client that holds an older frame list. */
export const PUBLIC_TILES_DURATION_MS = LOOP_DURATION_MS + 30 * MINUTE_MS;

export const RETENTION_MS = REWIND_DURATION_MS;
