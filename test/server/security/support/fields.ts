import { isPlainObject } from 'es-toolkit';
import { set, unset } from 'es-toolkit/compat';
import { z } from 'zod';

import type { Operation } from './operations';
import type { RequestInput } from './transport';

export type FieldSchema = z.core.JSONSchema.JSONSchema;

export interface Field {
  /** Such as `orderId`, `query.limit` or `body.lines.0.qty`. */
  path: string;
  value: unknown;
}

/** The first element of an array represents all of them. */
function flattenValue(path: string, value: unknown): Field[] {
  const field = { path, value };
  if (!Array.isArray(value) && !isPlainObject(value)) return [field];
  const children = Object.entries(Array.isArray(value) ? value.slice(0, 1) : value);
  return [field, ...children.flatMap(([key, child]) => flattenValue(`${path}.${key}`, child))];
}

/** Every path parameter, query parameter and body field that `request` sets, at any depth. */
export function listFields({ file: _file, ...request }: RequestInput): Field[] {
  return Object.entries(request)
    .flatMap(([key, value]) => flattenValue(key, value))
    .filter(({ path }) => path !== 'query');
}

/** Returns a copy of `request` with `value` at `path`. An undefined `value` removes the field. */
export function replaceField(
  { file, ...request }: RequestInput,
  path: string,
  value: unknown,
): RequestInput {
  // Unlike structuredClone, JSON separates two fields that refer to the same object.
  const copy = JSON.parse(JSON.stringify(request));
  if (value === undefined) unset(copy, path);
  else set(copy, path, value);
  return { ...copy, file };
}

function flattenSchema(path: string, schema: FieldSchema): [string, FieldSchema][] {
  const alternatives = schema.anyOf ?? schema.oneOf;
  if (alternatives)
    return alternatives
      .filter(({ type }) => type !== 'null')
      .flatMap((alternative) => flattenSchema(path, alternative));
  const children = Object.entries(schema.items ? { 0: schema.items } : (schema.properties ?? {}));
  return [
    [path, schema],
    ...children.flatMap(([key, child]) => flattenSchema(`${path}.${key}`, child as FieldSchema)),
  ];
}

/** The JSON Schema of every query parameter and body field in the contract, by field path. */
export function getDeclaredFields(operation: Operation): Map<string, FieldSchema> {
  const schemas =
    'path' in operation
      ? { query: operation.query, body: operation.body }
      : { body: operation.payload };
  const entries = Object.entries(schemas).flatMap(([path, schema]) =>
    schema ? flattenSchema(path, z.toJSONSchema(schema, { io: 'input' })) : [],
  );
  return new Map(entries.filter(([path]) => path !== 'query'));
}
