import { id } from '@rumfa/contract/core/fields';
import { refusal } from '@rumfa/contract/core/refusal';
import { IMPORT_LIMITS, type ImportEntry } from '@rumfa/contract/products/catalogue-endpoints';

import { readCsvTable } from '../../../platform/csv';
import { type Column, COLUMN_HEADERS, findColumn } from './columns';
import { parseBoolean, parseCount, parsePrice } from './parse-cells';
import { collectRowErrors, RowError, truncateCell } from './row-errors';

const MAX_REPORTED_COLUMNS = 10;

/** A value is undefined when its cell is empty or its column is absent. */
export interface ImportRow {
  rowNumber: number;
  name: string;
  variationName?: string;
  categoryName?: string;
  priceKobo?: number;
  stock?: number;
  lowStockAt?: number;
  switchedOn?: boolean;
  productId?: string;
}

export interface ImportFile {
  rows: ImportRow[];
  refused: ImportEntry[];
  ignoredColumns: string[];
}

type ColumnIndexes = Map<Column, number>;

function isHeaderRow(cells: string[]): boolean {
  const columns = new Set(cells.filter(Boolean).flatMap((cell) => findColumn(cell) ?? []));
  return columns.has('name') && columns.size > 1;
}

function indexColumns(headers: string[]): ColumnIndexes {
  const indexes: ColumnIndexes = new Map();
  for (const [index, header] of headers.entries()) {
    const column = findColumn(header);
    if (!column) continue;
    const earlierIndex = indexes.get(column);
    if (earlierIndex !== undefined) {
      throw refusal(
        'invalid_input',
        `Columns ${earlierIndex + 1} and ${index + 1} both mean ${COLUMN_HEADERS[column][0]}. Remove or rename one.`,
      );
    }
    indexes.set(column, index);
  }
  return indexes;
}

function getCell(cells: string[], indexes: ColumnIndexes, column: Column): string {
  return cells[indexes.get(column) ?? -1] ?? '';
}

/** An unquoted 2,500 becomes two cells, and would otherwise import as a price of ₦2. */
function checkCellCount(cells: string[], columnCount: number): void {
  const extraCells = cells.slice(columnCount);
  const mayHaveSplitNumber =
    extraCells.length > 0 && /(?<![\d.])\d{1,3},\d{3}(?!\d)/.test(cells.join(','));
  if (extraCells.some(Boolean) || mayHaveSplitNumber) {
    throw new RowError(
      'This row has more cells than the header. Put quotes around a value that holds a comma, as in "2,500".',
    );
  }
}

function parseValues(
  cells: string[],
  indexes: ColumnIndexes,
): Omit<ImportRow, 'rowNumber' | 'name'> {
  function parseColumn<Value>(
    column: Column,
    parseCell: (cell: string, header: string) => Value,
  ): Value | undefined {
    const cell = getCell(cells, indexes, column);
    return cell ? parseCell(cell, COLUMN_HEADERS[column][0]) : undefined;
  }

  return {
    variationName: parseColumn('variationName', String),
    categoryName: parseColumn('categoryName', String),
    priceKobo: parseColumn('priceKobo', parsePrice),
    stock: parseColumn('stock', parseCount),
    lowStockAt: parseColumn('lowStockAt', parseCount),
    switchedOn: parseColumn('switchedOn', parseBoolean),
    // Any other value is the merchant's own numbering, which is ignored.
    productId: parseColumn('productId', (cell) => id.safeParse(cell).data),
  };
}

export function parseImportFile(bytes: Uint8Array): ImportFile {
  const table = readCsvTable(bytes, { isHeaderRow, maxRowCount: IMPORT_LIMITS.rows });
  if (!table)
    throw refusal(
      'invalid_input',
      'We could not find the header row. Above the products, add a row that names the columns, such as Name and Price.',
    );
  if (table.rows.length === 0)
    throw refusal('invalid_input', 'This file has no products under its header row.');

  const indexes = indexColumns(table.headers);
  let previousName = '';
  const namedRows = table.rows.map((row) => {
    // A name cell merged down over its variations is saved only in its first row.
    const inheritedName = getCell(row.cells, indexes, 'variationName') ? previousName : '';
    previousName = getCell(row.cells, indexes, 'name') || inheritedName;
    return { ...row, name: previousName };
  });

  const rows: ImportRow[] = [];
  const refused = collectRowErrors(namedRows, ({ rowNumber, name, cells }) => {
    checkCellCount(cells, table.headers.length);
    if (!name) throw new RowError('The name is missing.');
    rows.push({ rowNumber, name, ...parseValues(cells, indexes) });
  });
  const ignoredColumns = table.headers.filter((header) => header && !findColumn(header));
  return {
    rows,
    refused,
    ignoredColumns: ignoredColumns.slice(0, MAX_REPORTED_COLUMNS).map(truncateCell),
  };
}
