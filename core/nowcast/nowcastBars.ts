import type { Nowcast, NowcastMinute } from './nowcast';
import { listUpcomingMinutes } from './nowcastOutlook';

const BAR_COUNT = 12;
const MINUTES_PER_BAR = 5;

/** Returns the wettest minute of each 5 minutes in the next hour, or null where it is unknown. */
export function listNowcastBars(nowcast: Nowcast, nowMs: number): (NowcastMinute | null)[] {
  const minutes = listUpcomingMinutes(nowcast, nowMs);
  return Array.from({ length: BAR_COUNT }, (_, barIndex) => {
    const [wettestMinute] = minutes
      .filter(({ offsetMin }) => Math.floor(offsetMin / MINUTES_PER_BAR) === barIndex)
      .sort((left, right) => right.rateMmPerHour - left.rateMmPerHour);
    return wettestMinute ?? null;
  });
}
