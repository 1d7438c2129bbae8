import { startPhoneNetwork } from '@rumfa/dev/stand-ins/phone-network';
import { expect, onTestFinished, test, vi } from 'vitest';

import { createSocketRealtime } from '@/lib/backend/socket-realtime';

import { newOwner } from '../support/shop';
import { serverForTests } from './harness';

const stack = await serverForTests();

/** Socket.IO captures `setTimeout` on creation, so this client's backoff timer never fires. */
function createRealtimeWithPausedTimers(baseUrl: string, connectivity) {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  const realtime = createSocketRealtime(baseUrl, connectivity);
  vi.useRealTimers();
  return realtime;
}

test('the app reconnects without a timer when the network returns', async () => {
  const { token } = await newOwner(stack);
  const network = await startPhoneNetwork({ apiUrl: stack.url, app: { url: stack.url } });
  onTestFinished(() => network.stop());
  const connectivity = { addListener: vi.fn(() => vi.fn()) };
  const realtime = createRealtimeWithPausedTimers(`${network.url}/api`, connectivity);
  const statuses: boolean[] = [];
  onTestFinished(realtime.openConnection(token, (isConnected) => statuses.push(isConnected)));
  await expect.poll(() => statuses).toEqual([true]);
  network.setSignal('offline');
  await expect.poll(() => statuses).toEqual([true, false]);

  network.setSignal('online');
  const [reportNetworkChange] = connectivity.addListener.mock.lastCall;
  reportNetworkChange(true);

  await expect.poll(() => statuses).toEqual([true, false, true]);
});
