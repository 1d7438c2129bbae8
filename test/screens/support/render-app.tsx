import { jest } from '@jest/globals';
import { businessEndpoints } from '@rumfa/contract/businesses/endpoints';
import type { Workplace } from '@rumfa/contract/businesses/schemas';
import { chatEndpoints } from '@rumfa/contract/chat/endpoints';
import { homeEndpoints } from '@rumfa/contract/home/endpoints';
import { notificationEndpoints } from '@rumfa/contract/notifications/endpoints';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { AppProviders } from '@/lib/store/AppProviders';
import { createAppStore } from '@/lib/store/create-app-store';
import { startSession } from '@/lib/store/session-slice';

import { createFakePorts } from './fake-ports';
import { ACCOUNT, BRANCH, DASHBOARD, NOW, WORKPLACE } from './workplace-fixtures';

/** Fake ports whose backend already serves the account, the branch and an empty dashboard. */
export function createWorkplacePorts(workplace: Partial<Workplace> = {}) {
  const ports = createFakePorts();
  ports.backend.setResponse(businessEndpoints.accountDetail, {
    ...ACCOUNT,
    workplaces: [{ ...WORKPLACE, ...workplace }],
  });
  ports.backend.setResponse(businessEndpoints.branchDetail, BRANCH);
  ports.backend.setResponse(homeEndpoints.dashboard, DASHBOARD);
  ports.backend.setResponse(chatEndpoints.chatSummary, { unreadCount: 0 });
  ports.backend.setResponse(notificationEndpoints.notificationSummary, { unreadCount: 0 });
  return ports;
}

export function advanceTimers(milliseconds: number) {
  return act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Mounts the real routes at `url` on fake timers. Rendering again with the same ports is a restart. */
export async function renderApp(
  url: string,
  ports,
  {
    isSignedIn = true,
    session = { token: 'session-token', userId: ACCOUNT.user.id },
    now = NOW,
  } = {},
) {
  // The store keeps the queueMicrotask that it finds, and renderRouter replaces the fake clock.
  jest.useFakeTimers({ now, doNotFake: ['queueMicrotask'] });
  const { store, persistor } = createAppStore(ports);
  await jest.advanceTimersByTimeAsync(0);
  if (isSignedIn && !store.getState().session.token)
    store.dispatch(startSession({ token: session.token, userId: session.userId }));

  // renderRouter reinstalls the fake timers, which would drop a pending write.
  await jest.advanceTimersByTimeAsync(2000);
  jest.setSystemTime(now);
  const view = renderRouter('mobile/app', {
    initialUrl: url,
    wrapper: ({ children }) => (
      <AppProviders ports={ports} store={store} persistor={persistor}>
        {children}
      </AppProviders>
    ),
  });
  // One pass loads the account, and the next loads the page's own queries.
  await advanceTimers(50);
  await advanceTimers(50);
  return { ...view, store };
}

/** Presses a control and lets the requests that it starts settle. */
export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTimers(50);
}

export async function typeText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTimers(0);
}

export async function emitSocketEvent(ports, event: { name: string }, payload) {
  act(() => ports.realtime.notifyListeners(event.name, payload));
  await advanceTimers(50);
}

export async function pressNotification(ports, notification) {
  act(() => ports.notifications.pressNotification(notification));
  await advanceTimers(50);
}

/** Leaves requests to `endpoint` pending, and returns the function that answers them. */
export function deferResponse(ports, endpoint) {
  let resolveResponse;
  const pendingResponse = new Promise((resolve) => (resolveResponse = resolve));
  ports.backend.setResponse(endpoint, () => pendingResponse);
  return async (response) => {
    resolveResponse(response);
    await advanceTimers(50);
  };
}
