import type { HeadingReading } from '@nordet/core/compass/orientation';
import { impactAsync } from 'expo-haptics';
import { act, screen } from 'expo-router/testing-library';
import { getAnimatedStyle } from 'react-native-reanimated';

import { buildAccount } from '../../builders/account';
import { buildEnvelope } from '../../builders/envelope';
import { buildStormCell } from '../../builders/hazards';
import { OTTAWA } from '../../builders/points';
import { buildWarning } from '../../builders/warning';
import { advanceTime, renderApp } from '../support/renderApp';
import { installSession } from '../support/stubAccount';
import { installStubApi } from '../support/stubApi';
import { pressButton, renderToday } from '../today/renderToday';

jest.mock('expo-haptics');

beforeEach(() => jest.mocked(impactAsync).mockClear());

/** Renders the compass with a strong cell 37 km to the west. */
async function renderCompass({
  storms = buildEnvelope([buildStormCell()]),
  hasSensor = true,
  permission = 'granted',
} = {}) {
  const api = installStubApi({ '/storms': storms, '/warnings': buildEnvelope([buildWarning()]) });
  await installSession(api, buildAccount({ tier: 'pro' }));
  const unsubscribe = jest.fn();
  const watchHeading = hasSensor
    ? jest.fn().mockResolvedValue(unsubscribe)
    : jest.fn().mockRejectedValue(new Error('No magnetometer'));
  const location = {
    getPermission: jest.fn().mockResolvedValue(permission),
    requestPermission: jest.fn(),
    getPosition: async () => OTTAWA,
    watchHeading,
  };
  await renderApp('/compass', { api, services: { location } });
  await advanceTime(100);
  await advanceTime(100);

  async function reportHeading(reading: Partial<HeadingReading>) {
    const [listener] = watchHeading.mock.lastCall;
    act(() => listener({ headingDeg: 270, tiltDeg: 0, isAccurate: true, ...reading }));
    await advanceTime(500);
  }

  return { reportHeading, unsubscribe };
}

describe('Storm Compass', () => {
  it('opens from Today, locked for a free user', async () => {
    await renderToday();

    pressButton('Storm Compass');

    expect(await screen.findByText('Part of Nordet Pro')).toBeOnTheScreen();
  });

  it('names the cell that the phone points at', async () => {
    const { reportHeading } = await renderCompass();

    await reportHeading({ headingDeg: 262 });

    expect(screen.getByText('Strong storm ahead')).toBeOnTheScreen();
  });

  it('says which way to turn', async () => {
    const { reportHeading } = await renderCompass();

    await reportHeading({ headingDeg: 0 });

    expect(screen.getByText('Storm on your left')).toBeOnTheScreen();
  });

  it('gives one haptic while the phone stays on a cell', async () => {
    const { reportHeading } = await renderCompass();

    for (const headingDeg of [200, 256, 253, 260]) {
      await reportHeading({ headingDeg });
    }

    expect(impactAsync).toHaveBeenCalledTimes(1);
  });

  it('turns the dial across north by the shorter way', async () => {
    const { reportHeading } = await renderCompass();
    await reportHeading({ headingDeg: 10 });

    await reportHeading({ headingDeg: 350 });

    const { transform } = getAnimatedStyle(screen.getByTestId('compass-rose'));
    expect(transform).toEqual([{ rotate: '10deg' }]);
  });

  it('shows the sky when the phone is raised', async () => {
    const { reportHeading } = await renderCompass();

    await reportHeading({ tiltDeg: 110 });

    expect(screen.getByLabelText(/^Sky view/)).toBeOnTheScreen();
  });

  it('claims no direction from an inaccurate heading', async () => {
    const { reportHeading } = await renderCompass();

    await reportHeading({ isAccurate: false });

    expect(screen.getByText('The compass may be inaccurate')).toBeOnTheScreen();
    expect(screen.getByText('1 storm nearby')).toBeOnTheScreen();
  });

  it('lists bearings in place of the dial without a sensor', async () => {
    await renderCompass({ hasSensor: false });

    expect(screen.getByRole('button', { name: '37 km west' })).toHaveTextContent(/270°$/);
    expect(screen.queryByTestId('compass-rose')).toBeNull();
  });

  it('shows an official warning when radar finds no cell', async () => {
    await renderCompass({ storms: buildEnvelope([]) });

    expect(await screen.findByText('Severe thunderstorm warning')).toBeOnTheScreen();
  });

  it('shows an official warning above the cells', async () => {
    await renderCompass();

    expect(await screen.findByText('Severe thunderstorm warning')).toBeOnTheScreen();
  });

  it('does not report an absence of storms from stale radar', async () => {
    await renderCompass({ storms: buildEnvelope([], { status: 'stale' }) });

    expect(screen.getByText('Radar unavailable')).toBeOnTheScreen();
  });

  it('leads to the forecast where there is no radar', async () => {
    await renderCompass({ storms: buildEnvelope(null, { status: 'not-covered' }) });

    pressButton('See the forecast');

    expect(screen).toHavePathname('/forecast');
  });

  it('points to the system settings without location', async () => {
    await renderCompass({ permission: 'denied' });

    expect(screen.getByRole('button', { name: 'Open system settings' })).toBeOnTheScreen();
  });

  it('stops the sensors when it closes', async () => {
    const { unsubscribe } = await renderCompass();

    pressButton('Back');
    await advanceTime(100);

    expect(unsubscribe).toHaveBeenCalledTimes(1);
  });
});
