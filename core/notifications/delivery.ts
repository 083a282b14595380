import type { QuietHours } from '../account/quietHours';
import { MINUTE_MS } from '../time/durations';
import { getLocalTime } from '../time/timeZone';
import { getColorRank, getTypeRank, isCriticalWarning } from '../warnings/severity';
import type { Warning } from '../warnings/warning';

export type WarningLevel = Pick<Warning, 'type' | 'severityColour'>;

export type DeliveryDecision =
  { action: 'send'; overrodeQuiet: boolean } | { action: 'defer'; untilMs: number };

/** Returns true if the local time at `timeMs` is in [start, end). The range may cross midnight. */
function isQuietAt({ start, end, timezone }: QuietHours, timeMs: number): boolean {
  const { time } = getLocalTime(timeMs, timezone);
  return start <= end ? time >= start && time < end : time >= start || time < end;
}

/** Tests each instant at which the range can end: its end minute, or a clock change on the hour. */
function findQuietHoursEnd(quietHours: QuietHours, nowMs: number): number {
  const endMinute = Number(quietHours.end.slice(-2));
  let timeMs = nowMs - (nowMs % MINUTE_MS);
  while (isQuietAt(quietHours, timeMs)) {
    const { minute } = getLocalTime(timeMs, quietHours.timezone);
    const nextMinute = minute < endMinute ? endMinute : 60;
    timeMs += (nextMinute - minute) * MINUTE_MS;
  }
  return timeMs;
}

export function decideDelivery(
  warning: Pick<Warning, 'code' | 'event'> & WarningLevel,
  quietHours: QuietHours | null,
  nowMs: number,
): DeliveryDecision {
  if (!quietHours?.enabled || !isQuietAt(quietHours, nowMs)) {
    return { action: 'send', overrodeQuiet: false };
  }
  if (isCriticalWarning(warning)) {
    return { action: 'send', overrodeQuiet: true };
  }
  return { action: 'defer', untilMs: findQuietHoursEnd(quietHours, nowMs) };
}

/** Returns true if the type or the color of `level` is higher than in all of `notifiedLevels`. */
export function isNewOrUpgraded(level: WarningLevel, notifiedLevels: WarningLevel[]): boolean {
  const typeRank = getTypeRank(level.type);
  const colorRank = getColorRank(level.severityColour);
  return (
    notifiedLevels.every(({ type }) => typeRank > getTypeRank(type)) ||
    notifiedLevels.every(({ severityColour }) => colorRank > getColorRank(severityColour))
  );
}
