import { branchUpdated } from '@rumfa/contract/businesses/events';
import { MINUTE_MS, SECOND_MS } from '@rumfa/contract/core/lagos-time';
import { orderEndpoints } from '@rumfa/contract/orders/endpoints';
import { orderTabSchema } from '@rumfa/contract/orders/status';
import { type Merchant, openForOrders } from '@rumfa/dev/actors/merchant';
import { apiClient } from '@rumfa/dev/api-client';
import { isEqual } from 'es-toolkit';
import { io, type Socket } from 'socket.io-client';

import type { Cluster } from './cluster';
import { waitUntil } from './wait-until';

/** The app's interval while its socket is connected. */
const POLL_INTERVAL_MS = MINUTE_MS;
const RELAY_TIMEOUT_MS = 30 * SECOND_MS;

/** The first page of every order tab. */
function fetchOrderTabs(url: string, { token, branchId }: Merchant): Promise<unknown> {
  const call = apiClient(url, token);
  return Promise.all(
    orderTabSchema.options.map((tab) =>
      call(orderEndpoints.orderList, { branchId, query: { tab } }),
    ),
  );
}

/** A phone that stays on one process. Like the app, it refetches after a socket event and on a timer. */
class Watcher {
  orderTabs: unknown;
  branchEventCount = 0;
  private isStale = true;
  private isFetching = false;
  private readonly socket: Socket;
  private readonly timers: NodeJS.Timeout[];

  constructor(
    readonly url: string,
    readonly otherUrl: string,
    readonly shop: Merchant,
  ) {
    this.socket = io(url, {
      auth: { token: shop.token },
      transports: ['websocket'],
      forceNew: true,
    });
    this.socket.onAny(() => (this.isStale = true));
    this.socket.on(branchUpdated.name, () => (this.branchEventCount += 1));
    this.timers = [
      setInterval(() => (this.isStale = true), POLL_INTERVAL_MS),
      setInterval(() => void this.refetchIfStale(), SECOND_MS),
      // The client does not reconnect by itself after a handshake that the server failed to check.
      setInterval(() => this.socket.active || this.socket.connect(), SECOND_MS),
    ];
  }

  close(): void {
    this.timers.forEach(clearInterval);
    this.socket.close();
  }

  private async refetchIfStale(): Promise<void> {
    if (!this.isStale || this.isFetching) return;
    this.isStale = false;
    this.isFetching = true;
    try {
      this.orderTabs = await fetchOrderTabs(this.url, this.shop);
    } catch {
      this.isStale = true;
    } finally {
      this.isFetching = false;
    }
  }
}

/** Starts one watcher for each shop on each process. */
export function startWatchers(
  { urls: [firstUrl, secondUrl] }: Cluster,
  shops: Merchant[],
): Watcher[] {
  return shops.flatMap((shop) => [
    new Watcher(firstUrl, secondUrl, shop),
    new Watcher(secondUrl, firstUrl, shop),
  ]);
}

/** Repeats a harmless write on the other process until `watcher` receives its event. */
function receivesRelayedEvent(watcher: Watcher): Promise<boolean> {
  const { shop, otherUrl, branchEventCount: initialCount } = watcher;
  return waitUntil(async () => {
    if (watcher.branchEventCount > initialCount) return true;
    await openForOrders({ ...shop, call: apiClient(otherUrl, shop.token) }).catch(() => null);
    return false;
  }, RELAY_TIMEOUT_MS);
}

/** Checks both directions. The first and last watchers differ in both process and shop. */
export async function isRelayWorking(watchers: Watcher[]): Promise<boolean> {
  const results = await Promise.all(
    [...watchers.slice(0, 1), ...watchers.slice(-1)].map(receivesRelayedEvent),
  );
  return results.every(Boolean);
}

/** Counts the watchers whose orders still differ from the other process's after one poll interval. */
export async function countStaleWatchers(watchers: Watcher[]): Promise<number> {
  const results = await Promise.all(
    watchers.map(async (watcher) => {
      const expectedTabs = await fetchOrderTabs(watcher.otherUrl, watcher.shop);
      return waitUntil(
        async () => isEqual(watcher.orderTabs, expectedTabs),
        POLL_INTERVAL_MS + 10 * SECOND_MS,
      );
    }),
  );
  return results.filter((hasConverged) => !hasConverged).length;
}
