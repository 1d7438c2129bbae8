import { addBranch } from '@rumfa/dev/actors/profile';
import { difference, intersection } from 'es-toolkit';
import { get, has } from 'es-toolkit/compat';
import { describe, expect, test } from 'vitest';

import { serverForTests } from '../harness';
import { NEW_ID } from './fixtures/common';
import { startChangeLog } from './support/change-log';
import { listFields, replaceField } from './support/fields';
import {
  buildRequests,
  ENDPOINTS,
  getAudience,
  getAuthorizedToken,
  getOperation,
  type Operation,
  OPERATIONS,
  sendOperation,
} from './support/operations';
import { createFundedBusiness, populateBranch, type PopulatedBranch } from './support/populate';
import { formatOutcome, isClientError, type RequestInput } from './support/transport';

const stack = await serverForTests();
const business = await createFundedBusiness(stack);
const branch = await populateBranch(stack, business);
const otherBranch = await populateBranch(stack, {
  ...business,
  owner: await addBranch(business.owner),
});
const otherBusiness = await populateBranch(stack, await createFundedBusiness(stack));
const changeLog = await startChangeLog(stack);

const UUID_PATTERN = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/;
const UNKNOWN_ID = '22222222-2222-4222-8222-222222222222';
const PUBLIC_MEDIA_PATTERN = /^\/media\/(?!private)/;

/** Fields whose id selects no record, so an unknown id is accepted too. */
const NON_REFERENCE_FIELDS = [
  // Filters, and values that are only compared.
  /^walletTxnList query\.branchId$/,
  /^roomNights query\.excludedBookingId$/,
  /^affectedBookingList body\./,
  /^branchUpdate body\.expected\./,
  /^productUpdate body\.base\./,
  // Ids that are local to the record being saved.
  /^branchUpdate body\.changes\.readinessItems\./,
  /^product(Create|Update) body\.(variations|optionGroups)\./,
];

/** The field that names the business or branch within which the request's other ids must lie. */
function findScopePath(request: RequestInput): string | undefined {
  return ['businessId', 'branchId', 'body.branchId'].find((path) => has(request, path));
}

/** The marketplace key may name any record, unless its request also names a branch. */
function isScoped(operation: Operation, request: RequestInput): boolean {
  return getAudience(operation) === 'user' || findScopePath(request) !== undefined;
}

/** One case for each id in each valid request, with the corresponding id of `source`. */
function listForeignIdCases(source: PopulatedBranch) {
  return OPERATIONS.flatMap((operation) =>
    buildRequests(operation, branch).flatMap((request, index) =>
      listFields(buildRequests(operation, source)[index])
        .filter(
          ({ path, value }) =>
            typeof value === 'string' && UUID_PATTERN.test(value) && value !== get(request, path),
        )
        // The access matrix covers the scope itself. A challenge id is a credential, not a reference.
        .filter(
          ({ path }) =>
            isScoped(operation, request) &&
            path !== findScopePath(request) &&
            path !== 'body.challengeId',
        )
        .map(({ path, value }) => ({
          title: `${operation.name} ${path}`,
          operation,
          request,
          path,
          foreignValue: String(value),
        })),
    ),
  );
}

type ForeignIdCase = ReturnType<typeof listForeignIdCases>[number];

function sendWithValue({ operation, request, path }: ForeignIdCase, value: string) {
  return sendOperation(
    stack.url,
    operation,
    replaceField(request, path, value),
    getAuthorizedToken(operation, branch),
  );
}

function sendFixture(operation: Operation, sender: PopulatedBranch) {
  return sendOperation(
    stack.url,
    operation,
    buildRequests(operation, sender)[0],
    getAuthorizedToken(operation, sender),
  );
}

function listIds(value: unknown): string[] {
  return JSON.stringify(value).match(new RegExp(UUID_PATTERN, 'g')) ?? [];
}

function isBranchScoped(operation: Operation): boolean {
  return findScopePath(buildRequests(operation, branch)[0])?.endsWith('branchId') ?? false;
}

/** Branches share their business's public files, and the marketplace may reuse its own upload. */
function isSharedFile({ title, foreignValue }: ForeignIdCase): boolean {
  return PUBLIC_MEDIA_PATTERN.test(foreignValue) || title === 'customerMessageSend body.imageUrl';
}

const CREATE_OPERATIONS = OPERATIONS.filter(
  (operation) => get(buildRequests(operation, branch)[0], 'body.id') === NEW_ID,
);

describe.each(
  ENDPOINTS.filter(
    (endpoint) => endpoint.method === 'GET' && getAudience(endpoint) !== 'marketplace',
  ),
)('$name', (endpoint) => {
  // The owner may read every branch of the business.
  const sources =
    getAudience(endpoint) === 'owner' && !isBranchScoped(endpoint)
      ? [otherBusiness]
      : [otherBusiness, otherBranch];

  test('returns no foreign id', async () => {
    const foreignIds = difference(listIds(sources), listIds(branch));
    const { text } = await sendFixture(endpoint, branch);
    expect(intersection(listIds(text), foreignIds)).toEqual([]);
  });
});

test("an import id that another business has used does not return that business's result", async () => {
  const operation = getOperation('catalogueImport');
  const request = {
    ...buildRequests(operation, branch)[0],
    file: 'Name,Price\nZobo,300\nKunu,300\n',
  };
  await sendFixture(operation, otherBusiness);

  const { text } = await sendOperation(stack.url, operation, request, branch.manager.token);

  expect(JSON.parse(text)).toEqual({ addedCount: 2, changedCount: 0 });
});

describe.each([
  {
    label: 'another business',
    source: otherBusiness,
    cases: listForeignIdCases(otherBusiness),
    createOperations: CREATE_OPERATIONS,
  },
  {
    label: 'another branch',
    source: otherBranch,
    cases: listForeignIdCases(otherBranch).filter(
      (foreignIdCase) => isBranchScoped(foreignIdCase.operation) && !isSharedFile(foreignIdCase),
    ),
    createOperations: CREATE_OPERATIONS.filter(isBranchScoped),
  },
])('an id of $label', ({ source, cases, createOperations }) => {
  for (const foreignIdCase of cases) {
    const { title, path, foreignValue } = foreignIdCase;

    test(`${title} answers as it does for an unknown id`, async () => {
      const [foreignId] = UUID_PATTERN.exec(foreignValue)!;
      const expectedResponse = await sendWithValue(
        foreignIdCase,
        foreignValue.replace(foreignId, UNKNOWN_ID),
      );
      await changeLog.undoChanges();
      const { status, text } = await sendWithValue(foreignIdCase, foreignValue);
      expect({ status, text: text.replaceAll(foreignId, UNKNOWN_ID) }).toEqual(expectedResponse);
    });

    if (NON_REFERENCE_FIELDS.some((pattern) => pattern.test(title))) continue;

    test(`${title} is refused and changes nothing`, async () => {
      const response = await sendWithValue(foreignIdCase, foreignValue);
      const isPathParameter = !path.includes('.');
      if (isPathParameter) expect(formatOutcome(response)).toBe('404 not_found');
      else expect(response).toSatisfy(isClientError);
      expect(await changeLog.listChangedTables()).toEqual([]);
    });
  }

  test.each(createOperations)('$name refuses it as the id of a new record', async (operation) => {
    expect(formatOutcome(await sendFixture(operation, source))).toBe('200');
    expect(formatOutcome(await sendFixture(operation, branch))).toBe('409 id_taken');
  });
});
