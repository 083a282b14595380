import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { createFakePushGateway } from '../../../dev/fakes/fakePushGateway';
import type { PermissionStatus } from '../../../services/system/permissionStatus';
import { BAKER_LAKE } from '../../builders/points';
import { buildSavedPlace, COTTAGE, HOME, WORK } from '../../builders/savedPlace';
import { filterGestureLogs } from '../support/gestureLogs';
import { advanceTime, renderApp } from '../support/renderApp';
import { installSession } from '../support/stubAccount';
import { installStubApi } from '../support/stubApi';

beforeAll(filterGestureLogs);

async function renderSignedIn({
  url = '/notifications',
  permission = 'granted' as PermissionStatus,
  places = [HOME],
  canRegister = true,
} = {}) {
  const api = installStubApi(canRegister ? { '/devices': '' } : {});
  const server = await installSession(api, undefined, places);
  const push = createFakePushGateway({ permission });
  await renderApp(url, { api, services: { push } });
  await advanceTime(100);

  function listRequests(path: string) {
    return api.requests.filter(({ url: requestPath }) => requestPath === path);
  }
  return { api, server, push, listRequests };
}

/** Confirms `date` in Android's open dialog, or in the open sheet of the iOS wheel. */
function confirmNativeTime(date: Date) {
  if (Platform.OS === 'android') {
    const [{ onValueChange }] = (DateTimePickerAndroid.open as jest.Mock).mock.lastCall;
    act(() => onValueChange({}, date));
  } else {
    fireEvent(screen.UNSAFE_getByProps({ display: 'spinner' }), 'valueChange', {}, date);
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  }
}

it('syncs the time chosen in the native picker', async () => {
  const { server } = await renderSignedIn();
  fireEvent.press(screen.getByRole('switch', { name: 'Quiet hours' }));
  fireEvent.press(await screen.findByRole('button', { name: /^Start of quiet hours/ }));

  confirmNativeTime(new Date('2000-01-01T21:30:00Z'));
  await advanceTime(100);

  expect(server.account.quietHours).toMatchObject({ start: '21:30', end: '07:00' });
});

it('registers at launch and again when the token rotates', async () => {
  const { push, listRequests } = await renderSignedIn();

  act(() => push.rotateToken('rotated'));
  await advanceTime(100);

  const tokens = listRequests('/devices').map(({ data }) => JSON.parse(data).token);
  expect(tokens).toEqual(['fake-token', 'rotated']);
});

it('syncs a place that is turned off', async () => {
  const { server } = await renderSignedIn();

  fireEvent.press(screen.getByRole('switch', { name: 'Warnings for Home' }));
  await advanceTime(100);

  expect(server.places).toMatchObject([{ notify: false }]);
});

it('points each toggle to the system settings when permission is denied', async () => {
  await renderSignedIn({ permission: 'denied', places: [HOME, WORK] });

  expect(screen.getAllByText('Enable in system settings.')).toHaveLength(2);
});

it('shows a read-only place as off and disabled', async () => {
  const camp = buildSavedPlace({ ...BAKER_LAKE, name: 'Camp', sortOrder: 3 });

  await renderSignedIn({ places: [HOME, WORK, COTTAGE, camp] });

  expect(screen.getByRole('switch', { name: 'Warnings for Camp', checked: false })).toBeDisabled();
});

it('reports a failed registration until a retry succeeds', async () => {
  const { api } = await renderSignedIn({ canRegister: false });
  await screen.findByText('Notifications may not arrive');
  api.setBody('/devices', '');

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  await advanceTime(100);

  expect(screen.queryByText('Notifications may not arrive')).toBeNull();
});

it('says that a test notification was not sent', async () => {
  await renderSignedIn();

  fireEvent.press(screen.getByText('Send a test notification'));

  expect(await screen.findByText(/^Not sent\./)).toBeOnTheScreen();
});

it('says on the Places tab that notifications are denied', async () => {
  await renderSignedIn({ url: '/places', permission: 'denied' });

  expect(screen.getByText('Enable in system settings.')).toBeOnTheScreen();
});

it('registers once the user turns notifications on from Settings', async () => {
  const { listRequests } = await renderSignedIn({ url: '/settings', permission: 'undetermined' });

  fireEvent.press(screen.getByRole('button', { name: 'Turn on notifications' }));

  expect(await screen.findByText('On for 1 place')).toBeOnTheScreen();
  expect(listRequests('/devices')).toHaveLength(1);
});

it('says on the Places tab that notifications need an account after a sign-out', async () => {
  await renderSignedIn({ url: '/account' });
  fireEvent.press(screen.getByText('Sign out'));
  await advanceTime(100);

  act(() => router.navigate('/places'));

  expect(await screen.findByText('Sign in to get them. It’s free.')).toBeOnTheScreen();
});

it('opens Warning Detail above Today when a tap launches the app', async () => {
  const push = createFakePushGateway({
    launchTap: { kind: 'warning', warningId: '1001', placeId: HOME.id, upgradeCount: 0 },
  });

  const { getPathname } = await renderApp('/', { services: { push } });
  await advanceTime(100);

  expect([getPathname(), router.canGoBack()]).toEqual(['/warning/1001', true]);
});
