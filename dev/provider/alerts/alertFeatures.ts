import { randomUUID } from 'node:crypto';

import { HOUR_MS } from '@nordet/core/time/durations';
import type { SeverityColour } from '@nordet/core/warnings/warning';
import type { Feature } from 'geojson';

import { floorToStep, type Bilingual } from '../wireFormat';
import { ALERT_TEMPLATES } from './alertTemplates';
import { ALERT_TEXTS } from './alertTexts';
import type { SampleAlert } from './sampleAlert';

interface Bulletin {
  publishedAtMs: number;
  status: Bilingual;
}

const FRENCH_COLORS: Record<SeverityColour, string> = {
  yellow: 'jaune',
  orange: 'orange',
  red: 'rouge',
};

const IMPACTS: Record<SeverityColour, Bilingual> = {
  yellow: { en: 'Moderate', fr: 'modéré' },
  orange: { en: 'High', fr: 'élevé' },
  red: { en: 'Extreme', fr: 'extrême' },
};

/** An active alert is published again halfway to its expiry, so it never lapses. */
function getLatestBulletin({ kind, issuedAtMs, endedAtMs }: SampleAlert, timeMs: number): Bulletin {
  if (endedAtMs !== null) {
    return { publishedAtMs: endedAtMs, status: { en: 'ended', fr: 'terminé' } };
  }
  const intervalMs = (ALERT_TEMPLATES[kind].durationHours * HOUR_MS) / 2;
  const elapsedMs = floorToStep(timeMs - issuedAtMs, intervalMs);
  return {
    publishedAtMs: issuedAtMs + elapsedMs,
    status: elapsedMs > 0 ? { en: 'continued', fr: 'maintenu' } : { en: 'issued', fr: 'émis' },
  };
}

/** Returns one `weather-alerts` feature for each area of `alert`. */
export function createAlertFeatures(alert: SampleAlert, timeMs: number): Feature[] {
  const { id, kind, color } = alert;
  const { code, type, name, shortName, leadHours = 0, durationHours } = ALERT_TEMPLATES[kind];
  const { publishedAtMs, status } = getLatestBulletin(alert, timeMs);

  function formatTimeAfter(hourCount: number): string {
    return new Date(publishedAtMs + hourCount * HOUR_MS).toISOString();
  }

  return alert.areas.map((area) => ({
    type: 'Feature',
    // The provider gives a forecaster's polygon a new random suffix at each reload.
    id: `${id}_${area.zoneId ?? randomUUID()}`,
    geometry: { type: 'Polygon', coordinates: [[...area.vertices, area.vertices[0]]] },
    properties: {
      alert_code: code,
      alert_type: type,
      alert_name_en: name.en,
      alert_name_fr: name.fr,
      alert_short_name_en: shortName.en,
      alert_short_name_fr: shortName.fr,
      publication_datetime: formatTimeAfter(0),
      expiration_datetime: formatTimeAfter(durationHours),
      validity_datetime: formatTimeAfter(leadHours),
      event_end_datetime: formatTimeAfter(leadHours + durationHours),
      alert_text_en: ALERT_TEXTS[kind].en.join('\n\n'),
      alert_text_fr: ALERT_TEXTS[kind].fr.join('\n\n'),
      risk_colour_en: color,
      risk_colour_fr: color && FRENCH_COLORS[color],
      confidence_en: color && 'High',
      confidence_fr: color && 'élevée',
      impact_en: color && IMPACTS[color].en,
      impact_fr: color && IMPACTS[color].fr,
      feature_name_en: area.name.en,
      feature_name_fr: area.name.fr,
      province: area.province,
      status_en: status.en,
      status_fr: status.fr,
      feature_id: area.zoneId,
    },
  }));
}
