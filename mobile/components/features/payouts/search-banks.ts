import { foldForSearch } from '@rumfa/contract/core/words';
import type { Bank } from '@rumfa/contract/payouts/schemas';

/** Widely used banks by Paystack code, with the short names that people type. */
const COMMON_BANK_ALIASES = new Map([
  ['044', 'access'],
  ['011', 'firstbank fbn'],
  ['214', 'fcmb'],
  ['058', 'gtbank gt bank gtco'],
  ['50211', 'kuda'],
  ['50515', 'moniepoint'],
  ['999992', 'opay'],
  ['999991', 'palm pay'],
  ['033', 'uba'],
  ['057', 'zenith'],
]);

/** Returns the banks that match `search`, with the widely used ones first. */
export function searchBanks(banks: Bank[], search: string): Bank[] {
  const foldedSearch = foldForSearch(search);
  const matches = banks.filter(
    ({ code, name }) =>
      foldForSearch(name).includes(foldedSearch) ||
      COMMON_BANK_ALIASES.get(code)?.includes(foldedSearch),
  );
  const isCommon = ({ code }: Bank): boolean => COMMON_BANK_ALIASES.has(code);
  return [...matches.filter(isCommon), ...matches.filter((bank) => !isCommon(bank))];
}
