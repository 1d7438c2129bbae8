import type { z } from 'zod';

import type { Permission } from './roles';

/** A permission is checked against the `:branchId` or `:businessId` in the path. */
export type Access = 'public' | 'user' | 'marketplace' | Permission;

type ScopedPath = `/branches/:branchId${string}` | `/businesses/:businessId${string}`;

type Declaration = {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  summary: string;
  query?: z.ZodObject;
  body?: z.ZodType;
  response: z.ZodType;
} & (
  | { access: Permission; path: ScopedPath }
  | { access: 'marketplace'; path: `/marketplace/${string}` }
  | { access: 'public' | 'user'; path: `/${string}` }
);

export type Endpoint = Declaration & { name: string };

export function defineEndpoints<const Group extends Record<string, Declaration>>(
  group: Group,
): { [Name in keyof Group]: Group[Name] & { name: Name } } {
  const named = Object.entries(group).map(([name, declared]) => [name, { ...declared, name }]);
  return Object.fromEntries(named);
}

type ParamNames<Path> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | ParamNames<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

export type ParamsOf<E extends Endpoint> = Record<ParamNames<E['path']>, string>;

/** What a caller passes: the path's parameters, with `query` and `body` where declared. */
export type InputOf<E extends Endpoint> = ParamsOf<E> &
  (E extends { query: infer Query } ? { query: z.input<Query> } : unknown) &
  (E extends { body: infer Body } ? { body: z.input<Body> } : unknown);

/** The answer as JSON carries it. The server works with `z.output`, where instants are dates. */
export type AnswerOf<E extends Endpoint> = z.input<E['response']>;

const PARAMETER = /:(\w+)/g;

export function paramNamesOf(endpoint: Endpoint): string[] {
  return (endpoint.path.match(PARAMETER) ?? []).map((parameter) => parameter.slice(1));
}

export function pathFor<E extends Endpoint>(endpoint: E, input: InputOf<E>): string {
  const params: Record<string, unknown> = input;
  const path = endpoint.path.replace(PARAMETER, (_, name: string) =>
    encodeURIComponent(String(params[name])),
  );
  const given = Object.entries(params.query ?? {}).filter(([, value]) => value !== undefined);
  return given.length > 0 ? `${path}?${new URLSearchParams(given)}` : path;
}

interface HttpRequest {
  method: string;
  headers: Record<string, string>;
  body?: string;
}

export function requestFor<E extends Endpoint>(
  endpoint: E,
  input: InputOf<E>,
  token: string | null,
): HttpRequest {
  const { body }: Record<string, unknown> = input;
  return {
    method: endpoint.method,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(body !== undefined && { 'content-type': 'application/json' }),
    },
    body: JSON.stringify(body),
  };
}
