import { NEW_ID } from '../fixtures/common';
import type { Field, FieldSchema } from './fields';

const DATE_PATTERN = /^\d{4}-\d\d-\d\d/;
/** Above every length that the contract allows. */
const LONG_STRING = 'x'.repeat(5000);
const LONG_ARRAY_LENGTH = 501;
const NESTING_DEPTH = 20_000;

export const MALFORMED_JSON_BODIES = [
  '',
  '{"id":',
  'null',
  '"text"',
  '{"__proto__":{"role":"owner"}}',
  '['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH),
  `[${'{"a":'.repeat(NESTING_DEPTH)}1${'}'.repeat(NESTING_DEPTH)}]`,
];

/** They go into the URL without further encoding. */
export const MALFORMED_PATH_SEGMENTS = ['%', '%ff', '%ed%a0%80', '..%2f..%2fhealth', '%0d%0a'];

function encodeCursor(values: unknown): string {
  return Buffer.from(JSON.stringify(values)).toString('base64url');
}

export const BROKEN_CURSORS = [
  '!',
  '\0',
  'bm90IGpzb24',
  LONG_STRING,
  ...[null, {}, [], [{}, {}], ['a\0b', NEW_ID], [1e308, NEW_ID]].map(encodeCursor),
];

/** Each has the shape of some list's cursor, with values that no page would end on. */
export const FORGED_CURSORS = [
  '9999999999999-999999999999999',
  ...[
    ['0000-01-01T00:00:00+23:59', NEW_ID],
    ['9999-12-31T23:59:59-23:59', NEW_ID],
    ['2027-03-01T00:00:00Z', Number.MAX_SAFE_INTEGER],
    ['2027-03-01T00:00:00Z', 'a\0b'],
    [Number.MAX_SAFE_INTEGER, NEW_ID],
    [true, '2027-03-01T00:00:00Z', 'a\0b'],
    ['\ud800', 'a\0b', NEW_ID],
  ].map(encodeCursor),
];

function replaceDates(value: string, dates: string[]): string[] {
  return DATE_PATTERN.test(value) ? dates.map((date) => value.replace(DATE_PATTERN, date)) : [];
}

/**
 * Values that no field of this type may accept, whatever its schema says. A URL or a form carries
 * only text, so `isJson` false leaves out the values that it cannot express.
 */
export function listInvalidValues({ value }: Field, isJson: boolean): unknown[] {
  if (value === null) return [[[]]];
  if (Array.isArray(value)) return ['text', {}, [null], Array(LONG_ARRAY_LENGTH).fill(value[0])];
  switch (typeof value) {
    case 'string':
      return [
        'a\0b',
        LONG_STRING,
        [value, value],
        ...replaceDates(value, ['0000-01-01', '9999-12-31', '2027-02-30', '+275760-09-13']),
        ...(isJson ? ['a\ud800b', 7, { toString: 1 }] : []),
      ];
    case 'number':
      return ['text', [value, value], Number.MAX_SAFE_INTEGER, Number.MIN_SAFE_INTEGER, 1e308];
    case 'boolean':
      return ['yes', 2];
    default:
      return ['text', 7, []];
  }
}

/** Distinct four-byte characters, which PostgreSQL cannot compress to fit an index row. */
function createIncompressibleText(length: number): string {
  return String.fromCodePoint(
    ...Array.from({ length }, (_, index) => 0x20000 + ((index * 7919) % 40_000)),
  );
}

/** Values that a field may accept or refuse, including the limits that its `schema` declares. */
export function listBoundaryValues({ value }: Field, schema: FieldSchema = {}): unknown[] {
  const absentValues = [undefined, null];
  if (schema.enum) return [...absentValues, ...schema.enum];
  if (Array.isArray(value)) return [...absentValues, [], [value[0], value[0]]];
  switch (typeof value) {
    case 'string': {
      const { maxLength } = schema;
      const freeTexts = maxLength ? ['\u0301', `%_\\'"<`, createIncompressibleText(maxLength)] : [];
      return [
        ...absentValues,
        '',
        `${value}\0`,
        ...freeTexts,
        ...replaceDates(value, ['2000-01-01', '2199-12-31']),
      ];
    }
    case 'number':
      return [...absentValues, 0, -1, 0.5, 2 ** 31, schema.minimum, schema.maximum];
    case 'boolean':
      return [...absentValues, !value];
    default:
      return [...absentValues, {}];
  }
}
