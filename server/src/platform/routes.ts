import {
  type Access,
  type Endpoint,
  paramNamesOf,
  type ParamsOf,
} from '@rumfa/contract/core/endpoint';
import { id, text } from '@rumfa/contract/core/fields';
import { refusalSchema } from '@rumfa/contract/core/refusal';
import type { Permission } from '@rumfa/contract/core/roles';
import type { FastifyInstance, FastifyReply, FastifyRequest, RouteShorthandOptions } from 'fastify';
import { z } from 'zod';

import type { BranchMember, BusinessMember, SignedInUser } from './callers';
import { type Runtime, transact, type Tx } from './runtime';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
  }
  interface FastifyRequest {
    caller: SignedInUser | null;
  }
}

type CallerOf<E extends Endpoint> = E['access'] extends Permission
  ? E['path'] extends `/branches/${string}`
    ? BranchMember
    : BusinessMember
  : E['access'] extends 'user'
    ? SignedInUser
    : null;

interface Call<E extends Endpoint> {
  caller: CallerOf<E>;
  params: ParamsOf<E>;
  query: z.output<E['query']>;
  body: z.output<E['body']>;
  request: FastifyRequest;
  reply: FastifyReply;
}

type Answer<E extends Endpoint> = z.output<E['response']> | Promise<z.output<E['response']>>;

/** Adds routes to the server. Pages, files and webhooks, which are not JSON, write their own. */
export type Route = (http: FastifyInstance, runtime: Runtime) => void;

/** Serves a contract endpoint, with the access check and validation that it declares. */
export function route<E extends Endpoint>(
  endpoint: E,
  handle: (call: Call<E>, runtime: Runtime) => NoInfer<Answer<E>> | FastifyReply,
  options?: Pick<RouteShorthandOptions, 'bodyLimit'>,
): Route {
  const { name, method, path, access, summary, query, body, response } = endpoint;
  const params = paramNamesOf(endpoint).map((key) => [key, key.endsWith('Id') ? id : text(200)]);
  return (http, runtime) =>
    http.route({
      ...options,
      method,
      url: path,
      config: { access },
      schema: {
        operationId: name,
        summary,
        tags: [access === 'marketplace' ? 'Marketplace' : 'Merchant'],
        security: access === 'public' ? [] : [{ bearer: [] }],
        params: z.object(Object.fromEntries(params)),
        ...(query && { querystring: query }),
        ...(body && { body }),
        response: { 200: response, default: refusalSchema },
      },
      async handler(request, reply) {
        const { caller, params, query, body } = request;
        return handle({ caller, params, query, body, request, reply } as Call<E>, runtime);
      },
    });
}

/** A route whose whole work is one transaction. */
export function changeRoute<E extends Endpoint>(
  endpoint: E,
  handle: (call: Call<E>, tx: Tx) => NoInfer<Answer<E>>,
): Route {
  return route(endpoint, (call, runtime) =>
    transact<z.output<E['response']>>(runtime, (tx) => handle(call, tx)),
  );
}

export const OK = { ok: true } as const;
