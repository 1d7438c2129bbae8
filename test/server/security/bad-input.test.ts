import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { request as createRequest } from 'node:http';

import { paramNamesOf } from '@rumfa/contract/core/endpoint';
import { productEndpoints } from '@rumfa/contract/products/endpoints';
import { addProduct } from '@rumfa/dev/actors/products';
import { readAllPages } from '@rumfa/dev/customer/visit';
import { describe, expect, test } from 'vitest';

import { listenAs, serverForTests } from '../harness';
import {
  BROKEN_CURSORS,
  FORGED_CURSORS,
  MALFORMED_JSON_BODIES,
  MALFORMED_PATH_SEGMENTS,
} from './support/bad-values';
import { startChangeLog } from './support/change-log';
import { getDeclaredFields } from './support/fields';
import {
  createMutations,
  describeResult,
  listBoundaryMutations,
  listInvalidMutations,
} from './support/mutations';
import {
  buildRequests,
  CLIENT_EVENTS,
  ENDPOINTS,
  getAuthorizedToken,
  getOperation,
  type Operation,
  OPERATIONS,
  sendOperation,
} from './support/operations';
import { createFundedBusiness, PHOTO, populateBranch } from './support/populate';
import {
  buildPath,
  createJsonPayload,
  createUploadPayload,
  formatOutcome,
  isClientError,
  isHandled,
  OVERSIZED_PAYLOAD,
  type Payload,
  type RequestInput,
} from './support/transport';

const stack = await serverForTests();
const branch = await populateBranch(stack, await createFundedBusiness(stack));
const changeLog = await startChangeLog(stack);

function sendRequest(operation: Operation, request: RequestInput, payload?: Payload) {
  return sendOperation(
    stack.url,
    operation,
    request,
    getAuthorizedToken(operation, branch),
    payload,
  );
}

/** Undoes an accepted write, so that the next request is not answered as its repeat. */
async function sendAndUndo(operation: Operation, request: RequestInput) {
  const response = await sendRequest(operation, request);
  const isRead = 'method' in operation && operation.method === 'GET';
  if (response.status === 200 && !isRead) await changeLog.undoChanges();
  return response;
}

describe.each(OPERATIONS)('$name', (operation) => {
  const requests = buildRequests(operation, branch);
  const declaredFields = getDeclaredFields(operation);
  const invalidMutations = requests.flatMap((request) => listInvalidMutations(request));

  test('accepts its requests before they are mutated', async () => {
    for (const request of requests)
      expect(await sendAndUndo(operation, request)).toMatchObject({ status: 200 });
  });

  if (invalidMutations.length > 0) {
    test('refuses an invalid value in any field, and changes nothing', async () => {
      await Promise.all(
        invalidMutations.map(async ({ field, request }) => {
          const response = await sendRequest(operation, request);
          expect.soft(isClientError(response), describeResult(field, response)).toBe(true);
        }),
      );
      expect(await changeLog.listChangedTables()).toEqual([]);
    });
  }

  if (declaredFields.size > 0) {
    test('handles a boundary value in any field without a server error', async () => {
      for (const { field, request } of requests.flatMap((valid) =>
        listBoundaryMutations(valid, declaredFields),
      )) {
        const response = await sendAndUndo(operation, request);
        expect.soft(isHandled(response), describeResult(field, response)).toBe(true);
      }
    });
  }
});

describe.each(ENDPOINTS.filter(({ query }) => query?.shape.cursor))(
  'the cursor of $name',
  (endpoint) => {
    const listMutations = (cursors: string[]) =>
      buildRequests(endpoint, branch).flatMap((request) =>
        createMutations(request, 'query.cursor', cursors),
      );

    test('is refused when broken', async () => {
      for (const { field, request } of listMutations(BROKEN_CURSORS)) {
        const response = await sendRequest(endpoint, request);
        expect.soft(response.status, describeResult(field, response)).toBe(400);
      }
    });

    test('causes no server error when forged', async () => {
      for (const { field, request } of listMutations(FORGED_CURSORS)) {
        const response = await sendRequest(endpoint, request);
        expect.soft(isHandled(response), describeResult(field, response)).toBe(true);
      }
    });
  },
);

test('a cursor that holds a name of 120 four-byte characters is accepted', async () => {
  const { manager, branchId } = branch;
  for (const character of ['🍗', '🍛']) await addProduct(manager, { name: character.repeat(120) });

  const products = await readAllPages((cursor) =>
    manager.call(productEndpoints.productList, { branchId, query: { cursor, limit: 1 } }),
  );

  expect(products).toHaveLength(3);
});

