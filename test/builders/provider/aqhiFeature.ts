type Overrides = Record<string, unknown>;

function buildAqhiFeature({ coordinates = [-75.7, 45.43], ...properties }: Overrides) {
  return {
    type: 'Feature',
    geometry: { type: 'Point', coordinates },
    properties: {
      location_id: 'OTTAW',
      location_name_en: 'Ottawa Downtown',
      location_name_fr: 'Centre-ville d’Ottawa',
      ...properties,
    },
  };
}

export function buildAqhiObservationFeature(overrides: Overrides = {}) {
  return buildAqhiFeature({
    observation_datetime: '2027-07-13T20:00:00Z',
    aqhi: 2.4,
    special_notes_en: '',
    special_notes_fr: '',
    ...overrides,
  });
}

export function buildAqhiPeriod(aqhi: number | null, aqhiInSmoke: number | null = null) {
  return {
    forecast_period_en: 'Tonight',
    forecast_period_fr: 'Cette nuit',
    aqhi,
    aqhi_insmoke: aqhiInSmoke,
  };
}

/** Builds an afternoon forecast for tonight (4) and tomorrow (7). */
export function buildAqhiForecastFeature(overrides: Overrides = {}) {
  return buildAqhiFeature({
    aqhi_type: 'AQHI-Forecast-Period',
    publication_datetime: '2027-07-13T20:30:00Z',
    forecast_period: { period_2: buildAqhiPeriod(4), period_3: buildAqhiPeriod(7) },
    ...overrides,
  });
}
