import { localeSchema } from '@nordet/core/locale/locale';
import { HOUR_MS } from '@nordet/core/time/durations';
import { formatTimestamp } from '@nordet/core/time/timestamp';

import { ALERT_TEMPLATES } from './alertTemplates';
import { ALERT_TEXTS } from './alertTexts';
import { formatCapPolygon, formatCapXml, formatParentUri } from './capXml';
import type { SampleAlert } from './sampleAlert';

/** Returns true if `alert` is published as a CAP document, and not in the collection. */
export function isStreamAlert({ kind }: SampleAlert): boolean {
  return kind === 'tsunami-warning';
}

/** Returns the latest CAP document of `alert`. */
export function createCapDocument(alert: SampleAlert): string {
  const { id, kind, color, issuedAtMs, endedAtMs } = alert;
  const { code, type, name, shortName, durationHours } = ALERT_TEMPLATES[kind];
  const sentAtMs = endedAtMs ?? issuedAtMs;
  const infos = localeSchema.options.map((locale) => ({
    fields: {
      language: `${locale}-CA`,
      event: shortName[locale],
      onset: formatTimestamp(issuedAtMs),
      expires: formatTimestamp(sentAtMs + durationHours * HOUR_MS),
      description: ALERT_TEXTS[kind][locale].join('\n\n'),
    },
    parameters: {
      '1.0:Alert_Type': type,
      '1.0:Alert_Name': name[locale],
      '1.1:Parent_URI': formatParentUri(code, id),
      '1.1:Alert_Location_Status': endedAtMs === null ? 'active' : 'ended',
      '1.1:Colour': color,
    },
    areas: alert.areas.map((area) => ({
      areaDesc: area.name[locale],
      polygon: formatCapPolygon([...area.vertices, area.vertices[0]]),
      geocodes: { '1.0:CLC': area.zoneId },
    })),
  }));
  const header = {
    identifier: `${id}.${sentAtMs}`,
    sent: formatTimestamp(sentAtMs),
    status: 'Actual',
    msgType: endedAtMs === null ? 'Alert' : 'Update',
  };
  return formatCapXml(header, infos);
}