describe.each(ENDPOINTS.filter(({ body }) => body))('the body of $name', (endpoint) => {
  const [request] = buildRequests(endpoint, branch);

  test('is refused when malformed or deeply nested', async () => {
    for (const json of MALFORMED_JSON_BODIES) {
      const response = await sendRequest(endpoint, request, createJsonPayload(json));
      expect.soft(formatOutcome(response), json.slice(0, 30)).toBe('400 invalid_input');
    }
  });

  test('is refused when oversized', async () => {
    expect(formatOutcome(await sendRequest(endpoint, request, OVERSIZED_PAYLOAD))).toBe(
      '413 too_large',
    );
  });

  test('is refused in another content type', async () => {
    expect(await sendRequest(endpoint, request, createUploadPayload('text'))).toMatchObject({
      status: 415,
    });
  });
});

test.each(ENDPOINTS.filter((endpoint) => paramNamesOf(endpoint).length > 0))(
  '$name refuses a malformed URL',
  async (endpoint) => {
    const [request] = buildRequests(endpoint, branch);
    for (const segment of MALFORMED_PATH_SEGMENTS) {
      const path = endpoint.path.replace(`:${paramNamesOf(endpoint).at(-1)}`, segment);
      expect
        .soft(await sendRequest({ ...endpoint, path } as Operation, request), path)
        .toSatisfy(isClientError);
    }
  },
);

const UPLOADS = ENDPOINTS.flatMap((endpoint) =>
  buildRequests(endpoint, branch)
    .filter(({ file }) => file)
    .map((request) => ({ endpoint, request })),
);

describe.each(UPLOADS)('upload %# to $endpoint.name', ({ endpoint, request }) => {
  const { headers, body } = createUploadPayload(request.file!);
  const truncatedBody = body.subarray(0, -30);

  async function listTemporaryDirectories(): Promise<string[]> {
    const entryNames = await readdir(stack.server.runtime.settings.MEDIA_DIR);
    return entryNames.filter((name) => name.startsWith('upload-'));
  }

  test.each([
    ['a missing body', {}],
    ['a JSON body', createJsonPayload('{}')],
    ['an empty file', createUploadPayload('')],
    ['a file of NUL bytes', createUploadPayload(Buffer.alloc(1000))],
    ['a form without a boundary', { headers: { 'content-type': 'multipart/form-data' }, body }],
    ['a form that ends inside the file', { headers, body: truncatedBody }],
  ])('refuses %s, and changes nothing', async (_, payload) => {
    expect(await sendRequest(endpoint, request, payload)).toSatisfy(isClientError);
    expect(await changeLog.listChangedTables()).toEqual([]);
  });

  test('keeps nothing when the connection closes midway', async () => {
    const upload = createRequest(stack.url + buildPath(endpoint.path, request), {
      method: 'POST',
      headers: {
        ...headers,
        'content-length': body.length,
        authorization: `Bearer ${getAuthorizedToken(endpoint, branch)}`,
      },
    });
    upload.write(truncatedBody);
    await expect.poll(listTemporaryDirectories).toHaveLength(1);

    await once(upload.destroy(), 'error');

    await expect.poll(listTemporaryDirectories).toEqual([]);
    expect(await changeLog.listChangedTables()).toEqual([]);
  });
});

test.each(['mediaUpload', 'customerPhotoUpload'])(
  '%s refuses a small JPEG that declares 60,000 × 60,000 pixels',
  async (name) => {
    const file = Buffer.from(PHOTO);
    const frameHeaderOffset = file.indexOf(Buffer.from([0xff, 0xc0]));
    file.writeUInt16BE(60_000, frameHeaderOffset + 5);
    file.writeUInt16BE(60_000, frameHeaderOffset + 7);

    expect(formatOutcome(await sendRequest(getOperation(name), { file }))).toBe('413 too_large');
  },
);

describe.each(CLIENT_EVENTS)('the packet of $name', (event) => {
  const [{ body: validPayload }] = buildRequests(event, branch);

  test.each([
    ['is oversized', `2["${event.name}","${'x'.repeat(100_000)}"]`],
    ['is not JSON', `2["${event.name}",{`],
  ])('closes the socket when it %s', async (_, packet) => {
    const { socket } = await listenAs(stack, branch.staff.token);
    socket.io.engine.send(packet);
    await expect.poll(() => socket.connected).toBe(false);
  });

  test.each([
    ['has no payload', `2["${event.name}"]`],
    ['is deeply nested', `2["${event.name}",${'['.repeat(10_000)}${']'.repeat(10_000)}]`],
  ])('leaves the socket usable when it %s', async (_, packet) => {
    const { socket } = await listenAs(stack, branch.staff.token);
    socket.io.engine.send(packet);
    expect(await socket.emitWithAck(event.name, validPayload)).toHaveProperty('data');
  });
});

test.each([7, { toString: 1 }, 'a\0b', '\ud800'])(
  'a socket handshake with the token %j is refused',
  async (token) => {
    await expect(listenAs(stack, token as string)).rejects.toMatchObject({
      data: { code: 'signed_out' },
    });
  },
);
