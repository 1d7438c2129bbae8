import { randomUUID } from 'node:crypto';

import { DAY_MINUTES } from '@rumfa/contract/core/lagos-time';
import { orderEndpoints } from '@rumfa/contract/orders/endpoints';
import { startScratchStack } from '@rumfa/dev/stack';
import { sql } from 'kysely';
import { describe, expect, onTestFinished, test, vi } from 'vitest';

import { alertsOf } from '../support/records';
import { newOwner, openShop } from '../support/shop';
import { serverForTests } from './harness';

const stack = await serverForTests();
const { db } = stack.server.runtime;

/** A paid order whose lapse job is already in the queue. */
async function createOrderWithQueuedLapse() {
  const { call, branchId, paidOrder } = await openShop(stack);
  const { id: orderId } = await paidOrder();
  const jobKey = `lapse-order:${orderId}`;
  await sql`
    select graphile_worker.add_job(
      'lapse-order', json_build_object('id', ${orderId}::text), job_key => ${jobKey}
    )`.execute(db);
  const readStatus = async () =>
    (await call(orderEndpoints.orderDetail, { branchId, orderId })).status;
  return { jobKey, readStatus };
}

test('a job that a killed process left locked runs again after a minute', async () => {
  const { jobKey, readStatus } = await createOrderWithQueuedLapse();
  await sql`
    update graphile_worker._private_jobs
    set locked_by = 'killed-process', locked_at = now() - interval '61 seconds'
    where key = ${jobKey}`.execute(db);
  await stack.passTime(10);
  expect(await readStatus()).toBe('rejected');
});

test('a job that has used all its attempts runs again', async () => {
  const { jobKey, readStatus } = await createOrderWithQueuedLapse();
  await sql`update graphile_worker._private_jobs set attempts = max_attempts where key = ${jobKey}`.execute(
    db,
  );
  await stack.passTime(10);
  expect(await readStatus()).toBe('rejected');
});

test('an order lapses while a hanging provider occupies every general worker', async () => {
  const generalWorkerCount = 10;
  const ownStack = await startScratchStack();
  let answerProviderCalls = () => {};
  const providerResponse = new Promise<null>(
    (resolve) => (answerProviderCalls = () => resolve(null)),
  );
  const findCharge = vi
    .spyOn(ownStack.server.runtime.ports.charges, 'findCharge')
    .mockReturnValue(providerResponse);
  onTestFinished(async () => {
    answerProviderCalls();
    await ownStack.stop();
  });
  ownStack.clock.freezeAt(stack.clock.now());
  const { call, branchId, paidOrder, unpaidOrder } = await openShop(ownStack);
  await Promise.all(Array.from({ length: generalWorkerCount }, () => unpaidOrder()));
  ownStack.clock.advance(30);
  await ownStack.server.jobs.start();
  await expect.poll(() => findCharge.mock.calls.length).toBe(generalWorkerCount);

  const { id: orderId } = await paidOrder();
  ownStack.clock.advance(10);

  await expect
    .poll(() => call(orderEndpoints.orderDetail, { branchId, orderId }))
    .toMatchObject({ status: 'rejected' });
});

describe('clean-up', () => {
  test('deletes more than one batch of expired rate limits, and keeps a live one', async () => {
    await sql`
      insert into rate_limits
      select 'test:' || number, 1, 0 from generate_series(1, 5001) as number
      union all select 'test:live', 1, ${Date.now() + 3_600_000}::bigint`.execute(db);
    await stack.passTime(0);
    const rows = await db
      .selectFrom('rateLimits')
      .select('key')
      .where('key', 'like', 'test:%')
      .execute();
    expect(rows).toEqual([{ key: 'test:live' }]);
  });

  test.each([
    { ageDays: 364, alertCount: 1 },
    { ageDays: 367, alertCount: 0 },
  ])(
    'leaves $alertCount of 1 notification after $ageDays days',
    async ({ ageDays, alertCount }) => {
      const shop = await openShop(stack);
      await shop.paidOrder();
      await stack.passTime(ageDays * DAY_MINUTES);
      expect(await alertsOf(stack, shop, 'order')).toHaveLength(alertCount);
    },
  );

  test('deletes a deduplication record after a week', async () => {
    const { branchId } = await newOwner(stack);
    const [oldId, recentId] = [randomUUID(), randomUUID()];
    await sql`
      insert into product_imports (branch_id, id, added_count, changed_count, created_at) values
        (${branchId}, ${oldId}, 1, 0, now() - interval '9 days'),
        (${branchId}, ${recentId}, 1, 0, now() - interval '6 days')`.execute(db);
    await stack.passTime(0);
    expect(await db.selectFrom('productImports').select('id').execute()).toEqual([
      { id: recentId },
    ]);
  });
});
