import { type Endpoint, paramNamesOf } from '@rumfa/contract/core/endpoint';
import type { ClientEvent, ServerEvent } from '@rumfa/contract/core/events';
import { loadContractEndpoints } from '@rumfa/dev/contract-endpoints';
import { LOCAL_SECRETS } from '@rumfa/dev/local-settings';
import { isPlainObject, pickBy, uniq } from 'es-toolkit';
import { z } from 'zod';

import { PUBLIC_FIXTURES, USER_FIXTURES } from '../fixtures/account';
import { MANAGER_FIXTURES } from '../fixtures/manager';
import { MARKETPLACE_FIXTURES } from '../fixtures/marketplace';
import { OWNER_FIXTURES } from '../fixtures/owner';
import { STAFF_FIXTURES } from '../fixtures/staff';
import type { PopulatedBranch } from './populate';
import {
  buildPath,
  createJsonPayload,
  createUploadPayload,
  emitEvent,
  type Payload,
  type RawResponse,
  type RequestInput,
  sendHttp,
} from './transport';

/** The group of a fixture is its expected access. The contract's own `access` is never read. */
export const FIXTURES_BY_AUDIENCE = {
  public: PUBLIC_FIXTURES,
  user: USER_FIXTURES,
  staff: STAFF_FIXTURES,
  manager: MANAGER_FIXTURES,
  owner: OWNER_FIXTURES,
  marketplace: MARKETPLACE_FIXTURES,
};
export type Audience = keyof typeof FIXTURES_BY_AUDIENCE;

/** An endpoint, or a socket event that the app sends. */
export type Operation = Endpoint | ClientEvent;

function isSocketEvent(value: unknown): value is ClientEvent | ServerEvent<unknown> {
  return (
    isPlainObject(value) && typeof value.name === 'string' && value.payload instanceof z.ZodType
  );
}

const contractModules = import.meta.glob<object>(['/contract/src/**/*.ts', '!**/*.test.ts'], {
  eager: true,
});
const socketEvents = uniq(
  Object.values(contractModules).flatMap(Object.values).filter(isSocketEvent),
);

export const ENDPOINTS = await loadContractEndpoints();
export const CLIENT_EVENTS = socketEvents.filter((event) => 'response' in event);
export const SERVER_EVENTS = socketEvents.filter((event) => !('response' in event));
export const OPERATIONS: Operation[] = [...ENDPOINTS, ...CLIENT_EVENTS];

export function getOperation(name: string): Operation {
  const operation = OPERATIONS.find((candidate) => candidate.name === name);
  if (!operation) throw new Error(`The contract has no endpoint or client event named ${name}.`);
  return operation;
}

export function getAudience({ name }: Operation): Audience {
  const entry = Object.entries(FIXTURES_BY_AUDIENCE).find(([, fixtures]) => name in fixtures);
  if (!entry)
    throw new Error(
      `${name} has no fixture. Add one to the file in test/server/security/fixtures for the lowest role that may call it.`,
    );
  return entry[0] as Audience;
}

/** The token of the least privileged caller in `branch` who may call `operation`. */
export function getAuthorizedToken(operation: Operation, branch: PopulatedBranch): string | null {
  const tokensByAudience = {
    public: null,
    user: branch.staff.token,
    staff: branch.staff.token,
    manager: branch.manager.token,
    owner: branch.owner.token,
    marketplace: LOCAL_SECRETS.MARKETPLACE_API_KEY,
  };
  return tokensByAudience[getAudience(operation)];
}

export function buildRequests(operation: Operation, branch: PopulatedBranch): RequestInput[] {
  const { branchId, businessId } = branch;
  const parameterNames = 'path' in operation ? paramNamesOf(operation) : [];
  const defaults = pickBy({ branchId, businessId }, (_, name) => parameterNames.includes(name));
  const buildFixture = FIXTURES_BY_AUDIENCE[getAudience(operation)][operation.name]!;
  return [buildFixture(branch)].flat().map((request) => ({ ...defaults, ...request }));
}

function createPayload({ body, file }: RequestInput): Payload {
  if (file !== undefined) return createUploadPayload(file);
  return body === undefined ? {} : createJsonPayload(JSON.stringify(body));
}

/** For an endpoint, `payload` replaces the encoding of the request's `body` or `file`. */
export function sendOperation(
  serverUrl: string,
  operation: Operation,
  request: RequestInput,
  token: string | null,
  payload?: Payload,
): Promise<RawResponse> {
  if (!('path' in operation)) return emitEvent(serverUrl, operation.name, request.body, token);
  const { headers, body } = payload ?? createPayload(request);
  return sendHttp(serverUrl, {
    method: operation.method,
    path: buildPath(operation.path, request),
    headers: { ...headers, ...(token && { authorization: `Bearer ${token}` }) },
    body,
  });
}
