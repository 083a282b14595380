import type { AqhiForecastPeriod, AqhiReading } from '@nordet/core/aqhi/aqhiReading';

export function buildAqhiPeriod(overrides: Partial<AqhiForecastPeriod> = {}): AqhiForecastPeriod {
  return {
    nameEn: 'Tonight',
    nameFr: 'Ce soir et cette nuit',
    start: '2027-07-13T22:00:00Z',
    end: '2027-07-14T10:00:00Z',
    value: 3,
    valueInSmoke: null,
    ...overrides,
  };
}

/** Builds a low-risk reading for Ottawa. */
export function buildAqhiReading(overrides: Partial<AqhiReading> = {}): AqhiReading {
  const { forecast = [buildAqhiPeriod()] } = overrides;
  return {
    zoneId: 'FEVNT',
    locationNameEn: 'Ottawa',
    locationNameFr: 'Ottawa',
    value: 2,
    observedAt: '2027-07-13T20:00:00Z',
    forecast,
    forecastMax: forecast[0]?.value ?? null,
    forecastIssuedAt: '2027-07-13T20:00:00Z',
    adviceGeneral: 'A good time to be outdoors.',
    adviceGeneralFr: 'Un bon moment pour sortir.',
    adviceAtRisk: 'Keep to your usual activities.',
    adviceAtRiskFr: 'Poursuivez vos activités habituelles.',
    specialNoteEn: null,
    specialNoteFr: null,
    ...overrides,
  };
}
