import { once } from 'node:events';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { Agent, request } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { identityEndpoints } from '@rumfa/contract/identity/endpoints';
import { openForOrders } from '@rumfa/dev/actors/merchant';
import { createScratchDatabase } from '@rumfa/dev/databases';
import { startStack } from '@rumfa/dev/stack';
import { openDatabase, openPool } from '@rumfa/server/platform/database';
import { once as callOnce } from 'es-toolkit';
import { sql } from 'kysely';
import { describe, expect, onTestFinished, test } from 'vitest';

import { terminateOtherConnections } from '../support/connections';
import { newOwner } from '../support/shop';
import { listenAs, serverForTests } from './harness';

const stack = await serverForTests();

/** An empty database, and a way to start servers on it. All are removed when the test ends. */
async function createDeployment() {
  const database = await createScratchDatabase();
  const mediaDirectory = await mkdtemp(join(tmpdir(), 'rumfa-media-'));
  const db = openDatabase(openPool(database.url, 1, console));
  onTestFinished(async () => {
    await db.destroy();
    await Promise.all([database.drop(), rm(mediaDirectory, { recursive: true })]);
  });

  async function startServer() {
    const environment = {
      DATABASE_URL: database.url,
      MEDIA_DIR: mediaDirectory,
      LOG_LEVEL: 'silent',
    };
    const server = await startStack({ environment });
    const stop = callOnce(server.stop);
    onTestFinished(async () => void (await stop()));
    return { ...server, stop };
  }
  return { db, dropDatabase: database.drop, startServer };
}

async function fetchHealthStatus({ url }: { url: string }) {
  return (await fetch(`${url}/health`)).status;
}

test('two servers that start together apply each migration once', async () => {
  const { db, startServer } = await createDeployment();
  await Promise.all([startServer(), startServer()]);

  const { rows } = await sql<{ name: string }>`select name from kysely_migration`.execute(db);
  const fileNames = await readdir(new URL('../../server/migrations', import.meta.url));
  expect(rows.map(({ name }) => name).sort()).toEqual(fileNames.sort());
});

describe('shutdown', () => {
  test('answers a request in flight, then closes its keep-alive connection', async () => {
    const server = await (await createDeployment()).startServer();
    const httpServer = server.server.http.server;
    // With no keep-alive timeout, only the shutdown itself can close the connection.
    httpServer.keepAliveTimeout = 0;
    const codeRequest = request(server.url + identityEndpoints.codeRequest.path, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      agent: new Agent({ keepAlive: true }),
    });
    codeRequest.write('{"email":');
    await once(httpServer, 'request');

    const stopped = server.stop();
    await expect.poll(() => httpServer.listening).toBe(false);
    const [response] = await once(codeRequest.end('"ada@example.com"}'), 'response');
    response.resume();
    await stopped;

    expect(response.statusCode).toBe(200);
  });

  test('leaves sockets free to reconnect to another server', async () => {
    const server = await (await createDeployment()).startServer();
    const { socket } = await listenAs(server, (await newOwner(server)).token);
    const [[reason]] = await Promise.all([once(socket, 'disconnect'), server.stop()]);
    expect(reason).toBe('transport close');
  });
});

describe('health', () => {
  test('is 200 while the database answers', async () => {
    expect(await fetchHealthStatus(stack)).toBe(200);
  });

  test('is 503 when the database is gone', async () => {
    const { dropDatabase, startServer } = await createDeployment();
    const server = await startServer();
    await dropDatabase();
    expect(await fetchHealthStatus(server)).toBe(503);
  });
});

test("a server's events reach another server's sockets after repeated connection cuts", async () => {
  const { db, startServer } = await createDeployment();
  const [sender, receiver] = [await startServer(), await startServer()];
  const owner = await newOwner(sender);
  const { heard } = await listenAs(receiver, owner.token);
  async function emitAndCountEvents() {
    await openForOrders(owner);
    return heard('branch:updated').length;
  }
  async function countListenConnections() {
    const { rows } = await sql`
      select from pg_stat_activity
      where datname = current_database() and query like 'LISTEN "socket.io%' and state = 'idle'`.execute(
      db,
    );
    return rows.length;
  }

  // More cuts than the relay pool has connections.
  for (let cutCount = 0; cutCount < 4; cutCount += 1) {
    await terminateOtherConnections(db);
    await expect.poll(countListenConnections).toBeGreaterThanOrEqual(2);
  }
  await expect.poll(emitAndCountEvents).toBeGreaterThan(0);
});

test.each(['statement_timeout', 'idle_in_transaction_session_timeout'])(
  "the server's connections have a %s",
  async (name) => {
    const { rows } = await sql`select current_setting(${name}) as value`.execute(
      stack.server.runtime.db,
    );
    expect(rows).toEqual([{ value: '1min' }]);
  },
);

describe.each([
  ['a success', '/health'],
  ['a refusal', '/me'],
  ['an unknown path', '/unknown'],
])('the response for %s', (_name, path) => {
  test("has a request id that is not the caller's", async () => {
    const { headers } = await fetch(stack.url + path, { headers: { 'x-request-id': 'chosen' } });
    expect(headers.get('x-request-id')).toMatch(/^[0-9a-f-]{36}$/);
  });

  test('has the security headers', async () => {
    const { headers } = await fetch(stack.url + path);
    expect(Object.fromEntries(headers)).toMatchObject({
      'content-security-policy': expect.stringContaining("default-src 'none'"),
      'referrer-policy': 'no-referrer',
      'strict-transport-security': expect.stringContaining('max-age='),
      'x-content-type-options': 'nosniff',
      'x-frame-options': 'SAMEORIGIN',
    });
  });
});
