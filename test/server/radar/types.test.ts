import { describe, expect, it } from 'vitest';

import { TYPE_CODES } from '../../../server/radar/raster/pixelCodes';
import { OTTAWA } from '../../builders/points';
import { TEST_NOW } from '../../support/fakeClock';
import { listTimes } from '../../support/stubWms';
import { createRadarServer, fetchTileAlpha } from './radarServer';

const SNOW = { center: OTTAWA, radiusKm: 10, color: '#7fe0ec' };
const FREEZING_RAIN = { ...SNOW, color: '#fecbc8' };

/** The type layer has snow at the previous step, and has not yet published TEST_NOW's freezing rain. */
async function createServerWithLaggingType() {
  const server = await createRadarServer();
  server.wms.type.times = listTimes(-6);
  server.wms.type.listDiscs = (time) => [time === TEST_NOW ? FREEZING_RAIN : SNOW];
  return server;
}

describe('precipitation type', () => {
  it('comes from the previous step while the type layer lags', async () => {
    const { pollFrames, readPixel } = await createServerWithLaggingType();

    await pollFrames();

    expect(await readPixel(OTTAWA)).toMatchObject({ typeCode: TYPE_CODES.snow });
  });

  it('is corrected when the type layer catches up', async () => {
    const { wms, pollFrames, readPixel } = await createServerWithLaggingType();
    await pollFrames();
    wms.type.times = listTimes(-6, 0);

    await pollFrames();

    expect(await readPixel(OTTAWA)).toMatchObject({ typeCode: TYPE_CODES.freezingRain });
  });

  it('changes the tile URL of a corrected frame', async () => {
    const { wms, pollFrames } = await createServerWithLaggingType();
    const [firstVersion] = await pollFrames();
    wms.type.times = listTimes(-6, 0);

    const [secondVersion] = await pollFrames();

    expect(secondVersion.tileTemplate).not.toBe(firstVersion.tileTemplate);
  });

  it('still serves the earlier tile URL of a corrected frame', async () => {
    const { wms, pollFrames } = await createServerWithLaggingType();
    const [firstVersion] = await pollFrames();
    wms.type.times = listTimes(-6, 0);

    await pollFrames();

    expect(await fetchTileAlpha(firstVersion.tileTemplate, OTTAWA)).toBe(255);
  });

  it('keeps the stored frame when the correction fails', async () => {
    const { wms, pollFrames } = await createServerWithLaggingType();
    const frames = await pollFrames();
    wms.type.times = listTimes(-6, 0);
    wms.type.failingTimes = [TEST_NOW];

    expect(await pollFrames()).toEqual(frames);
  });

  it('comes from the previous frame while the type layer is unavailable', async () => {
    const { wms, pollFrames, readPixel } = await createServerWithLaggingType();
    wms.setRadarTimes(listTimes(-6));
    await pollFrames();
    wms.setRadarTimes(listTimes(-6, 0));
    wms.type.times = [];

    await pollFrames();

    expect(await readPixel(OTTAWA)).toMatchObject({ time: TEST_NOW, typeCode: TYPE_CODES.snow });
  });

  it('is unknown when no recent step has it', async () => {
    const { wms, pollFrames, readPixel } = await createRadarServer();
    wms.type.times = listTimes(-120);

    await pollFrames();

    expect(await readPixel(OTTAWA)).toMatchObject({ typeCode: TYPE_CODES.unknown });
  });
});
