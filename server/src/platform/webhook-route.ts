import { refusal } from '@rumfa/contract/core/refusal';
import type { FastifyRequest } from 'fastify';
import { ZodError } from 'zod';

import { OK, type Route } from './routes';
import type { Runtime } from './runtime';

type Delivery = FastifyRequest<{ Body: Buffer; Params: Record<string, string> }>;

interface Webhook {
  isSigned(request: Delivery, runtime: Runtime): boolean;
  handle(request: Delivery, runtime: Runtime): Promise<void>;
}

/** A route whose caller proves itself by signing the body, which therefore stays as raw bytes. */
export function webhookRoute(path: string, { isSigned, handle }: Webhook): Route {
  return (http, runtime) =>
    void http.register(async (scope) => {
      scope.removeAllContentTypeParsers();
      scope.addContentTypeParser('*', { parseAs: 'buffer' }, (_, body, done) => done(null, body));
      scope.post(path, { config: { access: 'public' } }, async (request: Delivery) => {
        if (!request.body || !isSigned(request, runtime)) {
          throw refusal('signed_out', 'The signature does not match.');
        }
        await handle(request, runtime).catch((error: unknown) => {
          const unreadable = error instanceof SyntaxError || error instanceof ZodError;
          throw unreadable
            ? refusal('invalid_input', 'The event is not in the agreed form.')
            : error;
        });
        return OK;
      });
    });
}
