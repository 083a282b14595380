import { act, fireEvent, screen } from 'expo-router/testing-library';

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
