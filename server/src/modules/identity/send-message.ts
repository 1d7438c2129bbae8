import { type Contact, countryOf } from '@rumfa/contract/core/contact';
import { identityRefusal } from '@rumfa/contract/identity/schemas';

import type { Runtime } from '../../platform/runtime';

export function canReach({ ports, settings }: Runtime, contact: Contact): boolean {
  if ('email' in contact) return true;
  return Boolean(ports.sms) && settings.SMS_COUNTRIES.includes(countryOf(contact.phone) ?? '');
}

export function requireReachable(runtime: Runtime, contact: Contact): void {
  if (canReach(runtime, contact)) return;
  throw identityRefusal('sms_unavailable', 'We cannot text that number. Use an e-mail address.');
}

/** Sends by SMS or e-mail, whichever the contact is. Write NGN for ₦: SMS has no such sign. */
export async function sendMessage(
  runtime: Runtime,
  contact: Contact,
  { subject, text }: { subject: string; text: string },
): Promise<void> {
  requireReachable(runtime, contact);
  if ('email' in contact) return runtime.ports.mailer.send({ to: contact.email, subject, text });
  const withoutToneMarks = text.normalize('NFD').replace(/\p{Mark}/gu, '');
  await runtime.ports.sms?.send({ to: contact.phone, text: withoutToneMarks });
}
