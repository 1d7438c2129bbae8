import { orderEndpoints } from '@rumfa/contract/orders/endpoints';
import { lockPayment } from '@rumfa/server/modules/payments/payment-rows';
import { lockRequestId } from '@rumfa/server/platform/locks';
import { transact } from '@rumfa/server/platform/runtime';
import { sql } from 'kysely';
import { expect, test, vi } from 'vitest';

import { openShop } from '../support/shop';
import { serverForTests } from './harness';

const stack = await serverForTests();
const { runtime } = stack.server;

async function countBlockedConnections() {
  const { rows } = await sql`
    select from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`.execute(runtime.db);
  return rows.length;
}

test('a transaction that PostgreSQL aborts for a deadlock is retried, and its effects run once', async () => {
  const effect = vi.fn();
  const heldLocks = new Set<string>();
  const takeLocks = (firstLock: string, secondLock: string) =>
    transact(runtime, async (tx) => {
      tx.afterCommit(effect);
      await lockRequestId(tx, firstLock);
      heldLocks.add(firstLock);
      await expect.poll(() => heldLocks.size).toBe(2);
      await lockRequestId(tx, secondLock);
    });

  await Promise.all([takeLocks('a', 'b'), takeLocks('b', 'a')]);
  expect(effect).toHaveBeenCalledTimes(2);
});

test('rejecting an order does not deadlock with its lapse', async () => {
  const { call, branchId, paidOrder } = await openShop(stack);
  const { id: orderId, paymentRef } = await paidOrder();
  await stack.passTime(9);
  const warn = vi.spyOn(runtime.log, 'warn');

  // The payment's lock stops the rejection after it locks the order, until the lapse waits for that order.
  const blockedTasks = await transact(runtime, async (tx) => {
    await lockPayment(tx, paymentRef);
    const rejection = call(orderEndpoints.orderReject, {
      branchId,
      orderId,
      body: { reason: 'Too busy' },
    });
    await expect.poll(countBlockedConnections).toBe(1);
    const lapse = stack.passTime(1);
    await expect.poll(countBlockedConnections).toBe(2);
    return [rejection, lapse];
  });
  await Promise.all(blockedTasks);

  expect(warn).not.toHaveBeenCalled();
});
