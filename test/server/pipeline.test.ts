import { randomUUID } from 'node:crypto';

import { TransactionPipeline } from '@rumfa/server/platform/pipeline';
import { type Placeholders, precompile } from '@rumfa/server/platform/precompile';
import { transact } from '@rumfa/server/platform/runtime';
import { sql } from 'kysely';
import { describe, expect, test, vi } from 'vitest';

import { serverForTests } from './harness';

const stack = await serverForTests();
const { runtime } = stack.server;
await sql`create table samples (id text primary key, label text default 'none')`.execute(
  runtime.db,
);

const UNIQUE_VIOLATION = { code: '23505' };
const insertSample = precompile(
  (_db, { id }: Placeholders<{ id: string }>) => sql`insert into samples values (${id})`,
);

async function countSamples(reader, id: string) {
  const { rows } = await sql`select from samples where id = ${id}`.execute(reader.db);
  return rows.length;
}

describe('an enqueued write', () => {
  test('is committed when the transaction resolves', async () => {
    const id = randomUUID();
    await transact(runtime, (tx) => insertSample.enqueue(tx, { id }));
    expect(await countSamples(runtime, id)).toBe(1);
  });

  test('is visible to the next statement', async () => {
    const id = randomUUID();
    const count = await transact(runtime, (tx) => {
      insertSample.enqueue(tx, { id });
      return countSamples(tx, id);
    });
    expect(count).toBe(1);
  });

  test('is rolled back when the transaction throws at once', async () => {
    const id = randomUUID();
    const transaction = transact(runtime, (tx) => {
      insertSample.enqueue(tx, { id });
      throw new Error('refused');
    });
    await expect(transaction).rejects.toThrow('refused');
    expect(await countSamples(runtime, id)).toBe(0);
  });

  test('that fails rejects the transaction, which leaves no rows and runs no effects', async () => {
    const id = randomUUID();
    const effect = vi.fn();
    const transaction = transact(runtime, (tx) => {
      tx.afterCommit(effect);
      insertSample.enqueue(tx, { id });
      insertSample.enqueue(tx, { id });
    });
    await expect(transaction).rejects.toMatchObject(UNIQUE_VIOLATION);
    expect(await countSamples(runtime, id)).toBe(0);
    expect(effect).not.toHaveBeenCalled();
  });

  test('that fails gives its error to the next statement', async () => {
    const id = randomUUID();
    const transaction = transact(runtime, (tx) => {
      insertSample.enqueue(tx, { id });
      insertSample.enqueue(tx, { id });
      return countSamples(tx, id);
    });
    await expect(transaction).rejects.toMatchObject(UNIQUE_VIOLATION);
  });
});

describe('a transaction', () => {
  test('rejects even if its work catches a failed statement', async () => {
    const transaction = transact(runtime, (tx) =>
      sql`select 1 / 0`.execute(tx.db).catch(() => null),
    );
    await expect(transaction).rejects.toThrow('division by zero');
  });

  test('refuses a statement after it has ended', async () => {
    const endedTx = await transact(runtime, (tx) => tx);
    await expect(insertSample.execute(endedTx, { id: randomUUID() })).rejects.toThrow(
      'already ended',
    );
  });

  test('refuses an enqueued write after it has ended', async () => {
    const endedTx = await transact(runtime, (tx) => tx);
    expect(() => insertSample.enqueue(endedTx, { id: randomUUID() })).toThrow('already ended');
  });

  test('sends no write when `begin` fails', async () => {
    const id = randomUUID();
    const client = await runtime.pool.connect();
    vi.spyOn(client, 'query').mockRejectedValueOnce(new Error('begin was cancelled'));
    const pipeline = new TransactionPipeline(client);
    pipeline.enqueue('insert into samples values ($1)', [id]);

    await expect(pipeline.commit()).rejects.toThrow('begin was cancelled');
    client.release(true);
    expect(await countSamples(runtime, id)).toBe(0);
  });

  test('discards its connection when the connection is lost', async () => {
    const transaction = transact(runtime, (tx) =>
      sql`select pg_terminate_backend(pg_backend_pid())`.execute(tx.db),
    );
    await expect(transaction).rejects.toMatchObject({ code: '57P01' });

    const id = randomUUID();
    await transact(runtime, (tx) => insertSample.enqueue(tx, { id }));
    expect(await countSamples(runtime, id)).toBe(1);
  });
});

describe('a precompiled query', () => {
  test('is built once and takes new values on each call', async () => {
    const build = vi.fn((_db, { word }) => sql`select ${word}::text as word`);
    const query = precompile(build);
    expect(await query.execute(runtime, { word: 'first' })).toEqual([{ word: 'first' }]);
    expect(await query.execute(runtime, { word: "it's $1" })).toEqual([{ word: "it's $1" }]);
    expect(build).toHaveBeenCalledOnce();
  });

  test('takes arrays of different lengths', async () => {
    const query = precompile((_db, { words }) => sql`select array[${sql.join(words)}] as words`);
    expect(await query.execute(runtime, { words: ['a'] })).toEqual([{ words: ['a'] }]);
    expect(await query.execute(runtime, { words: ['b', 'c'] })).toEqual([{ words: ['b', 'c'] }]);
  });

  test('omits an undefined column and writes a null one', async () => {
    const query = precompile((db, row) => db.insertInto('samples').values(row).returning('label'));
    const insertLabel = (label) => query.executeTakeFirst(runtime, { label, id: randomUUID() });
    expect(await insertLabel(undefined)).toEqual({ label: 'none' });
    expect(await insertLabel(null)).toEqual({ label: null });
  });
});
