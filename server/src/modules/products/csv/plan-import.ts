import type { ImportEntry, StockMode } from '@rumfa/contract/products/catalogue-endpoints';
import { sortBy } from 'es-toolkit';

import type { ProductRecord } from '../write-products';
import { buildProduct, findDuplicateRows } from './build-product';
import { describeChanges, describeNewProduct, hasStockChange } from './describe-changes';
import { matchRows } from './match-rows';
import type { ImportFile } from './parse-import-file';
import { collectRowErrors, RowError } from './row-errors';

interface PlannedWrite extends ImportEntry {
  product: ProductRecord;
}

interface ImportPlan {
  added: PlannedWrite[];
  changed: PlannedWrite[];
  refused: ImportEntry[];
  unchangedCount: number;
  changesStock: boolean;
}

function addToPlan(
  plan: ImportPlan,
  rowNumber: number,
  existing: ProductRecord | undefined,
  product: ProductRecord,
): void {
  const write = { rowNumber, name: product.name, product };
  if (!existing) {
    plan.added.push({ ...write, detail: describeNewProduct(product) });
    return;
  }
  const changes = describeChanges(existing, product);
  if (changes.length === 0) plan.unchangedCount += 1;
  else plan.changed.push({ ...write, detail: changes.join('\n') });
  plan.changesStock ||= hasStockChange(existing, product);
}

/** Computes the effect of `file` on `products`. The preview and the import both use it. */
export function planImport(
  file: ImportFile,
  products: ProductRecord[],
  stockMode: StockMode,
): ImportPlan {
  const plan: ImportPlan = {
    added: [],
    changed: [],
    refused: [],
    unchangedCount: 0,
    changesStock: false,
  };
  const groups = matchRows(file.rows, products).map((group) => ({
    ...group,
    rowNumber: group.rows[0].rowNumber,
    name: group.rows[0].name,
  }));
  const matchedIds = new Set<string>();

  const invalidGroups = collectRowErrors(groups, ({ rowNumber, rows, candidates }) => {
    const [existing] = candidates;
    if (candidates.length > 1 || (existing && matchedIds.has(existing.id))) {
      throw new RowError(
        'More than one product has this name. Start from an export of this branch, and keep its ID column.',
      );
    }
    if (existing) matchedIds.add(existing.id);
    addToPlan(plan, rowNumber, existing, buildProduct(rows, existing, stockMode));
  });
  const duplicateRows = groups.flatMap(({ rows }) => findDuplicateRows(rows));
  return {
    ...plan,
    refused: sortBy([...file.refused, ...invalidGroups, ...duplicateRows], ['rowNumber']),
  };
}
