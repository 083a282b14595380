import { describe, expect, it } from 'vitest';

import { DRY_CODE, NO_DATA_CODE } from '../../../server/radar/raster/pixelCodes';
import { BAKER_LAKE, MONTREAL, OTTAWA } from '../../builders/points';
import { TEST_NOW } from '../../support/fakeClock';
import { listTimes } from '../../support/stubWms';
import { createRadarServer, fetchTileAlpha } from './radarServer';

const COVERED_DRY_POINT = { lat: 45.9, lon: -75.7 };
const UNCOVERED_POINT = MONTREAL;

describe('radar coverage', () => {
  it('stores a covered pixel without an echo as dry', async () => {
    const { pollFrames, readPixel } = await createRadarServer();

    await pollFrames();

    expect(await readPixel(COVERED_DRY_POINT)).toMatchObject({ rateCode: DRY_CODE });
  });

  it('stores an uncovered pixel as having no data', async () => {
    const { pollFrames, readPixel } = await createRadarServer();

    await pollFrames();

    expect(await readPixel(UNCOVERED_POINT)).toMatchObject({ rateCode: NO_DATA_CODE });
  });

  it('reads a layer that paints the covered side', async () => {
    const { wms, pollFrames, readPixel } = await createRadarServer();
    wms.coverage.listDiscs = () => [{ center: OTTAWA, radiusKm: 100, color: '#b9b9b980' }];

    await pollFrames();

    expect(await readPixel(COVERED_DRY_POINT)).toMatchObject({ rateCode: DRY_CODE });
  });

  it('keeps the known polarity for a frame without echoes', async () => {
    const { wms, pollFrames, readPixel } = await createRadarServer();
    await pollFrames();
    wms.setRadarTimes(listTimes(0, 6));
    wms.rate.listDiscs = () => [];

    await pollFrames();

    expect(await readPixel(OTTAWA)).toMatchObject({ rateCode: DRY_CODE });
  });

  it('stores nothing as dry while the polarity is unknown', async () => {
    const { wms, pollFrames, readPixel } = await createRadarServer();
    wms.rate.listDiscs = () => [];

    await pollFrames();

    expect(await readPixel(OTTAWA)).toMatchObject({ rateCode: NO_DATA_CODE });
  });

  it('stores nothing as dry when the coverage layer fails', async () => {
    const { wms, pollFrames, readPixel } = await createRadarServer();
    wms.coverage.failingTimes = [TEST_NOW];

    await pollFrames();

    expect(await readPixel(COVERED_DRY_POINT)).toMatchObject({ rateCode: NO_DATA_CODE });
  });

  it('still draws echoes when the coverage layer fails', async () => {
    const { wms, pollFrames } = await createRadarServer();
    wms.coverage.failingTimes = [TEST_NOW];

    const [{ tileTemplate }] = await pollFrames();

    expect(await fetchTileAlpha(tileTemplate, OTTAWA)).toBe(255);
  });

  it('completes a frame when the coverage layer recovers', async () => {
    const { wms, pollFrames, readPixel } = await createRadarServer();
    wms.coverage.failingTimes = [TEST_NOW];
    await pollFrames();
    wms.coverage.failingTimes = [];

    await pollFrames();

    expect(await readPixel(COVERED_DRY_POINT)).toMatchObject({ rateCode: DRY_CODE });
  });
});

describe('coverage tiles', () => {
  it('leave a covered point clear', async () => {
    const { pollFrames } = await createRadarServer();

    const [{ coverageTileTemplate }] = await pollFrames();

    expect(await fetchTileAlpha(coverageTileTemplate, COVERED_DRY_POINT)).toBe(0);
  });

  it.each([
    ['out of range', UNCOVERED_POINT],
    ['outside the extent', BAKER_LAKE],
  ])('shade a point %s', async (_description, point) => {
    const { pollFrames } = await createRadarServer();

    const [{ coverageTileTemplate }] = await pollFrames();

    expect(await fetchTileAlpha(coverageTileTemplate, point)).toBeGreaterThan(0);
  });

  it('share a URL between frames with the same coverage', async () => {
    const { wms, pollFrames } = await createRadarServer();
    wms.setRadarTimes(listTimes(-6, 0));

    const [first, second] = await pollFrames();

    expect(second.coverageTileTemplate).toBe(first.coverageTileTemplate);
  });

  it('get a new URL when the coverage changes', async () => {
    const { wms, pollFrames } = await createRadarServer();
    await pollFrames();
    wms.setRadarTimes(listTimes(0, 6));
    wms.coverage.listDiscs = () => [];

    const [first, second] = await pollFrames();

    expect(second.coverageTileTemplate).not.toBe(first.coverageTileTemplate);
  });
});
