import type { FastifyInstance } from 'fastify';

import { SAMPLE_LOGINS } from '../../sample/logins';
import { sendRefusal, succeed } from './answers';

/** Below the 100 that a client may request, so that this short list still has several pages. */
const PAGE_SIZE = 10;

const BANKS = [
  { code: '044', name: 'Access Bank', supports_transfer: true },
  { code: '565', name: 'Carbon' },
  { code: '050', name: 'Ecobank Nigeria' },
  { code: '070', name: 'Fidelity Bank' },
  { code: '011', name: 'First Bank of Nigeria' },
  { code: '214', name: 'First City Monument Bank' },
  { code: '058', name: 'Guaranty Trust Bank' },
  { code: '301', name: 'Jaiz Bank' },
  { code: '082', name: 'Keystone Bank' },
  { code: '50211', name: 'Kuda Bank' },
  { code: '50515', name: 'Moniepoint MFB' },
  { code: '999992', name: 'OPay Digital Services Limited (OPay)' },
  { code: '999991', name: 'PalmPay' },
  { code: '076', name: 'Polaris Bank' },
  { code: '101', name: 'Providus Bank' },
  { code: '221', name: 'Stanbic IBTC Bank' },
  { code: '232', name: 'Sterling Bank' },
  { code: '032', name: 'Union Bank of Nigeria' },
  { code: '033', name: 'United Bank For Africa' },
  { code: '035', name: 'Wema Bank' },
  { code: '035A', name: 'ALAT by WEMA' },
  { code: '057', name: 'Zenith Bank' },
  // A client must drop the rest: a repeated code, and three banks that cannot receive a transfer.
  { code: '057', name: 'Zenith Bank Plc' },
  { code: '030', name: 'Heritage Bank', active: false },
  { code: '084', name: 'Enterprise Bank', is_deleted: true },
  { code: '014', name: 'Mainstreet Bank', supports_transfer: false },
];

const HOLDER_NAMES = ['Ngozi Amaka Eze', 'Babatunde Ojo', 'Zainab Lawal', 'Emeka John Nwankwo'];

/**
 * Returns the holder's name. A number that ends in 0000 is unknown, and a sample user's phone number
 * without its leading 0 belongs to that user.
 */
export function findAccountName(bankCode: string, accountNumber: string): string | undefined {
  const isValid = BANKS.some(({ code }) => code === bankCode) && /^\d{10}$/.test(accountNumber);
  if (!isValid || accountNumber.endsWith('0000')) return undefined;
  const sampleUser = Object.values(SAMPLE_LOGINS).find(({ phone }) =>
    phone.replaceAll(' ', '').endsWith(accountNumber),
  );
  return (
    sampleUser?.name ?? HOLDER_NAMES[Number(accountNumber) % HOLDER_NAMES.length]
  )?.toUpperCase();
}

export function serveBanks(api: FastifyInstance): void {
  api.get<{ Querystring: { next?: string } }>('/bank', ({ query }) => {
    const startIndex = query.next ? Number(atob(query.next)) : 0;
    const endIndex = startIndex + PAGE_SIZE;
    const banks = BANKS.slice(startIndex, endIndex).map((bank) => ({
      active: true,
      is_deleted: null,
      ...bank,
    }));
    return succeed(banks, { next: endIndex < BANKS.length ? btoa(String(endIndex)) : null });
  });

  api.get<{ Querystring: { account_number: string; bank_code: string } }>(
    '/bank/resolve',
    ({ query: { account_number, bank_code } }, reply) => {
      const account_name = findAccountName(bank_code, account_number);
      return account_name
        ? succeed({ account_number, account_name })
        : sendRefusal(reply, 422, 'Could not resolve account name. Check parameters or try again.');
    },
  );
}
