import { once } from 'node:events';

import { MARKETPLACE_NAMESPACE } from '@rumfa/contract/core/events';
import { modules } from '@rumfa/server/modules/all';
import { difference, partition } from 'es-toolkit';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';

import { listenAs, serverForTests } from '../harness';
import { SERVER_EVENT_FIXTURES } from './fixtures/server-events';
import { type CallerName, createCallerTokens } from './support/callers';
import { startChangeLog } from './support/change-log';
import { getDeclaredFields, listFields } from './support/fields';
import {
  type Audience,
  buildRequests,
  CLIENT_EVENTS,
  FIXTURES_BY_AUDIENCE,
  getAudience,
  getAuthorizedToken,
  getOperation,
  type Operation,
  OPERATIONS,
  sendOperation,
  SERVER_EVENTS,
} from './support/operations';
import { createFundedBusiness, findTeamDetails, populateBranch } from './support/populate';
import { formatOutcome } from './support/transport';

const stack = await serverForTests();
const branch = await populateBranch(stack, await createFundedBusiness(stack));
const tokens = await createCallerTokens(stack, branch);
const changeLog = await startChangeLog(stack);

const ALLOWED = '200';
const SIGNED_OUT = '401 signed_out';
const NOT_ALLOWED = '403 not_allowed';
const NOT_FOUND = '404 not_found';

type Outcomes = Partial<Record<CallerName, string>>;

const CALLER_NAMES = Object.keys(tokens) as CallerName[];
const SESSIONLESS_CALLERS: CallerName[] = [
  'noToken',
  'revokedToken',
  'expiredToken',
  'marketplace',
];

function assignOutcome(callerNames: CallerName[], outcome: string): Outcomes {
  return Object.fromEntries(callerNames.map((callerName) => [callerName, outcome]));
}

const OUTSIDER_OUTCOMES: Outcomes = {
  ...assignOutcome(SESSIONLESS_CALLERS, SIGNED_OUT),
  otherBranchManager: NOT_ALLOWED,
  otherBusinessOwner: NOT_FOUND,
  removedManager: NOT_FOUND,
};

const OUTCOMES_BY_AUDIENCE: Record<Audience, Outcomes> = {
  public: { noToken: ALLOWED, revokedToken: ALLOWED },
  user: { ...assignOutcome(SESSIONLESS_CALLERS, SIGNED_OUT), staff: ALLOWED },
  staff: {
    ...OUTSIDER_OUTCOMES,
    owner: ALLOWED,
    manager: ALLOWED,
    staff: ALLOWED,
    staffWithOtherRoles: ALLOWED,
  },
  manager: {
    ...OUTSIDER_OUTCOMES,
    owner: ALLOWED,
    manager: ALLOWED,
    staff: NOT_ALLOWED,
    staffWithOtherRoles: NOT_ALLOWED,
  },
  owner: {
    ...OUTSIDER_OUTCOMES,
    owner: ALLOWED,
    manager: NOT_ALLOWED,
    staff: NOT_ALLOWED,
    staffWithOtherRoles: NOT_ALLOWED,
  },
  marketplace: { ...assignOutcome(CALLER_NAMES, SIGNED_OUT), marketplace: ALLOWED },
};

function getExpectedOutcomes(operation: Operation): Outcomes {
  const outcomes = OUTCOMES_BY_AUDIENCE[getAudience(operation)];
  // All branches share the business's name and logo.
  return operation.name === 'businessDetail'
    ? { ...outcomes, otherBranchManager: ALLOWED }
    : outcomes;
}

function sendFixture(operation: Operation, token = getAuthorizedToken(operation, branch)) {
  return sendOperation(stack.url, operation, buildRequests(operation, branch)[0], token);
}

function listNames(items: { name: string }[]): string[] {
  return items.map(({ name }) => name).sort();
}

describe('coverage', () => {
  test('every endpoint and client event has exactly one fixture', () => {
    expect(Object.values(FIXTURES_BY_AUDIENCE).flatMap(Object.keys).sort()).toEqual(
      listNames(OPERATIONS),
    );
  });

  test('the fixtures set every declared field except the page cursor', () => {
    const missingFields = OPERATIONS.flatMap((operation) => {
      const fixturePaths = buildRequests(operation, branch)
        .flatMap(listFields)
        .map(({ path }) => path);
      const declaredPaths = [...getDeclaredFields(operation).keys()];
      return difference(declaredPaths, [...fixturePaths, 'query.cursor']).map(
        (path) => `${operation.name} ${path}`,
      );
    });
    expect(missingFields).toEqual([]);
  });

  test('every server event has a fixture', () => {
    expect(Object.keys(SERVER_EVENT_FIXTURES).sort()).toEqual(listNames(SERVER_EVENTS));
  });

  test('the server handles exactly the client events of the contract', () => {
    const handledEvents = modules.flatMap(({ socketHandlers = [] }) =>
      socketHandlers.map(({ event }) => event),
    );
    expect(listNames(handledEvents)).toEqual(listNames(CLIENT_EVENTS));
  });
});

