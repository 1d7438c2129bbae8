import { expect, test } from '@jest/globals';
import { businessEndpoints } from '@rumfa/contract/businesses/endpoints';
import { refusal } from '@rumfa/contract/core/refusal';
import { homeEndpoints } from '@rumfa/contract/home/endpoints';
import { orderNew } from '@rumfa/contract/orders/events';
import { screen } from '@testing-library/react-native';

import {
  advanceTimers,
  createWorkplacePorts,
  emitSocketEvent,
  pressControl,
  renderApp,
  typeText,
} from './support/render-app';
import { ACCOUNT, DASHBOARD, WORKPLACE } from './support/workplace-fixtures';

test('an invalid phone number shows an error beside the field', async () => {
  await renderApp('/', createWorkplacePorts(), { isSignedIn: false });
  await typeText('Phone number', '0803');
  await pressControl('Send code');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Enter a phone number such as 0803 123 4567.',
  );
});

test('the token is stored in the secure store only', async () => {
  const ports = createWorkplacePorts();
  await renderApp('/', ports);
  await advanceTimers(1000);

  expect([...ports.secureStore.values.values()].join()).toContain('session-token');
  expect([...ports.storage.values.values()].join()).not.toContain('session-token');
});

test('a 401 returns to sign-in and wipes the stored cache', async () => {
  const ports = createWorkplacePorts();
  await renderApp('/', ports);
  await advanceTimers(1000);
  ports.backend.setResponse(homeEndpoints.dashboard, () => {
    throw refusal('signed_out', 'Sign in again.');
  });
  await emitSocketEvent(ports, orderNew, { branchId: WORKPLACE.branchId });
  await advanceTimers(1000);

  expect(screen.getByText('Sign in or sign up')).toBeOnTheScreen();
  expect([...ports.storage.values.values()].join()).not.toContain('Ata Kitchen');
});

test('a socket event refetches the queries of its branch', async () => {
  const ports = createWorkplacePorts();
  await renderApp('/', ports);
  ports.backend.setResponse(homeEndpoints.dashboard, {
    ...DASHBOARD,
    orderCounts: { ...DASHBOARD.orderCounts, new: 2 },
  });
  await emitSocketEvent(ports, orderNew, { branchId: WORKPLACE.branchId });

  expect(screen.getByLabelText('Pending orders: 2')).toBeOnTheScreen();
});

test("another branch's socket event refetches nothing", async () => {
  const ports = createWorkplacePorts();
  await renderApp('/', ports);
  await emitSocketEvent(ports, orderNew, { branchId: 'another-branch' });

  expect(ports.backend.getRequests(homeEndpoints.dashboard)).toHaveLength(1);
});

test('a cold start without a network shows the cached Home under the offline banner', async () => {
  const ports = createWorkplacePorts();
  const firstLaunch = await renderApp('/', ports);
  await advanceTimers(1000);
  firstLaunch.unmount();
  ports.backend.isReachable = false;
  await renderApp('/', ports);

  expect(screen.getByText('₦184,500.00')).toBeOnTheScreen();
  expect(screen.getByText('Offline')).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Open for orders' })).toBeDisabled();
});

test('with notifications denied the app warns and polls every 30 seconds', async () => {
  const ports = createWorkplacePorts();
  ports.notifications.getPermission.mockResolvedValue('denied');
  await renderApp('/', ports);
  await advanceTimers(30_000);

  expect(screen.getByText('Notifications are off, so you may miss orders.')).toBeOnTheScreen();
  expect(ports.backend.getRequests(homeEndpoints.dashboard)).toHaveLength(2);
});

test('a failed list shows a retry, not an empty state', async () => {
  await renderApp('/orders', createWorkplacePorts());

  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  expect(screen.queryByText('No new orders')).not.toBeOnTheScreen();
});

test('a denied location offers manual entry', async () => {
  const ports = createWorkplacePorts();
  ports.backend.setResponse(businessEndpoints.accountDetail, { ...ACCOUNT, workplaces: [] });
  await renderApp('/', ports);
  await pressControl('Use my location');

  expect(screen.getByRole('button', { name: 'Type the address' })).toBeOnTheScreen();
});
