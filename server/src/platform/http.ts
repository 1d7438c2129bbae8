import { randomUUID } from 'node:crypto';
import { IncomingMessage, type OutgoingHttpHeaders, ServerResponse } from 'node:http';
import { Socket } from 'node:net';

import compress from '@fastify/compress';
import swagger from '@fastify/swagger';
import { notFound } from '@rumfa/contract/core/refusal';
import { noop } from 'es-toolkit';
import Fastify, {
  type FastifyBaseLogger,
  type FastifyInstance,
  type FastifyRequest,
  LogController,
} from 'fastify';
import { jsonSchemaTransform, validatorCompiler } from 'fastify-type-provider-zod';
import helmet from 'helmet';
import { sql } from 'kysely';
import type { z } from 'zod';

import type { Gatekeeper, Scope } from './callers';
import { toRefusal } from './refusals';
import type { Route } from './routes';
import type { Runtime } from './runtime';
import { filterOutput } from './serialization';

const BODY_LIMIT_BYTES = 256 * 1024;

function bearerToken(request: FastifyRequest): string {
  return /^bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
}

/** Runs helmet once, because its headers are the same for every request. */
function getSecurityHeaders(): OutgoingHttpHeaders {
  const response = new ServerResponse(new IncomingMessage(new Socket()));
  // HTML pages replace this policy with their own.
  const setHeaders = helmet({
    // These four serve retired browsers and plugins, and would add bytes to every response.
    xDnsPrefetchControl: false,
    xDownloadOptions: false,
    xPermittedCrossDomainPolicies: false,
    xXssProtection: false,
    contentSecurityPolicy: { useDefaults: false, directives: { defaultSrc: "'none'" } },
  });
  setHeaders(response.req, response, noop);
  // Keeps responses out of the phone's HTTP cache, which a sign-out does not clear.
  return { ...response.getHeaders(), 'cache-control': 'no-store' };
}

function addSecurityHeaders(http: FastifyInstance): void {
  const headers = getSecurityHeaders();
  http.addHook('onRequest', (_request, reply, done) => {
    reply.headers(headers);
    done();
  });
}

function guardEveryRoute(http: FastifyInstance, runtime: Runtime, gatekeeper: Gatekeeper): void {
  http.decorateRequest('caller', null);
  http.addHook('onRoute', ({ config, url }) => {
    if (!config?.access) throw new Error(`${url} declares no access rule`);
  });
  http.addHook<{ Params: Scope }>('onRequest', async (request, reply) => {
    // Cheap phones keep bad time, so countdowns follow this.
    reply.header('x-server-time', runtime.now().getTime()).header('x-request-id', request.id);
    const { access } = request.routeOptions.config;
    if (!access) throw notFound('page');
    request.caller = await gatekeeper.admit(runtime, access, bearerToken(request), request.params);
  });
}

function logEveryAnswer(http: FastifyInstance): void {
  // The route's pattern stands in for the address, which can hold tokens and account numbers.
  http.addHook('onResponse', (request, reply, done) => {
    const { method, url: route } = request.routeOptions;
    request.log.info({
      method,
      route,
      status: reply.statusCode,
      ms: Math.round(reply.elapsedTime),
    });
    done();
  });
}

export async function createHttpServer(
  runtime: Runtime,
  gatekeeper: Gatekeeper,
  routes: Route[],
): Promise<FastifyInstance> {
  const http = Fastify({
    loggerInstance: runtime.log as FastifyBaseLogger,
    logController: new LogController({ disableRequestLogging: true }),
    genReqId: () => randomUUID(),
    trustProxy: runtime.settings.TRUSTED_PROXIES ?? false,
    bodyLimit: BODY_LIMIT_BYTES,
  });
  http.setValidatorCompiler(validatorCompiler);
  http.setSerializerCompiler<z.ZodType>(
    ({ schema }) =>
      (response) =>
        JSON.stringify(filterOutput(schema, response)),
  );
  http.setErrorHandler((error, request, reply) => {
    const { status, body } = toRefusal(error, request.log);
    if (body.retryAfterSeconds) reply.header('retry-after', body.retryAfterSeconds);
    return reply.status(status).send(body);
  });
  http.setNotFoundHandler((_request, reply) =>
    reply.header('cache-control', 'no-store').status(404).send(notFound('page').body),
  );

  addSecurityHeaders(http);
  await http.register(compress, { encodings: ['gzip'], globalDecompression: false });
  await http.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Rumfa', version: '0.1.0' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  guardEveryRoute(http, runtime, gatekeeper);
  logEveryAnswer(http);

  const open = { config: { access: 'public' } } as const;
  http.get('/openapi.json', open, () => http.swagger());
  http.get('/health', open, (_, reply) =>
    sql`select`.execute(runtime.db).then(
      () => ({ status: 'ok' }),
      () => reply.status(503).send({ status: 'database unreachable' }),
    ),
  );
  for (const addRoute of routes) addRoute(http, runtime);
  return http;
}
