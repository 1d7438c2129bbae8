import { inspect } from 'node:util';

import { uniq } from 'es-toolkit';

import { listBoundaryValues, listInvalidValues } from './bad-values';
import { type Field, type FieldSchema, listFields, replaceField } from './fields';
import type { RawResponse, RequestInput } from './transport';

/** A valid request in which `field` has been replaced. */
interface Mutation {
  field: Field;
  request: RequestInput;
}

export function createMutations(
  request: RequestInput,
  path: string,
  values: unknown[],
): Mutation[] {
  return uniq(values).map((value) => ({
    field: { path, value },
    request: replaceField(request, path, value),
  }));
}

export function listInvalidMutations(
  request: RequestInput,
  { hasJsonBody = true } = {},
): Mutation[] {
  return listFields(request).flatMap((field) =>
    createMutations(
      request,
      field.path,
      listInvalidValues(field, hasJsonBody && field.path.startsWith('body')),
    ),
  );
}

/** A path parameter has no boundary values, because it either names a record or does not. */
export function listBoundaryMutations(
  request: RequestInput,
  schemas = new Map<string, FieldSchema>(),
): Mutation[] {
  return listFields(request)
    .filter(({ path }) => /^(query|body)/.test(path))
    .flatMap((field) => {
      const values = listBoundaryValues(field, schemas.get(field.path)).filter(
        (value) => value !== field.value,
      );
      return createMutations(request, field.path, values);
    });
}

/** An assertion message that names the mutated field, its value and the response. */
export function describeResult({ path, value }: Field, { status, text }: RawResponse): string {
  const shortValue = inspect(value, { maxStringLength: 60, maxArrayLength: 2, depth: 0 });
  return `${path} = ${shortValue} gave ${status} ${text.slice(0, 80)}`;
}
