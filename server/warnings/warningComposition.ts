import { compareSeverity } from '@nordet/core/warnings/severity';
import type { Warning, WarningShape } from '@nordet/core/warnings/warning';
import { composeWarning } from '@nordet/core/warnings/warningAreas';

import type { AlertRecord } from './alertParser';
import type { StoredAlertRecord } from './warningRepository';

/** Sorts active records first, then the most severe. An update can change an alert's type. */
function compareRecords(left: AlertRecord, right: AlertRecord): number {
  return (
    Number(right.area.status === 'active') - Number(left.area.status === 'active') ||
    compareSeverity({ ...left.identity, ...left.area }, { ...right.identity, ...right.area })
  );
}

function composeGroups(
  records: AlertRecord[],
  getGroupKey: (record: AlertRecord) => string,
): Warning[] {
  const groupsByKey = new Map<string, AlertRecord[]>();
  for (const record of records) {
    const key = getGroupKey(record);
    const group = groupsByKey.get(key) ?? [];
    group.push(record);
    groupsByKey.set(key, group);
  }
  return [...groupsByKey.values()]
    .flatMap((group) => {
      const [{ identity }] = group.toSorted(compareRecords);
      const areas = group.map(({ area }) => area);
      return composeWarning(identity, areas) ?? [];
    })
    .sort(compareSeverity);
}

/** Returns one warning for each alert id in `records`, most severe first. */
export function composeWarnings(records: AlertRecord[]): Warning[] {
  return composeGroups(records, ({ identity }) => identity.id);
}

/** Returns one simplified shape for each alert id and colour in `records`, most severe first. */
export function composeShapes(records: StoredAlertRecord[]): WarningShape[] {
  const simplifiedRecords = records.map(({ identity, area, simplifiedPolygon }) => ({
    identity,
    area: { ...area, polygon: simplifiedPolygon },
  }));
  const warnings = composeGroups(
    simplifiedRecords,
    ({ identity, area }) => `${identity.id}_${area.severityColour}`,
  );
  return warnings.map((warning) => ({
    id: warning.id,
    type: warning.type,
    event: warning.event,
    eventFr: warning.eventFr,
    severityColour: warning.severityColour,
    expiresAt: warning.expiresAt,
    hazardEndsAt: warning.hazardEndsAt,
    polygon: warning.polygon,
  }));
}
