import type { FastifyReply } from 'fastify';

export function succeed(data: unknown, meta?: object): object {
  return { status: true, message: 'OK', data, meta };
}

export function refuse(reply: FastifyReply, status: number, message: string): FastifyReply {
  return reply.status(status).send({ status: false, message });
}
