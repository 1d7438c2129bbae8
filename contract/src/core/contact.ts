import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { z } from 'zod';

const PHONE_HINT = 'Enter a phone number such as 0803 123 4567.';

/** Any usual spelling of a phone number, as E.164. Nigeria is assumed without a country code. */
export const phone = z
  .string(PHONE_HINT)
  .max(40, PHONE_HINT)
  .transform((typed, context): string => {
    const parsed = parsePhoneNumberFromString(typed, 'NG');
    if (parsed?.isValid()) return parsed.number;
    context.addIssue(PHONE_HINT);
    return z.NEVER;
  });

export const email = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email('Enter an e-mail address such as ada@example.com.'));

export const contactSchema = z.union(
  [z.strictObject({ phone }), z.strictObject({ email })],
  'Give either a valid phone number or a valid e-mail address.',
);
export type Contact = z.infer<typeof contactSchema>;

export function addressOf(contact: Contact): string {
  return 'phone' in contact ? contact.phone : contact.email;
}

export function formatPhone(e164: string): string {
  const parsed = parsePhoneNumberFromString(e164);
  return (
    (parsed?.country === 'NG' ? parsed.formatNational() : parsed?.formatInternational()) ?? e164
  );
}

export function countryOf(e164: string): string | undefined {
  return parsePhoneNumberFromString(e164)?.country;
}
