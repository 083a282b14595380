import { getDistanceKm } from '@nordet/core/geo/coordinates';
import { HOUR_MS, MINUTE_MS } from '@nordet/core/time/durations';
import { beforeEach, describe, expect, it } from 'vitest';

import { BAKER_LAKE, KELOWNA, MONTREAL, OTTAWA, VANCOUVER } from '../../builders/points';
import { startSampleTestServer } from './sampleTestServer';

const IQALUIT = { lat: 63.7467, lon: -68.517 };
const BROCKVILLE = { lat: 44.59, lon: -75.69 };
const SCENARIO_TIMEOUT_MS = 3 * MINUTE_MS;

const { controls, fetchBody } = await startSampleTestServer();

async function fetchAlertCodes(point) {
  const { data } = await fetchBody('/warnings', point);
  return data.map(({ code }) => code);
}

describe('summer scenario', () => {
  beforeEach(() => controls.startScenario('summer'), SCENARIO_TIMEOUT_MS);

  it('is ingested by every feed', async () => {
    expect(await fetchBody('/health')).toMatchObject({ status: 'ok' });
  });

  it('has a thunderstorm warning and a watch over Ottawa', async () => {
    expect(await fetchAlertCodes(OTTAWA)).toEqual(['STW', 'STV']);
  });

  it('has a healthy alert stream', async () => {
    expect((await fetchBody('/health')).feeds.alertStream.status).toBe('fresh');
  });

  it('issues a tsunami warning on the stream', async () => {
    await controls.setFeedCondition('warnings', { mode: 'failing', ageMs: 0 });

    await controls.issueAlert({ kind: 'tsunami-warning', position: VANCOUVER });

    expect(await fetchAlertCodes(VANCOUVER)).toContain('TSW');
  });

  it('ends a tsunami warning on the stream', async () => {
    const id = await controls.issueAlert({ kind: 'tsunami-warning', position: VANCOUVER });

    await controls.endAlert(id);

    expect(await fetchAlertCodes(VANCOUVER)).not.toContain('TSW');
  });

  it('takes the alert stream down', async () => {
    await controls.setFeedCondition('alertStream', { mode: 'aged', ageMs: HOUR_MS });

    expect((await fetchBody('/warnings', VANCOUVER)).unavailableHazards).toEqual(['tsunami']);
  });

  it('brings rain to Ottawa in about 20 minutes', async () => {
    const { data } = await fetchBody('/nowcast', OTTAWA);

    const { offsetMin } = data.minutes.find(({ type }) => type === 'rain');

    expect(Math.abs(offsetMin - 20)).toBeLessThanOrEqual(2);
  });

  it('has storm cells that move at the speed of their weather system', async () => {
    const { data } = await fetchBody('/storms', OTTAWA);

    expect(data[0].speedKmh).toBeCloseTo(60, -1);
  });

  it('has lightning within 30 km of Ottawa', async () => {
    const { data } = await fetchBody('/lightning', OTTAWA);

    expect(Math.min(...data.map((cell) => getDistanceKm(cell, OTTAWA)))).toBeLessThan(30);
  });

  it('gives the watch every reading for Ottawa', async () => {
    expect(await fetchBody('/watch/summary', OTTAWA)).toMatchObject({
      alerts: { current: { value: '2' } },
      temperature: { current: { style: 'normal' } },
      aqhi: { current: { style: 'normal' } },
      rain: { current: { rowText: 'Rain in\u00a0~20\u00a0min' } },
      storm: { current: { value: expect.stringMatching(/km$/) } },
    });
  });

  it('has no radar at Iqaluit', async () => {
    expect(await fetchBody('/nowcast', IQALUIT)).toMatchObject({ status: 'not-covered' });
  });

  it('has an out-of-control fire 34 km from Kelowna', async () => {
    const { data } = await fetchBody('/wildfires', KELOWNA);

    const fire = data.find(({ stage }) => stage === 'out-of-control');

    expect(getDistanceKm(fire, KELOWNA)).toBeCloseTo(34, 0);
  });

  it('has an AQHI above 10 at Kelowna', async () => {
    expect((await fetchBody('/aqhi', KELOWNA)).data.value).toBeGreaterThan(10);
  });

  it('has only an AQHI forecast in Quebec', async () => {
    const { data } = await fetchBody('/aqhi', MONTREAL);

    expect(data).toMatchObject({ value: null, forecastMax: expect.any(Number) });
  });

  it('has no AQHI at Baker Lake', async () => {
    expect(await fetchBody('/aqhi', BAKER_LAKE)).toMatchObject({ status: 'not-covered' });
  });
});