describe.each(OPERATIONS)('$name', (operation) => {
  const [allowedCallers, refusedCallers] = partition(
    Object.entries(getExpectedOutcomes(operation)),
    ([, outcome]) => outcome === ALLOWED,
  );

  test('succeeds for each authorized caller', async () => {
    for (const [callerName] of allowedCallers) {
      const { status, text } = await sendFixture(operation, tokens[callerName]);
      expect.soft(status, `${callerName}: ${text.slice(0, 200)}`).toBe(200);
      await changeLog.undoChanges();
    }
  });

  if (refusedCallers.length > 0) {
    test('refuses the same request from every other caller, and changes nothing', async () => {
      for (const [callerName, expectedOutcome] of refusedCallers) {
        const response = await sendFixture(operation, tokens[callerName]);
        expect.soft(formatOutcome(response), callerName).toBe(expectedOutcome);
      }
      expect(await changeLog.listChangedTables()).toEqual([]);
    });
  }

  if (getAudience(operation) === 'marketplace') {
    test('identifies no member of the team', async () => {
      const { text } = await sendFixture(operation);
      expect(await findTeamDetails(stack, branch, text)).toEqual([]);
    });
  }
});

test('a manager cannot archive their own branch', async () => {
  const response = await sendOperation(
    stack.url,
    getOperation('branchArchive'),
    { branchId: branch.branchId },
    tokens.manager,
  );
  expect(formatOutcome(response)).toBe(NOT_ALLOWED);
});

test.each(['customerBookingDetail', 'customerBookingCancel'])(
  '%s does not find a booking that staff entered',
  async (name) => {
    const response = await sendOperation(
      stack.url,
      getOperation(name),
      { bookingId: branch.bookings.stay.id },
      tokens.marketplace,
    );
    expect(formatOutcome(response)).toBe(NOT_FOUND);
  },
);

describe('socket connections', () => {
  const refusal = { data: { code: 'signed_out' } };

  test.each(SESSIONLESS_CALLERS)('the merchant namespace refuses %s', async (callerName) => {
    await expect(listenAs(stack, tokens[callerName])).rejects.toMatchObject(refusal);
  });

  test.each(difference(CALLER_NAMES, ['marketplace']))(
    'the marketplace namespace refuses %s',
    async (callerName) => {
      await expect(
        listenAs(stack, tokens[callerName], MARKETPLACE_NAMESPACE),
      ).rejects.toMatchObject(refusal);
    },
  );

  test('a socket is closed when its session ends while it is joining its rooms', async () => {
    const { db } = stack.server.runtime;
    const blockedQueries = sql`select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))`;

    const { connection } = await db.transaction().execute(async (transaction) => {
      // Blocks the socket after its session check, at the query for the user's branches.
      await sql`lock table businesses`.execute(transaction);
      const connection = listenAs(stack, tokens.staff);
      await expect
        .poll(async () => (await blockedQueries.execute(transaction)).rows)
        .not.toEqual([]);
      await sendFixture(getOperation('sessionEnd'));
      return { connection };
    });

    const { socket } = await connection;
    await expect.poll(() => socket.connected).toBe(false);
  });
});

describe.each(Object.entries(SERVER_EVENT_FIXTURES))('%s', (eventName, { trigger, recipients }) => {
  /** Triggers the event, and returns the payload by the name of each caller who received it. */
  async function collectPayloads(callerNames: CallerName[]): Promise<Map<CallerName, unknown>> {
    const payloads = new Map<CallerName, unknown>();
    const sockets = await Promise.all(
      callerNames.map(async (callerName) => {
        const { socket } = await listenAs(
          stack,
          tokens[callerName],
          callerName === 'marketplace' ? MARKETPLACE_NAMESPACE : '',
        );
        return socket.on(eventName, (payload) => payloads.set(callerName, payload));
      }),
    );
    const firstDelivery = Promise.race(sockets.map((socket) => once(socket, eventName)));
    await (typeof trigger === 'string'
      ? sendFixture(getOperation(trigger))
      : trigger(stack, branch));
    await firstDelivery;

    // A socket delivers in order, so no earlier event can arrive after the barrier.
    const barriers = sockets.map((socket) => once(socket, 'barrier'));
    for (const namespace of ['/', MARKETPLACE_NAMESPACE])
      stack.server.runtime.sockets.of(namespace).local.emit('barrier');
    await Promise.all(barriers);
    return payloads;
  }

  test(`reaches only ${recipients.join(', ')}`, async () => {
    const payloads = await collectPayloads([
      ...difference(CALLER_NAMES, SESSIONLESS_CALLERS),
      'marketplace',
    ]);
    expect(new Set(payloads.keys())).toEqual(new Set(recipients));
  });

  if (recipients.includes('marketplace')) {
    test('identifies no member of the team to the marketplace', async () => {
      const payloads = await collectPayloads(['marketplace']);
      expect(
        await findTeamDetails(stack, branch, JSON.stringify(payloads.get('marketplace'))),
      ).toEqual([]);
    });
  }
});
