import { z } from 'zod';

/** ₦1 billion: far above any real price, and far below where integers lose precision. */
export const MAX_KOBO = 100_000_000_000;

export function formatNaira(kobo: number): string {
  return `${kobo < 0 ? '−' : ''}₦${formatAmount(Math.abs(kobo))}`;
}

/** `1,024.35`: an amount with no currency sign, as a field shows it. */
export function formatAmount(kobo: number): string {
  return plainAmount(kobo).replace(/\B(?=(\d{3})+\.)/g, ',');
}

/** `-1024.35`: an amount as a spreadsheet reads it. */
export function plainAmount(kobo: number): string {
  const digits = String(Math.abs(kobo)).padStart(3, '0');
  return `${kobo < 0 ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

const TYPED_AMOUNT = /^([-−+]?)\s*(?:₦|NGN|N|#)?\s*(\d{1,3}(?:[, ]\d{3})+|\d*)(?:\.(\d{0,2}))?$/i;

/** Reads naira as people type it. Null when the text is not a whole number of kobo. */
export function parseNaira(typed: string): number | null {
  const [, sign, naira = '', fraction = ''] = TYPED_AMOUNT.exec(typed.trim()) ?? [];
  if (!naira && !fraction) return null;
  const kobo = Number(naira.replace(/\D/g, '') + fraction.padEnd(2, '0'));
  if (!Number.isSafeInteger(kobo)) return null;
  return sign && sign !== '+' ? 0 - kobo : kobo;
}

/** `kobo × numerator ÷ denominator`, rounded half up. */
export function shareOf(kobo: number, numerator: number, denominator: number): number {
  const divisor = BigInt(denominator);
  return Number((BigInt(kobo) * BigInt(numerator) * 2n + divisor) / (divisor * 2n));
}

export function koboAmount(min = 0): z.ZodInt {
  return z
    .int('Enter an amount such as 2,500 or 2,500.50.')
    .min(min, `Enter at least ${formatNaira(min)}.`)
    .max(MAX_KOBO, `Enter at most ${formatNaira(MAX_KOBO)}.`);
}
