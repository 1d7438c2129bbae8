import { Readable } from 'node:stream';

import type { FastifyReply } from 'fastify';
import Papa from 'papaparse';

/** Makes Excel read the file as UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';

/**
 * Matches a cell that a spreadsheet would evaluate, which is then prefixed with an apostrophe.
 * Negative numbers are exempt. Cells that already look escaped match too, so escaping is reversible.
 */
export const FORMULA_PATTERN = /^(?!-\d+(\.\d+)?$)'*[=+\-@\t\r]/;

type RowBatches = AsyncIterable<(string | number | null)[][]>;

async function* serializeRows(rowBatches: RowBatches): AsyncIterable<string> {
  yield BYTE_ORDER_MARK;
  for await (const rows of rowBatches) {
    if (rows.length > 0) yield `${Papa.unparse(rows, { escapeFormulae: FORMULA_PATTERN })}\r\n`;
  }
}

/** Streams `rowBatches` as a download. `fileName` must not contain user input. */
export function sendCsv(
  reply: FastifyReply,
  fileName: string,
  rowBatches: RowBatches,
): FastifyReply {
  return reply
    .type('text/csv; charset=utf-8')
    .header('content-disposition', `attachment; filename="${fileName}"`)
    .send(Readable.from(serializeRows(rowBatches), { objectMode: false }));
}
