import type { ImportEntry } from '@rumfa/contract/products/catalogue-endpoints';

const MAX_EXCERPT_LENGTH = 120;

/** Bounds text from the file before it is echoed in a response. */
export function truncateCell(cell: string): string {
  return cell.length > MAX_EXCERPT_LENGTH ? `${cell.slice(0, MAX_EXCERPT_LENGTH)}…` : cell;
}

/** Refuses one row. `message` is shown to the merchant. */
export class RowError extends Error {}

/** Calls `processRow` for every row, and returns an entry for each call that threw a `RowError`. */
export function collectRowErrors<Row extends { rowNumber: number; name: string }>(
  rows: Row[],
  processRow: (row: Row) => void,
): ImportEntry[] {
  return rows.flatMap((row) => {
    try {
      processRow(row);
      return [];
    } catch (error) {
      if (!(error instanceof RowError)) throw error;
      return [{ rowNumber: row.rowNumber, name: truncateCell(row.name), detail: error.message }];
    }
  });
}
