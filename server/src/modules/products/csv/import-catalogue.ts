import { readFile } from 'node:fs/promises';

import {
  IMPORT_LIMITS,
  type ImportEntry,
  type ImportPreview,
  type StockMode,
} from '@rumfa/contract/products/catalogue-endpoints';
import { productRefusal } from '@rumfa/contract/products/schemas';
import type { FastifyRequest } from 'fastify';

import type { RateLimit } from '../../../platform/rate-limit';
import type { Reader, Runtime, Tx } from '../../../platform/runtime';
import { receiveUpload } from '../../../platform/uploads';
import { productsOf } from '../queries';
import { lockCatalogue, writeProducts } from '../write-products';
import { type ImportFile, parseImportFile } from './parse-import-file';
import { planImport } from './plan-import';

const FILES_PER_USER: RateLimit = { name: 'catalogue-import', times: 120, perMinutes: 60 };

interface ImportRequest {
  file: ImportFile;
  stockMode: StockMode;
}

export async function receiveImportFile(
  runtime: Runtime,
  request: FastifyRequest,
  userId: string,
): Promise<ImportFile> {
  await runtime.limiter.spend(FILES_PER_USER, userId);
  return parseImportFile(
    await receiveUpload(runtime, request, IMPORT_LIMITS.megabytes, (path) => readFile(path)),
  );
}

function summarizeEntries(entries: ImportEntry[]): ImportPreview['added'] {
  return { count: entries.length, entries: entries.slice(0, IMPORT_LIMITS.previewEntries) };
}

export async function previewImport(
  reader: Reader,
  branchId: string,
  { file, stockMode }: ImportRequest,
): Promise<ImportPreview> {
  const plan = planImport(file, await productsOf(reader, branchId).execute(), stockMode);
  return {
    ...plan,
    added: summarizeEntries(plan.added),
    changed: summarizeEntries(plan.changed),
    refused: summarizeEntries(plan.refused),
    ignoredColumns: file.ignoredColumns,
  };
}

/** A repeat of `id` writes nothing, so a retry cannot reset stock that sold after the first attempt. */
export async function applyImport(
  tx: Tx,
  branchId: string,
  { id, file, stockMode }: ImportRequest & { id: string },
): Promise<{ addedCount: number; changedCount: number }> {
  await lockCatalogue(tx, branchId);
  const firstResult = await tx.db
    .selectFrom('productImports')
    .selectAll()
    .where('branchId', '=', branchId)
    .where('id', '=', id)
    .executeTakeFirst();
  if (firstResult) return firstResult;

  // Ordered by id, as in moveStock, so that the two cannot deadlock.
  const products = await productsOf(tx, branchId).orderBy('id').forUpdate().execute();
  const { added, changed, refused } = planImport(file, products, stockMode);
  const [firstRefused] = refused;
  if (firstRefused)
    throw productRefusal(
      'import_refused',
      `Nothing was imported. Row ${firstRefused.rowNumber}: ${firstRefused.detail}`,
    );

  await writeProducts(
    tx,
    branchId,
    [...added, ...changed].map(({ product }) => product),
  );
  const result = { addedCount: added.length, changedCount: changed.length };
  await tx.db
    .insertInto('productImports')
    .values({ branchId, id, ...result })
    .execute();
  return result;
}
