import { aqhiReadingSchema } from '@nordet/core/aqhi/aqhiReading';
import { MINUTE_MS } from '@nordet/core/time/durations';
import { formatTimestamp } from '@nordet/core/time/timestamp';
import { warningSchema } from '@nordet/core/warnings/warning';
import { weatherSchema } from '@nordet/core/weather/weather';
import { wildfireSchema } from '@nordet/core/wildfires/wildfire';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { ZodError } from 'zod';

import { parseCapBulletins } from '../../../server/alertStream/capBulletins';
import { parseAqhiForecasts, parseAqhiObservations } from '../../../server/aqhi/aqhiParser';
import { createAqhiSnapshot } from '../../../server/aqhi/aqhiSnapshot';
import { FeedError } from '../../../server/feeds/feedError';
import { parseAlerts } from '../../../server/warnings/alertParser';
import { composeWarnings } from '../../../server/warnings/warningComposition';
import { parseCityPage } from '../../../server/weather/cityPageParser';
import { parseWildfirePage } from '../../../server/wildfires/wildfireParser';
import { parseLayerTimes } from '../../../server/wms/capabilities';
import { OTTAWA } from '../../builders/points';
import { buildAlertFeature } from '../../builders/provider/alertFeature';
import {
  buildAqhiForecastFeature,
  buildAqhiObservationFeature,
} from '../../builders/provider/aqhiFeature';
import { buildCapDocument } from '../../builders/provider/capDocument';
import { buildCityPage } from '../../builders/provider/cityPage';
import { buildCollectionBody } from '../../builders/provider/featureCollection';
import { buildCiffcFeature, buildNrcanFeature } from '../../builders/provider/fireFeature';
import { buildCapabilities } from '../../builders/wms';
import { TEST_NOW, TEST_NOW_MS } from '../../support/fakeClock';
import { createMutationArbitrary, EDGE_VALUES } from '../../support/mutations';

function assertProperty<Input>(inputs: fc.Arbitrary<Input>, checkInput: (input: Input) => void) {
  fc.assert(fc.property(inputs, checkInput), { seed: 1, numRuns: 300 });
}

/** Generates the proper prefixes of `xml`. */
function createPrefixArbitrary(xml: string) {
  return fc.nat(xml.trimEnd().length - 1).map((length) => xml.slice(0, length));
}

describe('whatever one value of a record holds, the app accepts', () => {
  it('the city weather', () => {
    assertProperty(createMutationArbitrary(buildCityPage()), (feature) => {
      expect(weatherSchema.nullable().safeParse(parseCityPage(feature)).error).toBeUndefined();
    });
  });

  it('the alerts', () => {
    assertProperty(createMutationArbitrary(buildAlertFeature()), (feature) => {
      const { records } = parseAlerts(buildCollectionBody([feature, buildAlertFeature()]));

      expect(
        warningSchema.array().min(1).safeParse(composeWarnings(records)).error,
      ).toBeUndefined();
    });
  });

  it.each([
    ['observations', parseAqhiObservations, buildAqhiObservationFeature],
    ['forecasts', parseAqhiForecasts, buildAqhiForecastFeature],
  ])('the AQHI %s', (_name, parseCollection, buildFeature) => {
    assertProperty(createMutationArbitrary(buildFeature()), (feature) => {
      const { items } = parseCollection(
        buildCollectionBody([
          feature,
          buildFeature({ location_id: 'OTHER', coordinates: [-75.9, 45.4] }),
        ]),
      );

      const reading = createAqhiSnapshot(items).findReading(OTTAWA, TEST_NOW_MS);
      expect(aqhiReadingSchema.safeParse(reading).error).toBeUndefined();
    });
  });

  it.each([
    ['ciffc', buildCiffcFeature()],
    ['nrcan', buildNrcanFeature()],
  ] as const)('the wildfires of %s', (source, validFeature) => {
    assertProperty(createMutationArbitrary(validFeature), (feature) => {
      const body = buildCollectionBody([feature, validFeature]);

      const { fires } = parseWildfirePage({ body, source, nowMs: TEST_NOW_MS });

      expect(wildfireSchema.array().min(1).safeParse(fires).error).toBeUndefined();
    });
  });
});

describe('a CAP document', () => {
  const xml = buildCapDocument();

  it('is rejected wherever it is truncated', () => {
    assertProperty(createPrefixArbitrary(xml), (prefix) => {
      expect(() => parseCapBulletins(prefix)).toThrow();
    });
  });

  it('is rejected or gives valid warnings, whatever one element holds', () => {
    const elementTexts = fc.constantFrom(...xml.matchAll(/(?<=>)[^<\s][^<]*/g));
    const replacements = fc.constantFrom(...EDGE_VALUES);

    function parseRecords(document: string) {
      try {
        return parseCapBulletins(document).flatMap(({ records }) => records ?? []);
      } catch (error) {
        expect(error).toBeOneOf([expect.any(FeedError), expect.any(ZodError)]);
        return [];
      }
    }

    assertProperty(fc.tuple(elementTexts, replacements), ([{ 0: text, index }, replacement]) => {
      const records = parseRecords(
        xml.slice(0, index) + replacement + xml.slice(index + text.length),
      );

      expect(warningSchema.array().safeParse(composeWarnings(records)).error).toBeUndefined();
    });
  });
});

describe('a capabilities document', () => {
  function parseDimension(timeDimension: string) {
    return parseLayerTimes(Buffer.from(buildCapabilities('Radar', timeDimension)), 'Radar');
  }

  it('is rejected wherever it is truncated', () => {
    assertProperty(createPrefixArbitrary(buildCapabilities('Radar', TEST_NOW)), (prefix) => {
      expect(() => parseLayerTimes(Buffer.from(prefix), 'Radar')).toThrow();
    });
  });

  it('gives each advertised time once, oldest first', () => {
    const stepCounts = fc.integer({ min: 1, max: 40 });
    const stepsMinutes = fc.integer({ min: 1, max: 60 });

    assertProperty(fc.tuple(stepCounts, stepsMinutes), ([length, stepMinutes]) => {
      const times = Array.from({ length }, (_, index) =>
        formatTimestamp(TEST_NOW_MS + index * stepMinutes * MINUTE_MS),
      );
      const interval = `${times[0]}/${times.at(-1)}/PT${stepMinutes}M`;

      expect(parseDimension(`${times.at(-1)},${interval}`)).toEqual(times);
    });
  });

  it('is rejected if its intervals together have more than 1,000 steps', () => {
    const interval = '2027-07-13T00:00:00Z/2027-07-13T10:00:00Z/PT1M';

    expect(() => parseDimension(`${interval},${interval}`)).toThrow('more than 1000 steps');
  });
});
