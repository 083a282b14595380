type Overrides = Record<string, unknown>;

export function buildPair(en: unknown, fr = en) {
  return { en, fr };
}

export function buildMeasurement(value: unknown) {
  return { value: buildPair(value) };
}

export function buildCurrentConditions(overrides: Overrides = {}) {
  return {
    timestamp: buildPair('2027-07-13T20:00:00Z'),
    station: { value: buildPair('Ottawa Airport', 'Aéroport d’Ottawa') },
    condition: buildPair('Sunny', 'Ensoleillé'),
    iconCode: { format: 'gif', value: 0 },
    temperature: buildMeasurement(27.4),
    dewpoint: buildMeasurement(19.1),
    relativeHumidity: buildMeasurement(61),
    pressure: buildMeasurement(100.8),
    wind: {
      speed: buildMeasurement(22),
      gust: buildMeasurement(37),
      direction: { value: buildPair('SW', 'SO') },
    },
    ...overrides,
  };
}

/** Builds a day or night period from its name, such as "Tuesday night". */
export function buildForecastPeriod(name: string, overrides: Overrides = {}) {
  const [temperatureClass, tempC] = name.endsWith('night') ? ['low', 17] : ['high', 29];
  return {
    period: { value: buildPair(name) },
    textSummary: buildPair('Cloudy.', 'Nuageux.'),
    abbreviatedForecast: { icon: { value: 10 }, textSummary: buildPair('Cloudy', 'Nuageux') },
    temperatures: {
      temperature: [{ class: buildPair(temperatureClass), value: buildPair(tempC) }],
    },
    ...overrides,
  };
}

export function buildForecastGroup(forecasts: unknown[], issuedAt = '2027-07-13T19:30:00Z') {
  return { timestamp: buildPair(issuedAt), forecasts };
}

export function buildForecastHour(overrides: Overrides = {}) {
  return {
    timestamp: '2027-07-13T21:00:00Z',
    condition: buildPair('Showers', 'Averses'),
    iconCode: { value: 12 },
    temperature: buildMeasurement(26),
    lop: buildMeasurement(70),
    ...overrides,
  };
}

export function buildHourlyGroup(hourlyForecasts: unknown[]) {
  return { timestamp: buildPair('2027-07-13T15:30:00Z'), hourlyForecasts };
}

/** Builds one record of `citypageweather-realtime`: Ottawa, current at TEST_NOW. */
export function buildCityPage({ coordinates = [-75.69, 45.4], ...overrides }: Overrides = {}) {
  const properties = {
    identifier: 'on-118',
    name: buildPair('Ottawa (Kanata - Orléans)'),
    lastUpdated: '2027-07-13T20:02:00Z',
    currentConditions: buildCurrentConditions(),
    forecastGroup: buildForecastGroup([
      buildForecastPeriod('Tuesday night'),
      buildForecastPeriod('Wednesday'),
    ]),
    hourlyForecastGroup: buildHourlyGroup([buildForecastHour()]),
    riseSet: {
      sunrise: buildPair('2027-07-13T09:27:00Z'),
      sunset: buildPair('2027-07-14T00:49:00Z'),
    },
    ...overrides,
  };
  const geometry = { type: 'Point', coordinates };
  return { type: 'Feature', id: properties.identifier, geometry, properties };
}
