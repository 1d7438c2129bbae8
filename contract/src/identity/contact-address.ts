import { type Contact, formatPhone } from '../core/contact';

/** The phone number or e-mail address with which a user signs in. */
export function getUserAddress(user: { phone: string | null; email: string | null }): string {
  return user.phone ?? user.email ?? '';
}

/** The inverse of `addressOf`. */
export function parseAddress(address: string): Contact {
  return address.includes('@') ? { email: address } : { phone: address };
}

export function formatAddress(address: string): string {
  return 'phone' in parseAddress(address) ? formatPhone(address) : address;
}
