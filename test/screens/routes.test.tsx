import { afterAll, afterEach, beforeAll, expect, jest, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';

import { ROUTES } from '../routes/catalogue';
import { createFakePorts } from './support/fake-ports';
import { advanceTimers, renderApp } from './support/render-app';
import { NodeBackend, startSampleServer } from './support/sample-server';

const consoleError = jest.spyOn(console, 'error');
let server;

beforeAll(async () => {
  server = await startSampleServer();
});
afterEach(() => void consoleError.mockClear());
afterAll(() => server?.stopServer());

/** Also waits for the requests that a response causes. It rejects when the server refuses one. */
async function waitForResponses(backend: NodeBackend) {
  const responses = backend.takeResponses();
  if (responses.length === 0) return;
  await act(() => Promise.all(responses));
  await advanceTimers(50);
  await waitForResponses(backend);
}

/** A string outside `Text` crashes on a phone, but not in the browser or the test renderer. */
function findStringsOutsideText(): string[] {
  return screen.UNSAFE_root.findAll(
    ({ type }) => typeof type === 'string' && type !== 'Text',
  ).flatMap(({ children }) => children.filter((child) => typeof child === 'string'));
}

test.each(ROUTES)('$pattern mounts with sample data', async ({ pattern, login }) => {
  const path = server.pathsByPattern[pattern];
  const session = server.sessions[login];
  const backend = new NodeBackend(server.apiUrl);
  const view = await renderApp(
    path,
    { ...createFakePorts(), backend },
    { isSignedIn: session !== null, session, now: server.nowMs },
  );
  await waitForResponses(backend);

  expect(view.getPathname()).toBe(path.split('?')[0]);
  expect(screen.getAllByRole('heading')).not.toHaveLength(0);
  expect(findStringsOutsideText()).toEqual([]);
  expect(consoleError).not.toHaveBeenCalled();
});
