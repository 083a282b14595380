import * as Notifications from 'expo-notifications';

import { createDevicePushGateway } from '../../../services/push/devicePushGateway';

jest.mock('expo-application', () => ({
  getIosPushNotificationServiceEnvironmentAsync: async () => null,
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  setNotificationHandler: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getDevicePushTokenAsync: async () => ({ type: 'ios', data: 'a1b2c3' }),
  addPushTokenListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

const mocks = jest.mocked(Notifications);
const UNASKED_ANDROID_PERMISSION = { status: 'denied', granted: false, canAskAgain: true };

function buildTap(data: object) {
  return { notification: { date: 1, request: { identifier: 'a', content: { data } } } };
}

function fireEvent(addListener, event: object) {
  addListener.mock.lastCall[0](event);
}

it('reads Android’s “denied” as undetermined until it has asked', async () => {
  mocks.getPermissionsAsync.mockResolvedValue(UNASKED_ANDROID_PERMISSION);
  const gateway = createDevicePushGateway();

  expect(await gateway.getPermission()).toBe('undetermined');
  expect(await gateway.requestPermission()).toBe('denied');
});

it('registers a store build in the production environment', async () => {
  expect(await createDevicePushGateway().register()).toEqual({
    token: 'a1b2c3',
    platform: 'ios',
    environment: 'production',
  });
});

it('reports a token event only if the token differs', async () => {
  const gateway = createDevicePushGateway();
  const listener = jest.fn();
  gateway.onTokenChange(listener);
  await gateway.register();

  for (const data of ['a1b2c3', 'rotated', 'rotated']) {
    fireEvent(mocks.addPushTokenListener, { data });
  }

  expect(listener).toHaveBeenCalledTimes(1);
});

it('reports the launching tap once when it also arrives as an event', () => {
  const tap = buildTap({ kind: 'test' });
  mocks.getLastNotificationResponse.mockReturnValue(tap);
  const listener = jest.fn();

  createDevicePushGateway().onTap(listener);
  fireEvent(mocks.addNotificationResponseReceivedListener, tap);

  expect(listener.mock.calls).toEqual([[{ kind: 'test' }]]);
});

it('ignores a tap on an unknown kind of push', () => {
  mocks.getLastNotificationResponse.mockReturnValue(buildTap({ kind: 'unknown' }));
  const listener = jest.fn();

  createDevicePushGateway().onTap(listener);

  expect(listener).not.toHaveBeenCalled();
});
