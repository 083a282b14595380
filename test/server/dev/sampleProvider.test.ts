import { HOUR_MS } from '@nordet/core/time/durations';
import { describe, expect, it } from 'vitest';

import { listCityPages } from '../../../dev/provider/cityPages/cityPageFeatures';
import { paintRate } from '../../../dev/provider/radar/layerPainters';
import { handleWmsRequest } from '../../../dev/provider/radar/wmsService';
import { parseCityPage } from '../../../server/weather/cityPageParser';
import { TEST_NOW_MS } from '../../support/fakeClock';

/** About 280 km square, around Ottawa. */
const OTTAWA_VIEW = { bbox: [-8_627_000, 5_488_000, -8_227_000, 5_888_000], width: 64, height: 64 };

function buildContext(elapsedHours = 0) {
  return {
    scenarioName: 'summer',
    startedAtMs: TEST_NOW_MS,
    timeMs: TEST_NOW_MS + elapsedHours * HOUR_MS,
  };
}

describe('city pages', () => {
  // After 13 hours it is past the morning issue in the east, and before it in the west.
  it.each([0, 13])('are complete for every community after %i hours', (elapsedHours) => {
    const pages = listCityPages(buildContext(elapsedHours)).map(parseCityPage);

    const incompletePages = pages.filter(
      (page) => !page?.observation || page.hourly.length !== 24 || page.daily.length < 12,
    );

    expect(incompletePages).toEqual([]);
  });
});

describe('radar', () => {
  it.each([-48, -7, 3, 200])('has echoes near Ottawa %i hours after the start', (elapsedHours) => {
    const pixels = paintRate(OTTAWA_VIEW, buildContext(elapsedHours));

    expect(pixels.some((byte) => byte !== 0)).toBe(true);
  });

  it('rejects a time that is not advertised, as XML under HTTP 200', async () => {
    const query = {
      request: 'GetMap',
      layers: 'RADAR_1KM_RRAI',
      crs: 'EPSG:3857',
      bbox: OTTAWA_VIEW.bbox.join(','),
      width: '64',
      height: '64',
      time: '2027-07-13T20:35:00Z',
    };

    const response = await handleWmsRequest(query, () => buildContext());

    expect(response).toMatchObject({ status: 200, body: expect.stringContaining('NoMatch') });
  });
});
