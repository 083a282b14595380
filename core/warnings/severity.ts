import {
  severityColourSchema,
  warningTypeSchema,
  type SeverityColour,
  type Warning,
  type WarningType,
} from './warning';

const CRITICAL_CODES = ['TRW', 'STW'];
// The issuer's codes for hurricane and tsunami warnings are undocumented, so match names too.
const CRITICAL_EVENT_PATTERN = /tornado|severe thunderstorm|hurricane|tsunami/i;
// These leave minutes to act, and a tornado warning usually lies inside a thunderstorm warning.
const LEADING_EVENT_PATTERN = /tornado|tsunami/i;

type RankedWarning = Pick<Warning, 'type' | 'event' | 'severityColour'> & { code?: string };

/** Returns true for tornado, severe thunderstorm, hurricane and tsunami warnings, not watches. */
export function isCriticalWarning({ type, event, code = '' }: RankedWarning): boolean {
  return (
    CRITICAL_CODES.includes(code) || (type === 'warning' && CRITICAL_EVENT_PATTERN.test(event))
  );
}

export function getColorRank(color: SeverityColour | null): number {
  return color === null ? 0 : severityColourSchema.options.indexOf(color) + 1;
}

export function getTypeRank(type: WarningType): number {
  return warningTypeSchema.options.indexOf(type);
}

function getHazardRank(warning: RankedWarning): number {
  if (!isCriticalWarning(warning)) {
    return 0;
  }
  return LEADING_EVENT_PATTERN.test(warning.event) ? 2 : 1;
}

/** Sorts tornado and tsunami warnings first, then other critical ones, then by color and type. */
export function compareSeverity(left: RankedWarning, right: RankedWarning): number {
  return (
    getHazardRank(right) - getHazardRank(left) ||
    getColorRank(right.severityColour) - getColorRank(left.severityColour) ||
    getTypeRank(right.type) - getTypeRank(left.type)
  );
}
