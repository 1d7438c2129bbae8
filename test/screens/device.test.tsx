import { expect, jest, test } from '@jest/globals';
import { businessEndpoints } from '@rumfa/contract/businesses/endpoints';
import { accessChanged } from '@rumfa/contract/core/events';
import { homeEndpoints } from '@rumfa/contract/home/endpoints';
import { identityEndpoints } from '@rumfa/contract/identity/endpoints';
import { orderNew } from '@rumfa/contract/orders/events';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { signOut } from '@/lib/store/end-session';

import { NEW_ORDER, ORDER_NOTIFICATION } from './support/order-fixtures';
import {
  advanceTimers,
  createWorkplacePorts,
  emitSocketEvent,
  pressControl,
  pressNotification,
  renderApp,
  typeText,
} from './support/render-app';
import { ACCOUNT, DASHBOARD, WORKPLACE } from './support/workplace-fixtures';

const PHOTO_URI = 'file:///old-container/photo.jpg';

function createPendingPromise() {
  return new Promise(() => undefined);
}

/** Opens the editor at `url` and picks a photo whose upload never finishes. */
async function renderWithPendingPhoto(url: string, addButtonName: string) {
  const ports = createWorkplacePorts();
  ports.photos.pickPhotos.mockResolvedValue([PHOTO_URI]);
  ports.localFiles.uploadFile.mockImplementation(createPendingPromise);
  const view = await renderApp(url, ports);
  await pressControl(addButtonName);
  await pressControl('Choose from gallery');
  await advanceTimers(1000);
  return { ports, ...view };
}

test('a new order rings while another request is still running', async () => {
  const ports = createWorkplacePorts();
  ports.backend.setResponse(identityEndpoints.userRename, createPendingPromise);
  await renderApp('/account', ports);
  await pressControl('Change your name');
  await pressControl('Save name');
  expect(ports.backend.getRequests(identityEndpoints.userRename)).toHaveLength(1);

  ports.backend.setResponse(homeEndpoints.dashboard, {
    ...DASHBOARD,
    waitingOrders: [NEW_ORDER],
  });
  await emitSocketEvent(ports, orderNew, { branchId: WORKPLACE.branchId });

  expect(ports.alarm.isRinging).toBe(true);
});

test('a branch switch on another device does not move this one', async () => {
  const ports = createWorkplacePorts();
  await renderApp('/orders', ports);
  const otherWorkplace = { ...WORKPLACE, branchId: 'other-branch', branchName: 'Other branch' };
  ports.backend.setResponse(businessEndpoints.accountDetail, {
    ...ACCOUNT,
    workplaces: [WORKPLACE, otherWorkplace],
    lastBranchId: otherWorkplace.branchId,
  });
  await emitSocketEvent(ports, accessChanged, {});

  expect(screen.getByText(WORKPLACE.branchName)).toBeOnTheScreen();
});

test('an open sheet does not cover the order that a notification opens', async () => {
  const ports = createWorkplacePorts();
  await renderApp('/account', ports);
  await pressControl('Change your name');
  await pressNotification(ports, ORDER_NOTIFICATION);

  // A native modal is drawn even when its page is hidden.
  expect(screen.queryByText('Save name', { includeHiddenElements: true })).not.toBeOnTheScreen();
});

test('a sheet keeps its text while a notification opens another page', async () => {
  const ports = createWorkplacePorts();
  await renderApp('/account', ports);
  await pressControl('Change your name');
  await typeText('Your name', 'Ngozi Eze');
  await pressNotification(ports, ORDER_NOTIFICATION);
  act(() => router.back());

  expect(await screen.findByLabelText('Your name')).toHaveDisplayValue('Ngozi Eze');
});

test('a session that cannot be decrypted leads to sign-in', async () => {
  const ports = createWorkplacePorts();
  const firstLaunch = await renderApp('/', ports);
  firstLaunch.unmount();
  jest.spyOn(ports.secureStore, 'getItem').mockRejectedValue(new Error('Could not decrypt.'));
  await renderApp('/', ports, { isSignedIn: false });

  expect(screen.getByText('Sign in or sign up')).toBeOnTheScreen();
});

test('signing out dismisses the shown notifications', async () => {
  const ports = createWorkplacePorts();
  const { store } = await renderApp('/', ports);
  act(() => store.dispatch(signOut()));
  await advanceTimers(50);

  expect(ports.notifications.dismissAllNotifications).toHaveBeenCalled();
});

test("a draft's photo uploads from its new location after an app update", async () => {
  const { ports, unmount } = await renderWithPendingPhoto('/products/new', 'Add photos');
  unmount();
  ports.localFiles.restoreFileUri.mockImplementation((value) =>
    value.replace('old-container', 'new-container'),
  );
  await renderApp('/products/new', ports);

  expect(ports.localFiles.uploadFile).toHaveBeenLastCalledWith(
    expect.objectContaining({ fileUri: 'file:///new-container/photo.jpg' }),
  );
});

test('leaving a profile editor deletes a photo that was not uploaded', async () => {
  const { ports, unmount } = await renderWithPendingPhoto('/profile/photos', 'Add branch photos');
  unmount();

  expect(ports.localFiles.deleteFile).toHaveBeenCalledWith(PHOTO_URI);
});

test('leaving the product editor keeps the photo of its draft', async () => {
  const { ports, unmount } = await renderWithPendingPhoto('/products/new', 'Add photos');
  unmount();

  expect(ports.localFiles.deleteFile).not.toHaveBeenCalled();
});
