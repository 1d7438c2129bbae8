import type { FastifyReply } from 'fastify';

export function succeed(data: unknown, meta?: object): object {
  return { status: true, message: 'OK', data, meta };
}

export type ListQuery = Partial<Record<'from' | 'to' | 'page' | 'perPage', string>>;

/** One page of the records created between `from` and `to`, newest first. */
export function paginateRecords<Item extends { createdAt: string }>(
  records: Item[],
  { from, to, page = '1', perPage = '50' }: ListQuery,
  serializeRecord: (record: Item) => object = (record) => record,
): object {
  const matchingRecords = records
    .filter(({ createdAt }) => (!from || createdAt >= from) && (!to || createdAt <= to))
    .reverse();
  const pageSize = Number(perPage);
  const skipped = (Number(page) - 1) * pageSize;
  const total = matchingRecords.length;
  return succeed(matchingRecords.slice(skipped, skipped + pageSize).map(serializeRecord), {
    total,
    skipped,
    perPage,
    page: Number(page),
    pageCount: Math.ceil(total / pageSize),
  });
}

/** Only some of Paystack's errors carry `details`. */
export function sendRefusal(
  reply: FastifyReply,
  status: number,
  message: string,
  details?: { type: string; code: string },
): FastifyReply {
  return reply.status(status).send({ status: false, message, ...details });
}
