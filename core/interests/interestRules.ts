import type { AqhiReading } from '../aqhi/aqhiReading';
import { DAY_MS } from '../time/durations';
import { addDays, getLocalTime, getWeekdayIndex, resolveLocalTime } from '../time/timeZone';
import type { Weather } from '../weather/weather';
import {
  findCold,
  findFrostLow,
  findHeat,
  findHighAqhi,
  findPrecipitation,
  findSlipperyRoads,
  findWind,
  THRESHOLDS,
  type Finding,
} from './findings';
import {
  DEFAULT_DROP_OFF_TIME,
  interestProfileSchema,
  interestSchema,
  type Interest,
  type InterestProfile,
} from './interest';
import {
  getMidpointMs,
  listAqhiSamples,
  listWeatherSamples,
  selectUpcomingSamples,
  type Sample,
} from './samples';

const ALL_PROFILES = interestProfileSchema.options;
const ALL_BUT_DRIVERS = ALL_PROFILES.filter((profile) => profile !== 'drivers');
const WEEKEND_INDEXES = [0, 6];

interface RuleContext {
  /** Past samples too. */
  allSamples: Sample[];
  recentTempsC: Weather['recentTempsC'];
  next24Hours: Sample[];
  next12Hours: Sample[];
  aqhiNext24Hours: Sample[];
  aqhiThreshold: number;
  dropOffTime: string;
  timeZone: string;
  nowMs: number;
}

interface InterestRule {
  profiles: InterestProfile[];
  findMatch(context: RuleContext): Finding | null;
}

function findFrost({ allSamples, recentTempsC, next24Hours }: RuleContext): Finding | null {
  const recentSamples = Object.entries(recentTempsC).map(([time, tempC]) => ({
    startMs: Date.parse(time),
    tempC,
  }));
  const mildSamples = [...recentSamples, ...allSamples].filter(
    ({ tempC }) => typeof tempC === 'number' && tempC > THRESHOLDS.frostPreviousHighC,
  );
  const samplesAfterMildDay = next24Hours.filter((sample) =>
    mildSamples.some(
      (mild) => mild.startMs < getMidpointMs(sample) && mild.startMs > sample.startMs - DAY_MS,
    ),
  );
  // The official low of the night comes first, so that the chip agrees with the forecast.
  return (
    findFrostLow(samplesAfterMildDay.filter(({ kind }) => kind === 'period')) ??
    findFrostLow(samplesAfterMildDay)
  );
}

/** Returns null if the next drop-off time falls on a weekend. */
function getNextDropOffMs(dropOffTime: string, timeZone: string, nowMs: number): number | null {
  const now = getLocalTime(nowMs, timeZone);
  const date = now.time <= dropOffTime ? now.date : addDays(now.date, 1);
  return WEEKEND_INDEXES.includes(getWeekdayIndex(date))
    ? null
    : resolveLocalTime(date, dropOffTime, timeZone);
}

function findDropOffHazard({
  next24Hours,
  aqhiNext24Hours,
  aqhiThreshold,
  dropOffTime,
  timeZone,
  nowMs,
}: RuleContext): Finding | null {
  const dropOffMs = getNextDropOffMs(dropOffTime, timeZone, nowMs);
  if (dropOffMs === null) {
    return null;
  }
  const coversDropOff = ({ startMs, endMs }: Sample): boolean =>
    startMs <= dropOffMs && dropOffMs < endMs;
  const hours = next24Hours.filter((sample) => sample.kind === 'hour' && coversDropOff(sample));
  const finding =
    findCold(hours) ??
    findPrecipitation(hours) ??
    findHighAqhi(aqhiNext24Hours.filter(coversDropOff), aqhiThreshold);
  return finding && { ...finding, sample: { ...finding.sample, kind: 'hour', startMs: dropOffMs } };
}

const INTEREST_RULES: Record<Interest, InterestRule> = {
  frost: { profiles: ['gardeners'], findMatch: findFrost },
  heat: { profiles: ALL_BUT_DRIVERS, findMatch: ({ next24Hours }) => findHeat(next24Hours) },
  cold: {
    profiles: ['parents', 'cyclists', 'seniors', 'outdoor-workers'],
    findMatch: ({ next24Hours }) => findCold(next24Hours),
  },
  'air-quality': {
    profiles: ALL_BUT_DRIVERS,
    findMatch: ({ aqhiNext24Hours, aqhiThreshold }) => findHighAqhi(aqhiNext24Hours, aqhiThreshold),
  },
  wind: {
    profiles: ['drivers', 'gardeners', 'cyclists', 'outdoor-workers'],
    findMatch: ({ next24Hours }) => findWind(next24Hours),
  },
  precipitation: {
    profiles: ALL_PROFILES,
    findMatch: ({ next12Hours }) => findPrecipitation(next12Hours),
  },
  'slippery-roads': {
    profiles: ['parents', 'drivers', 'cyclists', 'seniors'],
    findMatch: ({ next12Hours }) => findSlipperyRoads(next12Hours),
  },
  'school-drop-off': { profiles: ['parents'], findMatch: findDropOffHazard },
};

export function getAqhiThreshold(profile: InterestProfile | null): number {
  return profile === 'parents' || profile === 'seniors'
    ? THRESHOLDS.sensitiveAqhi
    : THRESHOLDS.aqhi;
}

/** Returns the interests of `profile` together with `placeInterests`, the most hazardous first. */
export function listInterests(
  profile: InterestProfile | null,
  placeInterests: Interest[] = [],
): Interest[] {
  return interestSchema.options.filter(
    (interest) =>
      placeInterests.includes(interest) ||
      (profile !== null && INTEREST_RULES[interest].profiles.includes(profile)),
  );
}

export interface InterestInput {
  weather: Weather | null;
  aqhi: AqhiReading | null;
  profile: InterestProfile | null;
  /** Added to the interests of `profile`. */
  placeInterests?: Interest[];
  /** "HH:mm" in `timeZone`. */
  dropOffTime?: string;
  timeZone: string;
  nowMs: number;
}

export interface InterestMatch extends Finding {
  interest: Interest;
}

/** Returns at most one match per interest, the most hazardous first. */
export function findInterestMatches({
  weather,
  aqhi,
  profile,
  placeInterests,
  dropOffTime = DEFAULT_DROP_OFF_TIME,
  timeZone,
  nowMs,
}: InterestInput): InterestMatch[] {
  const allSamples = weather ? listWeatherSamples(weather) : [];
  const context: RuleContext = {
    allSamples,
    recentTempsC: weather?.recentTempsC ?? {},
    next24Hours: selectUpcomingSamples(allSamples, nowMs, 24),
    next12Hours: selectUpcomingSamples(allSamples, nowMs, 12),
    aqhiNext24Hours: aqhi ? selectUpcomingSamples(listAqhiSamples(aqhi), nowMs, 24) : [],
    aqhiThreshold: getAqhiThreshold(profile),
    dropOffTime,
    timeZone,
    nowMs,
  };
  return listInterests(profile, placeInterests).flatMap((interest) => {
    const finding = INTEREST_RULES[interest].findMatch(context);
    return finding ? { ...finding, interest } : [];
  });
}
