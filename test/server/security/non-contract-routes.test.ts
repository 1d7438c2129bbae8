import { subscribe } from 'node:diagnostics_channel';
import { type ParsedUrlQueryInput, stringify } from 'node:querystring';

import { marketplaceEndpoints } from '@rumfa/contract/marketplace/endpoints';
import { marketplaceOf } from '@rumfa/dev/actors/customer';
import { requestPartnerRider } from '@rumfa/dev/actors/deliveries';
import { LOCAL_SECRETS } from '@rumfa/dev/local-settings';
import type { Stack } from '@rumfa/dev/stack';
import { describe, expect, test } from 'vitest';

import { newOwner } from '../../support/shop';
import { serverForTests } from '../harness';
import {
  createFileFixtures,
  createPageFixtures,
  createRiderFixtures,
  createWebhookFixtures,
} from './fixtures/non-contract-routes';
import {
  BROKEN_CURSORS,
  FORGED_CURSORS,
  MALFORMED_JSON_BODIES,
  MALFORMED_PATH_SEGMENTS,
} from './support/bad-values';
import { startChangeLog } from './support/change-log';
import {
  createMutations,
  describeResult,
  listBoundaryMutations,
  listInvalidMutations,
} from './support/mutations';
import { ENDPOINTS } from './support/operations';
import { createFundedBusiness, findTeamDetails, populateBranch } from './support/populate';
import {
  buildPath,
  isClientError,
  isHandled,
  OVERSIZED_PAYLOAD,
  type Payload,
  type RequestInput,
  sendHttp,
} from './support/transport';

type HttpServer = Stack['server']['http'];

// Fastify reports a route only to hooks that exist before it is added. The stand-ins use Fastify too.
const registeredRoutes: { fastify: HttpServer; route: string }[] = [];
subscribe('fastify.initialization', (message) => {
  const { fastify } = message as { fastify: HttpServer };
  fastify.addHook(
    'onRoute',
    ({ method, url }) => void registeredRoutes.push({ fastify, route: `${method} ${url}` }),
  );
});

const stack = await serverForTests();
const branch = await populateBranch(stack, await createFundedBusiness(stack));
const otherOwner = await newOwner(stack);
const partnerDelivery = await requestPartnerRider(branch.staff, branch.orders.preparing.id);
await marketplaceOf(stack)(marketplaceEndpoints.checkoutOpen, {
  reference: branch.orders.unpaid.paymentRef,
});
const changeLog = await startChangeLog(stack);

const ROUTE_FIXTURES = {
  ...createPageFixtures(branch, otherOwner.branchId),
  ...createRiderFixtures(branch, partnerDelivery),
  ...createFileFixtures(branch),
  ...createWebhookFixtures(stack, branch, partnerDelivery),
};

test('every registered route is in the contract or has a fixture here', () => {
  // Fastify derives a HEAD route, with the same hooks, from each GET route.
  const routes = registeredRoutes
    .filter(({ fastify }) => fastify === stack.server.http)
    .map(({ route }) => route.replace(/^HEAD /, 'GET '));
  const expectedRoutes = [
    ...ENDPOINTS.map(({ method, path }) => `${method} ${path}`),
    ...Object.keys(ROUTE_FIXTURES),
  ];
  expect(new Set(routes)).toEqual(new Set(expectedRoutes));
});

