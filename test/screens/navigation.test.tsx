import { describe, expect, test } from '@jest/globals';
import { businessEndpoints } from '@rumfa/contract/businesses/endpoints';
import { openingEndpoints } from '@rumfa/contract/opening/endpoints';
import { reelEndpoints } from '@rumfa/contract/reels/endpoints';
import { serviceEndpoints } from '@rumfa/contract/services/endpoints';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { NEW_ORDER, ORDER_NOTIFICATION } from './support/order-fixtures';
import {
  advanceTimers,
  createWorkplacePorts,
  deferResponse,
  pressControl,
  pressNotification,
  renderApp,
  typeText,
} from './support/render-app';
import { ACCOUNT, BRANCH, SECOND_WORKPLACE, WORKPLACE } from './support/workplace-fixtures';

const ORDER_PATH = `/orders/${NEW_ORDER.id}`;
const SECOND_BRANCH_NOTIFICATION = { ...ORDER_NOTIFICATION, branchId: SECOND_WORKPLACE.branchId };

async function navigate(action: () => void) {
  act(action);
  await advanceTimers(50);
}

async function openPageFromHome(href: string) {
  const ports = createWorkplacePorts();
  ports.backend.setResponse(businessEndpoints.accountDetail, {
    ...ACCOUNT,
    workplaces: [WORKPLACE, SECOND_WORKPLACE],
  });
  const view = await renderApp('/', ports);
  await navigate(() => router.push(href));
  return { ports, ...view };
}

async function fillServiceForm() {
  const view = await openPageFromHome('/services/new');
  await typeText('Name', 'Braids');
  await typeText('Price', '8000');
  return view;
}

describe("another branch's notification over an edited form", () => {
  test('leaves the form in its branch when the user keeps editing', async () => {
    const { ports } = await fillServiceForm();
    await pressNotification(ports, SECOND_BRANCH_NOTIFICATION);
    await pressControl('Keep editing');
    await pressControl('Save service');

    expect(ports.backend.getRequests(serviceEndpoints.serviceCreate)).toMatchObject([
      { branchId: WORKPLACE.branchId },
    ]);
  });

  test('is forgotten when the user keeps editing and leaves later', async () => {
    const { ports, store, getPathname } = await fillServiceForm();
    await pressNotification(ports, SECOND_BRANCH_NOTIFICATION);
    await pressControl('Keep editing');
    await pressControl('Back');
    await pressControl('Discard changes');

    expect(getPathname()).toBe('/');
    expect(store.getState().session.branchId).toBe(WORKPLACE.branchId);
  });

  test('opens its target when the user discards the changes', async () => {
    const { ports, store, getPathname } = await fillServiceForm();
    await pressNotification(ports, SECOND_BRANCH_NOTIFICATION);
    await pressControl('Discard changes');

    expect(getPathname()).toBe(ORDER_PATH);
    expect(store.getState().session.branchId).toBe(SECOND_WORKPLACE.branchId);
  });

  test('asks even when another page covers the form', async () => {
    const { ports, store } = await fillServiceForm();
    await pressNotification(ports, ORDER_NOTIFICATION);
    await pressNotification(ports, SECOND_BRANCH_NOTIFICATION);
    await pressControl('Discard changes');

    expect(store.getState().session.branchId).toBe(SECOND_WORKPLACE.branchId);
  });
});

test("another branch's notification reopens the page that is already open", async () => {
  const { ports, store, getPathname } = await openPageFromHome('/refunds');
  await pressNotification(ports, { ...SECOND_BRANCH_NOTIFICATION, type: 'refund' });

  expect(getPathname()).toBe('/refunds');
  expect(store.getState().session.branchId).toBe(SECOND_WORKPLACE.branchId);
});

test("another branch's notification closes the ad editor at a later step", async () => {
  const { ports, store } = await openPageFromHome('/more');
  ports.backend.setResponse(reelEndpoints.reelDetail, {
    id: 'reel-id',
    caption: 'Jollof',
    status: 'live',
  });
  await navigate(() => router.push('/ads/new?reelId=reel-id'));
  await screen.findByLabelText('Daily budget');
  await pressNotification(ports, SECOND_BRANCH_NOTIFICATION);

  expect(store.getState().session.branchId).toBe(SECOND_WORKPLACE.branchId);
});

describe('a slow save', () => {
  async function finishSaveUnderOrder() {
    const view = await fillServiceForm();
    const respond = deferResponse(view.ports, serviceEndpoints.serviceCreate);
    await pressControl('Save service');
    await pressNotification(view.ports, ORDER_NOTIFICATION);
    await respond(view.ports.backend.getRequests(serviceEndpoints.serviceCreate)[0].body);
    return view;
  }

  test('does not close an order that was opened meanwhile', async () => {
    const { getPathname } = await finishSaveUnderOrder();

    expect(getPathname()).toBe(ORDER_PATH);
  });

  test('closes its form when the user returns to it', async () => {
    const { getPathname } = await finishSaveUnderOrder();
    await navigate(router.back);

    expect(getPathname()).toBe('/');
  });

  test('closes no other page after the user has left its own', async () => {
    const { ports, getPathname } = await openPageFromHome('/readiness');
    const respond = deferResponse(ports, openingEndpoints.branchOpen);
    await pressControl(/Stock checked/, 'checkbox');
    await pressControl('Open');
    await navigate(router.back);
    await pressNotification(ports, ORDER_NOTIFICATION);
    await respond(BRANCH);

    expect(getPathname()).toBe(ORDER_PATH);
  });
});
