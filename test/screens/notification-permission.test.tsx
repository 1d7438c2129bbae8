import { expect, jest, test } from '@jest/globals';

/** What Android 13 reports both before the first prompt and after one refusal. */
const DENIED_RESPONSE = { status: 'denied', granted: false, canAskAgain: true };

function loadAdapter(permissionResponse) {
  jest.resetModules();
  jest.doMock('expo-notifications', () => ({
    AndroidImportance: {},
    setNotificationHandler: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    getPermissionsAsync: async () => permissionResponse,
    requestPermissionsAsync: async () => permissionResponse,
  }));
  return jest.requireActual('@/lib/device/notifications').deviceNotifications;
}

test('a denied permission that can still be requested is undetermined', async () => {
  const notifications = loadAdapter(DENIED_RESPONSE);

  expect(await notifications.getPermission()).toBe('undetermined');
});

test('a refused prompt leaves the permission denied for the rest of the launch', async () => {
  const notifications = loadAdapter(DENIED_RESPONSE);
  await notifications.requestPermission();

  expect(await notifications.getPermission()).toBe('denied');
});

test('a permission that cannot be requested again is denied', async () => {
  const notifications = loadAdapter({ ...DENIED_RESPONSE, canAskAgain: false });

  expect(await notifications.getPermission()).toBe('denied');
});