describe.each(Object.entries(ROUTE_FIXTURES))('%s', (route, fixture) => {
  const [method, pattern] = route.split(' ');
  const { requests, isForm, signBody, refusals = {}, lenientFields } = fixture;
  const [firstRequest] = requests;
  const invalidMutations = requests.flatMap((request) =>
    listInvalidMutations(request, { hasJsonBody: !isForm }),
  );

  function createSignedPayload(json: string): Payload {
    return { headers: { 'content-type': 'application/json', ...signBody?.(json) }, body: json };
  }

  function createPayload({ body }: RequestInput): Payload {
    if (body === undefined) return {};
    if (!isForm) return createSignedPayload(JSON.stringify(body));
    return {
      headers: { 'content-type': 'application/x-www-form-urlencoded' },
      body: stringify(body as ParsedUrlQueryInput),
    };
  }

  function sendRequest(request: RequestInput, payload = createPayload(request)) {
    return sendHttp(stack.url, { method, path: buildPath(pattern, request), ...payload });
  }

  async function sendAndUndo(request: RequestInput) {
    const response = await sendRequest(request);
    if (response.status < 400) await changeLog.undoChanges();
    return response;
  }

  test('accepts its valid requests without a token', async () => {
    for (const request of requests)
      expect((await sendAndUndo(request)).status).toBe(fixture.status);
  });

  test('identifies no member of the team', async () => {
    for (const request of requests)
      expect(await findTeamDetails(stack, branch, (await sendAndUndo(request)).text)).toEqual([]);
  });

  test.each(Object.entries(refusals))(
    'refuses %s with any token, and changes nothing',
    async (_, [changes, expectedStatus]) => {
      const request = { ...firstRequest, ...changes };
      const { headers, body } = createPayload(request);
      for (const token of [
        '',
        branch.owner.token,
        otherOwner.token,
        LOCAL_SECRETS.MARKETPLACE_API_KEY,
      ]) {
        const { status } = await sendRequest(request, {
          headers: { ...headers, authorization: `Bearer ${token}` },
          body,
        });
        expect(status).toBe(expectedStatus);
      }
      expect(await changeLog.listChangedTables()).toEqual([]);
    },
  );

  if (signBody) {
    test.each([
      ['no signature', {}],
      ["another body's signature", signBody('{}')],
    ])('refuses an event with %s, and changes nothing', async (_, signatureHeader) => {
      for (const request of requests) {
        const { status } = await sendRequest(request, {
          headers: { 'content-type': 'application/json', ...signatureHeader },
          body: JSON.stringify(request.body),
        });
        expect(status).toBe(401);
      }
      expect(await changeLog.listChangedTables()).toEqual([]);
    });
  }

  if (invalidMutations.length > 0) {
    test('refuses an invalid value in any field that is not lenient', async () => {
      for (const { field, request } of invalidMutations) {
        const response = await sendAndUndo(request);
        const isExpected = lenientFields?.test(field.path) ? isHandled : isClientError;
        expect.soft(isExpected(response), describeResult(field, response)).toBe(true);
      }
    });
  }

  if (firstRequest.query || firstRequest.body) {
    test('handles a boundary value in any field without a server error', async () => {
      for (const { field, request } of requests.flatMap((valid) => listBoundaryMutations(valid))) {
        const response = await sendAndUndo(request);
        expect.soft(isHandled(response), describeResult(field, response)).toBe(true);
      }
    });
  }

  if (firstRequest.query?.cursor !== undefined) {
    test('handles a broken or forged cursor without a server error', async () => {
      for (const { field, request } of createMutations(firstRequest, 'query.cursor', [
        ...BROKEN_CURSORS,
        ...FORGED_CURSORS,
      ])) {
        const response = await sendRequest(request);
        expect.soft(isHandled(response), describeResult(field, response)).toBe(true);
      }
    });
  }

  if (pattern.includes(':')) {
    test.each(MALFORMED_PATH_SEGMENTS)('refuses the path segment %j', async (segment) => {
      const path = pattern.replace(/:\w+/g, segment);
      expect(await sendHttp(stack.url, { method, path, ...createPayload(firstRequest) })).toSatisfy(
        isClientError,
      );
    });
  }

  if (method === 'POST') {
    test('refuses a malformed or deeply nested body', async () => {
      for (const json of MALFORMED_JSON_BODIES) {
        const response = await sendRequest(firstRequest, createSignedPayload(json));
        expect
          .soft(isClientError(response), describeResult({ path: 'body', value: json }, response))
          .toBe(true);
      }
    });

    test('refuses an oversized body', async () => {
      expect((await sendRequest(firstRequest, OVERSIZED_PAYLOAD)).status).toBe(413);
    });
  }
});

test('a link to a private file is refused after two hours', async () => {
  stack.clock.advance(120);
  expect((await sendHttp(stack.url, { method: 'GET', path: branch.signedPhotoUrl })).status).toBe(
    403,
  );
});

test.each([
  [{ range: 'bytes=999999999-' }, 416],
  [{ 'if-match': '"other"' }, 412],
])('a file request with %j gets %i, which is not cached', async (headers, expectedStatus) => {
  const response = await fetch(stack.url + branch.photoUrl, { headers });
  expect(response.status).toBe(expectedStatus);
  expect(response.headers.get('cache-control') ?? '').not.toContain('max-age');
});

test('a URL above the header size limit is refused', async () => {
  expect(
    (await sendHttp(stack.url, { method: 'GET', path: `/health?${'x'.repeat(17_000)}` })).status,
  ).toBe(431);
});
