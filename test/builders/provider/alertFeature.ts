import { randomUUID } from 'node:crypto';

import { buildSquare } from '../warning';

/** Builds one record of `weather-alerts`: a wind warning around Ottawa, active at TEST_NOW. */
export function buildAlertFeature({
  alertId = '1001',
  geometry = buildSquare(),
  ...overrides
}: Record<string, unknown> = {}) {
  const properties = {
    alert_code: 'WDW',
    alert_type: 'warning',
    alert_name_en: 'wind warning',
    alert_name_fr: 'avertissement de vent',
    alert_text_en: 'Gusts will reach 100 km/h.',
    alert_text_fr: 'Les rafales atteindront 100 km/h.',
    status_en: 'issued',
    risk_colour_en: 'yellow',
    publication_datetime: '2027-07-13T20:31:12.345Z',
    expiration_datetime: '2027-07-13T22:30:00.000Z',
    validity_datetime: '2027-07-13T20:30:00.000Z',
    event_end_datetime: '2027-07-13T22:00:00.000Z',
    feature_id: 'fea1-1000',
    feature_name_en: 'Ottawa North',
    feature_name_fr: 'Ottawa-Nord',
    province: 'ON',
    ...overrides,
  };
  const id = `${alertId}_${properties.feature_id || randomUUID()}`;
  return { type: 'Feature', id, geometry, properties };
}

/** Builds a polygon drawn by a forecaster, which has no zone and a new feature id on each call. */
export function buildForecasterFeature(overrides: Record<string, unknown> = {}) {
  return buildAlertFeature({
    feature_id: null,
    feature_name_en: null,
    feature_name_fr: null,
    ...overrides,
  });
}
