import { fireEvent, screen } from 'expo-router/testing-library';
import { RefreshControl } from 'react-native';

import { buildAqhiPeriod, buildAqhiReading } from '../../builders/aqhi';
import { buildEnvelope } from '../../builders/envelope';
import {
  buildCommunity,
  buildDailyPeriod,
  buildHourlyPeriod,
  buildObservation,
  buildWeather,
} from '../../builders/weather';
import { advanceTime, renderApp } from '../support/renderApp';
import { installStubApi } from '../support/stubApi';

function renderWeather(overrides: Parameters<typeof buildWeather>[0] = {}) {
  const weather = buildWeather({
    hourly: [buildHourlyPeriod()],
    daily: [buildDailyPeriod()],
    ...overrides,
  });
  return renderApp('/forecast', { api: installStubApi({ '/weather': buildEnvelope(weather) }) });
}

function renderAqhi(overrides: Parameters<typeof buildAqhiReading>[0] = {}) {
  return renderApp('/forecast', {
    api: installStubApi({ '/aqhi': buildEnvelope(buildAqhiReading(overrides)) }),
  });
}

describe('weather', () => {
  it('names the observation time and station', async () => {
    await renderWeather();

    expect(await screen.findByText('Observed 4:00 pm · Ottawa Airport')).toBeOnTheScreen();
  });

  it('says that a forecast humidex is a forecast', async () => {
    await renderWeather({ hourly: [buildHourlyPeriod({ humidex: 36 })] });

    expect(await screen.findByText('Forecast humidex 36')).toBeOnTheScreen();
  });

  it('shows a calm wind in words', async () => {
    await renderWeather({
      observation: buildObservation({ wind: { speedKmh: 0, gustKmh: null, direction: null } }),
    });

    expect(await screen.findByText('Calm')).toBeOnTheScreen();
  });

  it('keeps the forecast when the observation is missing', async () => {
    await renderWeather({ observation: null });

    expect(await screen.findByText('No observation right now')).toBeOnTheScreen();
    expect(screen.getByText('28°')).toBeOnTheScreen();
  });

  it('names a distant community and its distance', async () => {
    await renderWeather({
      community: buildCommunity({ nameEn: 'Kemptville', lat: 45.02, lon: -75.64 }),
    });

    expect(await screen.findByText('Forecast for Kemptville, 45 km away')).toBeOnTheScreen();
  });

  it('says that a stale forecast from a current feed is the latest one', async () => {
    await renderWeather({ daily: [buildDailyPeriod({ issuedAt: '2027-07-13T09:00:00Z' })] });

    expect(await screen.findByText('Stale · 11 h old')).toBeOnTheScreen();
    expect(screen.getByText(/Latest available/)).toBeOnTheScreen();
  });

  it('does not give a dry day the probability of its night', async () => {
    await renderWeather({
      daily: [buildDailyPeriod(), buildDailyPeriod({ isNight: true, popPct: 60 })],
    });

    expect(
      await screen.findByLabelText('Today, Mostly cloudy, High 28°, Low 16°'),
    ).toBeOnTheScreen();
  });

  it('opens the official text of a day', async () => {
    await renderWeather();

    fireEvent.press(await screen.findByLabelText(/^Today, Mostly cloudy/));

    expect(screen.getByText('Mainly cloudy. High 28.')).toBeOnTheScreen();
  });

  it('loads new readings on pull to refresh', async () => {
    const { api } = await renderWeather();
    await screen.findByText('27°');
    api.setBody(
      '/weather',
      buildEnvelope(buildWeather({ observation: buildObservation({ tempC: 19 }) })),
    );

    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
    await advanceTime(0);

    expect(await screen.findByText('19°')).toBeOnTheScreen();
  });

  it('offers a retry beside weather that could not be updated', async () => {
    const api = installStubApi({
      '/weather': buildEnvelope(buildWeather(), { status: 'stale' }),
      '/aqhi': buildEnvelope(buildAqhiReading()),
    });
    await renderApp('/forecast', { api });
    await screen.findByText('Couldn’t update the weather');
    api.setBody(
      '/weather',
      buildEnvelope(buildWeather({ observation: buildObservation({ tempC: 19 }) })),
    );

    fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
    await advanceTime(0);

    expect(await screen.findByText('19°')).toBeOnTheScreen();
  });
});

describe('air quality', () => {
  it('shows a value above 10 as 10+', async () => {
    await renderAqhi({ value: 14 });

    expect(await screen.findByText('10+')).toBeOnTheScreen();
  });

  it('shows the in-smoke forecast', async () => {
    await renderAqhi({ forecast: [buildAqhiPeriod({ valueInSmoke: 9 })] });

    expect(await screen.findByText('Up to 9 in smoke tonight')).toBeOnTheScreen();
  });

  it('quotes a special note', async () => {
    await renderAqhi({ specialNoteEn: 'Smoke varies from hour to hour.' });

    expect(await screen.findByText('Smoke varies from hour to hour.')).toBeOnTheScreen();
  });

  it('labels a value as a forecast where there is no observation', async () => {
    await renderAqhi({ value: null, observedAt: null });

    expect(await screen.findByText('Forecast for tonight')).toBeOnTheScreen();
  });

  it('links the at-risk advice to the official messages', async () => {
    const { services } = await renderAqhi();

    fireEvent.press(await screen.findByText('If you’re at risk'));
    fireEvent.press(screen.getByText('Official health messages'));

    expect(services.system.openUrl).toHaveBeenCalledWith(
      'https://weather.gc.ca/airquality/healthmessage_e.html',
    );
  });

  it('does not present a failed request as an area without reports', async () => {
    await renderApp('/forecast');

    expect(await screen.findByText('Air quality is unavailable')).toBeOnTheScreen();
  });
});
