import { formatTimestamp, type Timestamp } from '@nordet/core/time/timestamp';
import { resolveLocalTime } from '@nordet/core/time/timeZone';
import { LRUCache } from 'lru-cache';

/** A national poll asks for the same few hundred starts more than 10,000 times. */
const startCache = new LRUCache<string, Timestamp>({
  max: 2000,
  memoMethod(key) {
    const [date, time, timeZone] = key.split(' ');
    return formatTimestamp(resolveLocalTime(date, time, timeZone));
  },
});

/** The issuer's days start at 06:00 local time, and its nights at 18:00. */
export function getPeriodStart(date: string, isNight: boolean, timeZone: string): Timestamp {
  return startCache.memo(`${date} ${isNight ? '18:00' : '06:00'} ${timeZone}`);
}
