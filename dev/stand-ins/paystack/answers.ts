import type { FastifyReply } from 'fastify';

export function succeed(data: unknown, meta?: object): object {
  return { status: true, message: 'OK', data, meta };
}

/** Only some of Paystack's errors carry `details`. */
export function refuse(
  reply: FastifyReply,
  status: number,
  message: string,
  details?: { type: string; code: string },
): FastifyReply {
  return reply.status(status).send({ status: false, message, ...details });
}
