import type { FastifyInstance } from 'fastify';

/**
 * How a provider fails: `down` answers 503, `lose-requests` drops each call before it takes
 * effect, and `lose-answers` drops it afterwards. To the caller the last two look like a time-out.
 */
export type Outage = 'none' | 'down' | 'lose-requests' | 'lose-answers';

export function sufferOutages(api: FastifyInstance, current: () => Outage): void {
  api.addHook('onRequest', async (request, reply) => {
    if (current() === 'down')
      return reply.status(503).type('text/html').send('<h1>Unavailable</h1>');
    if (current() === 'lose-requests') {
      request.socket.destroy();
      return reply.hijack();
    }
  });
  api.addHook('onSend', async (request) => {
    if (current() === 'lose-answers') request.socket.destroy();
  });
}
