import { Readable } from 'node:stream';

import { formatCount } from '@rumfa/contract/core/format-count';
import { refusal } from '@rumfa/contract/core/refusal';
import type { FastifyReply } from 'fastify';
import Papa from 'papaparse';

/** Makes Excel read the file as UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';

/**
 * Matches a cell that a spreadsheet would evaluate, which is then prefixed with an apostrophe.
 * Negative numbers are exempt. Cells that already look escaped match too, so escaping is reversible.
 */
const FORMULA_PATTERN = /^(?!-\d+(\.\d+)?$)'*[=+\-@\t\r]/;

const DELIMITERS = [',', ';', '\t'];
const HEADER_SEARCH_ROW_COUNT = 50;

/** Bounds the work for one row, and the text that is searched for the header. */
const MAX_ROW_CHARACTERS = 50_000;

/** Bounds the time to parse empty rows, which `maxRowCount` does not count. */
const MAX_LINE_COUNT = 50_000;

export type CsvCell = string | number | null;
type RowBatches = AsyncIterable<CsvCell[][]>;

interface CsvRow {
  /** Counted from 1 and including empty rows, as in a spreadsheet. */
  rowNumber: number;
  cells: string[];
}

interface TableOptions {
  isHeaderRow(cells: string[]): boolean;
  maxRowCount: number;
}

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

/** Also removes a byte-order mark. */
function decodeUtf8(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw refusal(
      'invalid_input',
      'This file is not saved as UTF-8 text. In your spreadsheet, choose Save As, then “CSV UTF-8”.',
    );
  }
}

/** Drops the lines after `MAX_LINE_COUNT`, which must be empty. A spreadsheet can save a million. */
function truncateLines(text: string): string {
  const lineBreakPattern = /\r\n?|\n/g;
  for (let lineCount = 0; lineCount < MAX_LINE_COUNT; lineCount += 1) {
    if (!lineBreakPattern.test(text)) return text;
  }
  const endOffset = lineBreakPattern.lastIndex;
  if (/[^\s,;"]/.test(text.slice(endOffset))) {
    throw refusal(
      'too_large',
      `This file has more than ${formatCount(MAX_LINE_COUNT)} lines. Delete its empty rows, or split it into smaller files.`,
    );
  }
  return text.slice(0, endOffset);
}

/** Collapses whitespace, including non-breaking spaces, and reverses the formula escape. */
function normalizeCell(rawCell: string): string {
  const cell = rawCell.replace(/\s+/g, ' ').trim();
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell.slice(1)) ? cell.slice(1) : cell;
}

function parseDataRows(
  text: string,
  delimiter: string,
  headerRowNumber: number,
  maxRowCount: number,
): CsvRow[] {
  const rows: CsvRow[] = [];
  let rowNumber = 0;
  let rowOffset = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    step({ data: cells, errors, meta }) {
      rowNumber += 1;
      if (meta.cursor - rowOffset > MAX_ROW_CHARACTERS)
        throw refusal('too_large', `Row ${rowNumber} is too long.`);
      rowOffset = meta.cursor;
      if (errors.length > 0)
        throw refusal(
          'invalid_input',
          `Row ${rowNumber} has a quotation mark that is misplaced or never closed.`,
        );
      if (rowNumber <= headerRowNumber || cells.every((cell) => cell.trim() === '')) return;
      if (rows.length === maxRowCount) {
        throw refusal(
          'too_large',
          `This file has more than ${formatCount(maxRowCount)} rows. Split it into smaller files.`,
        );
      }
      rows.push({ rowNumber, cells: cells.map(normalizeCell) });
    },
  });
  return rows;
}

/**
 * Returns the header and the non-empty rows below it, or null when there is no header. The
 * delimiter is the one that yields a header, because a title row misleads Papa's own detection.
 */
export function readCsvTable(
  bytes: Uint8Array,
  { isHeaderRow, maxRowCount }: TableOptions,
): { headers: string[]; rows: CsvRow[] } | null {
  const text = truncateLines(decodeUtf8(bytes)).replace(/\r\n?/g, '\n').trimEnd();
  const leadingText = text.slice(0, MAX_ROW_CHARACTERS);
  for (const delimiter of DELIMITERS) {
    const leadingRows = Papa.parse<string[]>(leadingText, {
      delimiter,
      preview: HEADER_SEARCH_ROW_COUNT,
    }).data;
    const headerIndex = leadingRows.findIndex(isHeaderRow);
    const headers = leadingRows[headerIndex]?.map(normalizeCell);
    if (headers)
      return { headers, rows: parseDataRows(text, delimiter, headerIndex + 1, maxRowCount) };
  }
  return null;
}
