import { describe, expect, it } from 'vitest';

import { computeCsi, poolScores, scoreForecasts } from '../../../benchmarks/nowcast/scoring';
import { NO_DATA_CODE } from '../../../server/radar/raster/pixelCodes';
import { buildCodeRaster } from '../../builders/movingEchoes';

const WET_HOUR = [1, 1, 1, 1, 1, 1];
const DRY_HOUR = [0, 0, 0, 0, 0, 0];

/** Scores one pixel that is dry at the analysis, from its codes at each 10-minute step. */
function scorePixel(codes: { forecast: number[]; observed: number[] }) {
  const [inputs, observations, forecasts] = [[0], codes.observed, codes.forecast].map((series) =>
    series.map((code) => buildCodeRaster([[code]])),
  );
  return scoreForecasts(
    { name: 'pixel', stepMinutes: 10, kmPerPixel: 1, inputs, observations },
    forecasts,
  );
}

describe('scoreForecasts', () => {
  it('counts a forecast with no data as dry', () => {
    const { events } = scorePixel({ forecast: Array(6).fill(NO_DATA_CODE), observed: WET_HOUR });

    expect(events[0]).toEqual({ hits: 0, misses: 1, falseAlarms: 0 });
  });

  it('excludes a pixel with no data in any observation', () => {
    const { events } = scorePixel({ forecast: WET_HOUR, observed: [1, 1, 1, 1, 1, NO_DATA_CODE] });

    expect(events[0]).toEqual({ hits: 0, misses: 0, falseAlarms: 0 });
  });

  it('measures the onset error between the first wet steps', () => {
    const score = scorePixel({ forecast: [0, 1, 0, 1, 1, 1], observed: [0, 0, 0, 1, 1, 1] });

    expect(score.onsetErrorSumMinutes).toBe(20);
  });
});

describe('poolScores', () => {
  it('sums counts before the CSI is computed', () => {
    const hit = scorePixel({ forecast: WET_HOUR, observed: WET_HOUR });
    const falseAlarm = scorePixel({ forecast: WET_HOUR, observed: DRY_HOUR });

    const { events } = poolScores([poolScores([hit, hit, hit]), falseAlarm]);

    expect(computeCsi(events[0])).toBe(0.75);
  });
});
