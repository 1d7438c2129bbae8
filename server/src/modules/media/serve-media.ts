import { basename, dirname } from 'node:path';

import fastifyStatic from '@fastify/static';
import { notFound, refusal } from '@rumfa/contract/core/refusal';
import type { FastifyReply } from 'fastify';

import type { Route } from '../../platform/routes';
import type { Runtime } from '../../platform/runtime';
import { getMediaPath, PRIVATE_URL_PREFIX, PUBLIC_URL_PREFIX } from './media-files';
import { hasValidSignature } from './signed-urls';

const FILE_NAME_PATTERN = /^[\da-f-]{36}(\.[a-z\d]+){1,2}$/;
const ROUTE_OPTIONS = { config: { access: 'public' }, schema: { hide: true } } as const;

interface FileRequest {
  Params: { fileName: string };
  Querystring: Record<string, unknown>;
}

function sendMediaFile(
  runtime: Runtime,
  reply: FastifyReply,
  url: string,
  cacheControl: string,
): FastifyReply {
  const path = getMediaPath(runtime, url);
  return reply
    .headers({ 'cache-control': cacheControl, 'cross-origin-resource-policy': 'cross-origin' })
    .sendFile(basename(path), dirname(path));
}

function parseFileName({ fileName }: FileRequest['Params']): string {
  if (!FILE_NAME_PATTERN.test(fileName)) throw notFound('file');
  return fileName;
}

export const serveMedia: Route = (http, runtime) =>
  void http.register(async (scope) => {
    await scope.register(fastifyStatic, { serve: false, cacheControl: false });
    // A shared cache would otherwise store an error, such as 412 or 416, in place of the file.
    scope.addHook('onError', async (_request, reply) => void reply.removeHeader('cache-control'));

    scope.get<FileRequest>(`${PUBLIC_URL_PREFIX}:fileName`, ROUTE_OPTIONS, ({ params }, reply) =>
      sendMediaFile(
        runtime,
        reply,
        PUBLIC_URL_PREFIX + parseFileName(params),
        'public, max-age=31536000, immutable',
      ),
    );

    scope.get<FileRequest>(
      `${PRIVATE_URL_PREFIX}:fileName`,
      ROUTE_OPTIONS,
      ({ params, query }, reply) => {
        const url = PRIVATE_URL_PREFIX + parseFileName(params);
        if (!hasValidSignature(runtime, url, query))
          throw refusal('not_allowed', 'This link has expired.');
        return sendMediaFile(runtime, reply, url, 'private, max-age=3600');
      },
    );
  });
