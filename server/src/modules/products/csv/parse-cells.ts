import { parseNaira } from '@rumfa/contract/core/money';

import { RowError, truncateCell } from './row-errors';

const CURRENCY_SUFFIX = / ?(₦|NGN|naira)$/i;
const WHOLE_NUMBER = /^(\d+|\d{1,3}([, ]\d{3})+)(\.00?)?$/;
const TRUE_WORDS = ['yes', 'y', 'true', '1', 'on', 'available'];
const FALSE_WORDS = ['no', 'n', 'false', '0', 'off', 'unavailable', 'sold out'];

function explainInvalidPrice(cell: string): string {
  if (/,\d{1,2}$/.test(cell))
    return 'has a decimal comma. Write kobo after a full stop, as in 2,500.50.';
  if (/\.\d{3}/.test(cell))
    return 'has more than two digits after the full stop. Write it as in 2,500 or 2,500.50.';
  if (cell.includes('?'))
    return 'lost its ₦ sign when the file was saved. Save the file as “CSV UTF-8”.';
  return 'is not an amount in naira, such as 2,500.50.';
}

export function parsePrice(cell: string): number {
  const amount = cell.replace(CURRENCY_SUFFIX, '');
  const kobo = parseNaira(amount);
  if (kobo === null)
    throw new RowError(`The price “${truncateCell(cell)}” ${explainInvalidPrice(amount)}`);
  if (kobo < 0) throw new RowError('A price cannot be below zero.');
  return kobo;
}

export function parseCount(cell: string, header: string): number {
  if (!WHOLE_NUMBER.test(cell))
    throw new RowError(`${header} must be a whole number such as 12, not “${truncateCell(cell)}”.`);
  return Number(cell.replace(/[, ]/g, ''));
}

export function parseBoolean(cell: string, header: string): boolean {
  if (TRUE_WORDS.includes(cell.toLowerCase())) return true;
  if (FALSE_WORDS.includes(cell.toLowerCase())) return false;
  throw new RowError(`${header} must be Yes or No, not “${truncateCell(cell)}”.`);
}