describe('controls', () => {
  beforeEach(() => controls.startScenario('summer'), SCENARIO_TIMEOUT_MS);

  it('keeps the data of a failing feed', async () => {
    await controls.setFeedCondition('warnings', { mode: 'failing', ageMs: 0 });

    expect(await fetchBody('/warnings', OTTAWA)).toMatchObject({
      status: 'unavailable',
      data: [{ code: 'STW' }, { code: 'STV' }],
    });
  });

  it('backdates the last fetch of an aged feed', async () => {
    await controls.setFeedCondition('warnings', { mode: 'aged', ageMs: 30 * MINUTE_MS });

    expect((await fetchBody('/warnings', OTTAWA)).fetchedAt).toBe('2027-07-13T20:12:00Z');
  });

  it('serves old readings from a delayed feed', async () => {
    await controls.setFeedCondition('aqhi', { mode: 'delayed', ageMs: 2 * HOUR_MS });

    expect((await fetchBody('/aqhi', OTTAWA)).data.observedAt).toBe('2027-07-13T18:00:00Z');
  });

  it('leaves no data in an unavailable feed', async () => {
    await controls.setFeedCondition('wildfires', { mode: 'unavailable', ageMs: 0 });

    expect(await fetchBody('/wildfires')).toMatchObject({ status: 'unavailable', data: null });
  });

  it('serves an issued alert', async () => {
    await controls.issueAlert({ kind: 'tornado-warning', position: VANCOUVER });

    expect(await fetchAlertCodes(VANCOUVER)).toEqual(['TRW']);
  });

  it('stops serving an ended alert', async () => {
    const id = await controls.issueAlert({ kind: 'tornado-warning', position: VANCOUVER });

    await controls.endAlert(id);

    expect(await fetchAlertCodes(VANCOUVER)).toEqual([]);
  });

  it('removes an issued alert when the scenario restarts', async () => {
    await controls.issueAlert({ kind: 'tornado-warning', position: VANCOUVER });

    await controls.startScenario('summer');

    expect(await fetchAlertCodes(VANCOUVER)).toEqual([]);
  });

  it(
    'leaves no alert of the previous scenario',
    async () => {
      await controls.startScenario('winter');

      expect(await fetchAlertCodes(OTTAWA)).toEqual(['SFW']);
    },
    SCENARIO_TIMEOUT_MS,
  );
});

describe('winter scenario', () => {
  beforeEach(() => controls.startScenario('winter'), SCENARIO_TIMEOUT_MS);

  it('is ingested by every feed', async () => {
    expect(await fetchBody('/health')).toMatchObject({ status: 'ok' });
  });

  it('has snow falling on Ottawa', async () => {
    expect((await fetchBody('/nowcast', OTTAWA)).data.minutes[0].type).toBe('snow');
  });

  it('has freezing rain along the St. Lawrence', async () => {
    const { data } = await fetchBody('/nowcast', BROCKVILLE);

    expect(data.minutes).toContainEqual(expect.objectContaining({ isFreezingRain: true }));
  });

  it('has a wind chill below the temperature in Ottawa', async () => {
    const { observation } = (await fetchBody('/weather', OTTAWA)).data;

    expect(observation.windChill).toBeLessThan(observation.tempC);
  });
});
