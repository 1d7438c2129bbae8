import { createServer } from 'node:http';

import { sendRiderPosition, submitRiderForm } from '@rumfa/dev/actors/deliveries';
import { LOCAL_SECRETS, localUrl } from '@rumfa/dev/local-settings';
import { startStack } from '@rumfa/dev/stack';
import { listenLocally } from '@rumfa/dev/stand-ins/listen';
import { sql } from 'kysely';
import { pino } from 'pino';
import { afterAll, beforeEach, expect, onTestFinished, test } from 'vitest';

import { openShop } from '../../support/shop';
import { serverForTests, START } from '../harness';
import { startChangeLog } from './support/change-log';
import {
  buildRequests,
  getAuthorizedToken,
  getOperation,
  type Operation,
  OPERATIONS,
  sendOperation,
} from './support/operations';
import { createFundedBusiness, populateBranch } from './support/populate';
import { sendHttp } from './support/transport';

const logLines: string[] = [];
// The process id, host name and time are left out, because their digits could match a pattern.
const log = pino(
  { level: 'debug', base: null, timestamp: false },
  { write: (line) => logLines.push(line) },
);

const stack = await serverForTests({ log });
const branch = await populateBranch(stack, await createFundedBusiness(stack));
const changeLog = await startChangeLog(stack);
const { db, settings } = stack.server.runtime;

// A second server on the same database and log, whose Paystack and SMS requests fail.
const failingStack = await startStack({
  log,
  environment: {
    DATABASE_URL: settings.DATABASE_URL,
    MEDIA_DIR: settings.MEDIA_DIR,
    PAYSTACK_BASE_URL: await startEchoingPaystack(),
    SMPP_URL: `smpp://rumfa:wrong@${new URL(stack.smpp.url).host}`,
  },
});
failingStack.clock.freezeAt(START);
afterAll(() => failingStack.stop());

const setupLogLines = [...logLines];

beforeEach(() => void logLines.splice(0));

const SECRET_PATTERNS = {
  // The job queue's migrations have names such as 000001.sql.
  signInCode: /\b\d{6}\b(?!\.sql)/,
  accountNumber: /\b\d{10}\b/,
  phoneNumber: /\b234\d{10}\b/,
  // Tokens and link signatures are 43 base64url characters. So are refund and payout references.
  tokenOrSignature: /(?<![\w-])(?!refund-|payout-)[\w-]{43}(?![\w-])/,
  paymentLink: /\/(pay|receipts)\/\w/,
  serverKey: new RegExp(
    [
      ...Object.values(LOCAL_SECRETS),
      ...settings.DELIVERY_PARTNERS.flatMap(({ apiKey, webhookSecret }) => [apiKey, webhookSecret]),
    ].join('|'),
  ),
};

function findSecrets(lines: string[]): string[] {
  return Object.entries(SECRET_PATTERNS).flatMap(([kind, pattern]) =>
    lines.filter((line) => pattern.test(line)).map((line) => `${kind} in ${line}`),
  );
}

function sendFixture(operation: Operation, serverUrl = stack.url) {
  return sendOperation(
    serverUrl,
    operation,
    buildRequests(operation, branch)[0],
    getAuthorizedToken(operation, branch),
  );
}

async function sendAllFixtures(): Promise<void> {
  for (const operation of OPERATIONS) {
    for (const request of buildRequests(operation, branch)) {
      await sendOperation(stack.url, operation, request, getAuthorizedToken(operation, branch));
      await changeLog.undoChanges();
    }
  }
}

/** Requests each link as it is, and in forms that reach the not-found and malformed-URL handlers. */
async function requestAllLinks(): Promise<void> {
  const { delivery, signedPhotoUrl, collection, orders } = branch;
  const paths = [
    new URL(delivery.riderLink).pathname,
    new URL(collection.payUrl).pathname,
    `/receipts/${orders.completed.paymentRef}`,
    signedPhotoUrl,
  ];
  for (const path of paths.flatMap((validPath) => [
    validPath,
    `/unknown${validPath}`,
    `${validPath}%`,
  ]))
    await sendHttp(stack.url, { method: 'GET', path });
  await sendRiderPosition(delivery.riderLink, { lat: 6.44, lng: 3.48 });
  await submitRiderForm(delivery.riderLink, { status: 'picked_up' });
}

