import { setTimeout as delay } from 'node:timers/promises';
import { parseArgs } from 'node:util';

import { MINUTE_MS } from '@rumfa/contract/core/lagos-time';
import { ACCEPT_WINDOW_MINUTES } from '@rumfa/contract/orders/schemas';
import { z } from 'zod';

import { type Figure, meetsTarget, printFigures } from '../../bench/support/report';
import { checkDeadlines, checkMoney, checkWrites, countUnfinishedWork } from './checks';
import { type Cluster, startCluster } from './cluster';
import { connectPaystack } from './paystack';
import { waitUntil } from './wait-until';
import { countStaleWatchers, isRelayWorking, startWatchers } from './watchers';
import { createShops, Workload } from './workload';

/** A refund whose first two attempts are interrupted is sent after 1 + 2 minutes, and polled after 4 more. */
const SETTLE_TIMEOUT_MS = 8 * MINUTE_MS;
const DEADLINE_ORDER_COUNT = 100;

const count = z.coerce.number().int().min(0);
const optionsSchema = z
  .object({ orders: count, kills: count, cuts: count, 'skip-deadlines': z.boolean() })
  .refine(({ kills, cuts }) => kills + cuts >= 2, '--kills and --cuts must add up to at least 2')
  .refine(
    ({ orders, kills, cuts }) => orders >= 10 * (kills + cuts),
    '--orders must be at least 10 for each fault',
  );
type Options = z.output<typeof optionsSchema>;

function parseOptions(): Options {
  const { values } = parseArgs({
    options: {
      orders: { type: 'string', default: '10000' },
      kills: { type: 'string', default: '20' },
      cuts: { type: 'string', default: '20' },
      'skip-deadlines': { type: 'boolean', default: false },
    },
  });
  return optionsSchema.parse(values);
}

/** Alternates kills and cuts while both remain. */
function planFaults({ kills, cuts }: Options): ('kill' | 'cut')[] {
  const faults: ('kill' | 'cut')[] = [];
  for (let index = 0; index < Math.max(kills, cuts); index += 1) {
    if (index < kills) faults.push('kill');
    if (index < cuts) faults.push('cut');
  }
  return faults;
}

/** Each round is a burst of orders at full speed, with one fault in the middle of it. */
async function runSoak(cluster: Cluster, options: Options): Promise<Figure[]> {
  const disconnectPaystack = connectPaystack(cluster);
  const shops = await createShops(cluster);
  const watchers = startWatchers(cluster, shops);
  const workload = new Workload(cluster, shops);
  const faults = planFaults(options);
  const hasDeadlines = !options['skip-deadlines'];
  // The last round starts as the unanswered orders lapse, so they lapse under load and a fault.
  const roundIntervalMs = hasDeadlines
    ? (ACCEPT_WINDOW_MINUTES * MINUTE_MS) / (faults.length - 1)
    : 0;

  try {
    const startMs = Date.now();
    if (hasDeadlines) await workload.placeUnansweredOrders(DEADLINE_ORDER_COUNT);
    let relayFailureCount = 0;
    for (const [index, fault] of faults.entries()) {
      await delay(Math.max(0, startMs + index * roundIntervalMs - Date.now()));
      const orderCount = Math.round((options.orders * (index + 1)) / faults.length);
      await workload.runBurst(
        orderCount,
        fault === 'kill' ? cluster.killProcess : cluster.cutConnections,
      );
      await cluster.restartCrashedProcesses();
      if (!(await isRelayWorking(watchers))) relayFailureCount += 1;
      console.log(`Round ${index + 1} of ${faults.length} (${fault}): ${orderCount} orders so far`);
    }

    console.log('Waiting for deadlines, refunds and payouts');
    await workload.waitForDeferredOrders();
    await waitUntil(async () => (await countUnfinishedWork(cluster)) === 0, SETTLE_TIMEOUT_MS);
    return [
      { name: 'Duration', value: (Date.now() - startMs) / MINUTE_MS, unit: 'min' },
      { name: 'Orders', value: workload.orders.length, unit: '', min: options.orders },
      { name: 'Payouts', value: workload.payouts.length, unit: '' },
      { name: 'Hard kills', value: cluster.counts.kills, unit: '', min: options.kills },
      { name: 'Connection cuts', value: cluster.counts.cuts, unit: '', min: options.cuts },
      { name: 'Connections terminated', value: cluster.counts.terminatedConnections, unit: '' },
      { name: 'Requests retried', value: cluster.counts.retries, unit: '' },
      { name: 'Failed operations', value: workload.failureCount, unit: '', max: 0 },
      ...(await checkWrites(cluster, workload)),
      ...(await checkMoney(cluster, workload)),
      ...(await checkDeadlines(cluster, workload)),
      { name: 'Rounds that broke the socket relay', value: relayFailureCount, unit: '', max: 0 },
      {
        name: 'Clients that did not converge',
        value: await countStaleWatchers(watchers),
        unit: '',
        max: 0,
      },
    ];
  } finally {
    for (const watcher of watchers) watcher.close();
    await disconnectPaystack();
  }
}

const options = parseOptions();
const cluster = await startCluster();
console.log(`Server log: ${cluster.logPath}`);
const figures = await runSoak(cluster, options).finally(cluster.stopCluster);
figures.push({
  name: 'Crashes and failed shutdowns',
  value: cluster.counts.crashes,
  unit: '',
  max: 0,
});

const hasPassed = figures.every(meetsTarget);
if (hasPassed) await cluster.deleteLog();
printFigures(hasPassed ? 'Soak passed' : 'Soak FAILED', figures);
process.exitCode = hasPassed ? 0 : 1;
