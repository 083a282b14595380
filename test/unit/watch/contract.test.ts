// The Swift and Kotlin tests read these fixtures. `vitest --update` rewrites them.
import { createWatchConfig } from '@nordet/core/watch/createWatchConfig';
import { watchConfigSchema } from '@nordet/core/watch/watchConfig';
import { watchSummarySchema } from '@nordet/core/watch/watchSummary';
import { expect, it } from 'vitest';

import { buildAqhiReading } from '../../builders/aqhi';
import { buildEnvelope } from '../../builders/envelope';
import { buildStormCell } from '../../builders/hazards';
import { buildNowcast } from '../../builders/nowcast';
import { COTTAGE, HOME } from '../../builders/savedPlace';
import { buildWarning } from '../../builders/warning';
import { buildWatchSummary } from '../../builders/watchSummary';

const NOT_COVERED = buildEnvelope(null, { status: 'not-covered' });
const UNAVAILABLE = buildEnvelope(null, { status: 'unavailable', fetchedAt: null });

const SUMMARIES = {
  'summary-storm': buildWatchSummary({
    warnings: buildEnvelope([buildWarning()]),
    aqhi: buildEnvelope(buildAqhiReading({ value: 4 })),
    nowcast: buildEnvelope(buildNowcast([{ startMinute: 20 }])),
    storms: buildEnvelope([buildStormCell()]),
  }),
  'summary-calm': buildWatchSummary(),
  'summary-no-radar-fr': buildWatchSummary(
    { aqhi: NOT_COVERED, nowcast: NOT_COVERED, storms: NOT_COVERED },
    'fr',
  ),
  'summary-unavailable': buildWatchSummary({
    warnings: UNAVAILABLE,
    weather: UNAVAILABLE,
    aqhi: UNAVAILABLE,
    nowcast: UNAVAILABLE,
    storms: UNAVAILABLE,
  }),
};

const apiUrl = 'https://api.nordet.example';
const CONFIGS = {
  config: createWatchConfig({
    apiUrl,
    locale: 'en',
    proExpiresAt: '2027-07-14T00:00:00Z',
    places: [
      { ...HOME, id: 'home' },
      { ...COTTAGE, id: 'cottage' },
    ],
  }),
  'config-empty-fr': createWatchConfig({ apiUrl, locale: 'fr', proExpiresAt: null, places: [] }),
};

function serializeFixture(value: unknown) {
  return `${JSON.stringify(value, null, 2)}\n`;
}

it.each(Object.entries(SUMMARIES))('composes the fixture %s', async (name, summary) => {
  const json = serializeFixture(watchSummarySchema.parse(summary));

  await expect(json).toMatchFileSnapshot(`../../fixtures/watch/${name}.json`);
});

it.each(Object.entries(CONFIGS))('creates the fixture %s', async (name, config) => {
  const json = serializeFixture(watchConfigSchema.parse(config));

  await expect(json).toMatchFileSnapshot(`../../fixtures/watch/${name}.json`);
});
