import { z } from 'zod';

export const id = z.uuid().toLowerCase();

/** ISO text on the wire and on the phone; a `Date` on the server. */
export const instant = z.codec(z.iso.datetime({ offset: true }), z.date(), {
  decode: (iso) => new Date(iso),
  encode: (date) => date.toISOString(),
});

/** A Lagos calendar date. */
export const calendarDate = z.iso
  .date('Use a date such as 2027-03-14.')
  .refine((date) => date >= '2000' && date < '2200', 'That date is out of range.');

export const point = z.object({
  lat: z.number('Place the pin on the map.').min(-90).max(90),
  lng: z.number('Place the pin on the map.').min(-180).max(180),
});
export type Point = z.infer<typeof point>;

export const acknowledged = z.object({ ok: z.literal(true) });

/** Counts code points, as PostgreSQL does, so that phone and server agree. */
export function countCharacters(value: string): number {
  return Array.from(value).length;
}

// PostgreSQL can store neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\ud800-\udfff]/u;

export function text(max: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine((value) => countCharacters(value) <= max, `Use ${max} characters or fewer.`)
    .refine((value) => !UNSTORABLE.test(value), 'This holds a character that cannot be saved.')
    .meta({ maxLength: max });
}

export function requiredText(max: number, whenEmpty: string): z.ZodString {
  return text(max).min(1, whenEmpty);
}

export function wholeNumber(min: number, max: number, message?: string): z.ZodInt {
  const range = message ?? `Enter a whole number from ${min} to ${max}.`;
  return z.int(range).min(min, range).max(max, range);
}
