import { z } from 'zod';

import { defineEndpoints } from '../core/endpoint';
import { id } from '../core/fields';

export const IMPORT_LIMITS = { rows: 10_000, megabytes: 5, previewEntries: 100 };

const stockModeSchema = z.enum(['replace', 'keep']);
export type StockMode = z.infer<typeof stockModeSchema>;

const importQuery = z.object({
  stockMode: stockModeSchema
    .default('replace')
    .describe('`keep` ignores the Stock column for existing products and variations'),
});

const importEntrySchema = z.object({
  rowNumber: z.int().describe('As a spreadsheet numbers it'),
  name: z.string(),
  detail: z.string().describe('What is added or changed, or why the row is refused'),
});
export type ImportEntry = z.infer<typeof importEntrySchema>;

const importSectionSchema = z.object({
  count: z.int(),
  entries: z.array(importEntrySchema).describe(`The first ${IMPORT_LIMITS.previewEntries}`),
});

const importPreviewSchema = z.object({
  added: importSectionSchema,
  changed: importSectionSchema,
  refused: importSectionSchema,
  unchangedCount: z.int(),
  changesStock: z
    .boolean()
    .describe('Whether the stock of an existing product or variation changes'),
  ignoredColumns: z.array(z.string()),
});
export type ImportPreview = z.infer<typeof importPreviewSchema>;

export const catalogueEndpoints = defineEndpoints({
  catalogueCopy: {
    method: 'POST',
    path: '/branches/:branchId/catalogue/copy',
    access: 'branches',
    summary: 'Copy to another branch the products that it lacks',
    body: z.object({ targetBranchId: id }),
    response: z.object({ addedCount: z.int(), skippedCount: z.int() }),
  },
  catalogueExport: {
    method: 'GET',
    path: '/branches/:branchId/catalogue/export',
    access: 'catalogue',
    summary: 'Download the catalogue as CSV',
    response: z.string(),
  },
  catalogueImportPreview: {
    method: 'POST',
    path: '/branches/:branchId/catalogue/import-preview',
    access: 'catalogue',
    summary:
      'Report what a CSV file, sent as multipart/form-data, would add, change and have refused',
    query: importQuery,
    response: importPreviewSchema,
  },
  catalogueImport: {
    method: 'POST',
    path: '/branches/:branchId/catalogue/import',
    access: 'catalogue',
    summary: 'Apply every row of a CSV file, sent as multipart/form-data, or none',
    query: importQuery.extend({ id }),
    response: z.object({ addedCount: z.int(), changedCount: z.int() }),
  },
});