/** Until the test ends, every insert and update by the server fails with an error that quotes the row. */
async function failDatabaseWrites(): Promise<void> {
  const { rows } = await sql<{ tablename: string }>`
    select tablename from pg_tables where schemaname = 'public' and tablename <> 'rate_limits'`.execute(
    db,
  );
  for (const table of rows.map(({ tablename }) => sql.table(tablename))) {
    await sql`alter table ${table} add constraint forced_failure check (current_query() like '%change_log.undo_changes%') not valid`.execute(
      db,
    );
    onTestFinished(
      async () => void (await sql`alter table ${table} drop constraint forced_failure`.execute(db)),
    );
  }
}

/** A Paystack mock that lists one bank, and fails every other request with a message that quotes its URL. */
async function startEchoingPaystack(): Promise<string> {
  const server = createServer(({ url = '' }, response) => {
    if (url.startsWith('/bank?'))
      response.end(JSON.stringify({ status: true, data: [{ code: '044', name: 'Access Bank' }] }));
    else response.writeHead(500).end(JSON.stringify({ status: false, message: `Failed: ${url}` }));
  });
  afterAll(() => void server.close());
  return localUrl(await listenLocally(server));
}

test.each([
  ['a sign-in code', branch.codeAnswer.code],
  ['a session token', branch.owner.token],
  ['a rider link', branch.delivery.riderLink],
  ['a private photo link', branch.signedPhotoUrl],
  ['a payment link', branch.collection.payUrl],
  ['an account number', branch.bankAccount.accountNumber],
  ["an invitee's phone number", branch.invitation.recipient],
  ['the marketplace key', settings.MARKETPLACE_API_KEY],
])('findSecrets detects %s', (_, secret) => {
  log.debug({ secret });

  expect(findSecrets(logLines)).not.toEqual([]);
});

test('sign-ins, invitations, sales and a settled payout log no secret', () => {
  expect(setupLogLines.join()).toContain('/auth/otp/verify');
  expect(findSecrets(setupLogLines)).toEqual([]);
});

test('no endpoint or socket event logs a secret', async () => {
  await sendAllFixtures();

  expect(logLines.join()).toContain('/businesses/:businessId/payouts');
  expect(findSecrets(logLines)).toEqual([]);
});

test('links that grant access are logged only as their route pattern', async () => {
  await requestAllLinks();

  expect(logLines.join()).toContain('/rider/:deliveryId/:signature');
  expect(findSecrets(logLines)).toEqual([]);
});

test('database errors are logged without the failing row', async () => {
  await failDatabaseWrites();

  await sendAllFixtures();
  await requestAllLinks();

  expect(logLines.join()).toMatch(/bank_accounts.*forced_failure/);
  expect(findSecrets(logLines)).toEqual([]);
});

test.each(['down', 'lose-answers'] as const)(
  'the Paystack outage "%s" logs no secret',
  async (outage) => {
    stack.paystack.outage = outage;

    for (const name of ['bankAccountCreate', 'payoutCreate', 'refundCreate'])
      await sendFixture(getOperation(name));
    await requestAllLinks();
    await stack.passTime(0);

    expect(logLines.join()).toContain('Paystack: ');
    expect(findSecrets(logLines)).toEqual([]);
  },
);

test("a delivery partner's outage logs no secret", async () => {
  stack.couriers.zuwa.outage = 'lose-requests';
  onTestFinished(() => stack.couriers.zuwa.resetBehaviour());

  for (const name of ['deliveryQuoteList', 'deliveryPartnerRequest'])
    await sendFixture(getOperation(name));
  await stack.passTime(0);

  expect(logLines.join()).toContain('Zuwa Riders: ');
  expect(findSecrets(logLines)).toEqual([]);
});

test('a provider error that quotes the request is logged without the account number', async () => {
  await sendFixture(getOperation('bankAccountResolve'), failingStack.url);

  expect(logLines.join()).toContain('Failed: /bank/resolve');
  expect(findSecrets(logLines)).toEqual([]);
});

test('a code or an invitation that the SMS gateway refuses is not logged', async () => {
  for (const name of ['codeRequest', 'invitationCreate'])
    await sendFixture(getOperation(name), failingStack.url);

  expect(logLines.join()).toContain('the SMS gateway: ');
  expect(findSecrets(logLines)).toEqual([]);
});

test('a failed verification does not log the reference that opens the receipt', async () => {
  const { paymentRef } = await (await openShop(stack)).unpaidOrder();
  stack.paystack.outage = 'down';
  await stack.passTime(30);

  expect(logLines.join()).toContain('verify-payment');
  expect(logLines.join()).not.toContain(paymentRef);
});
