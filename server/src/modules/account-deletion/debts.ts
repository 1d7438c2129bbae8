import type { Reader } from '../../platform/runtime';

export interface BusinessDebt {
  businessId: string;
  businessName: string;
  closedAt: Date | null;
  /** Negative when the platform owes the business, as after a paid payout is reversed. */
  debtKobo: number;
}

/** The non-zero balances of businesses whose owner's account was deleted, largest debt first. */
export function listDeletedBusinessDebts({ db }: Reader): Promise<BusinessDebt[]> {
  return db
    .selectFrom('businesses')
    .innerJoin('wallets', 'wallets.businessId', 'businesses.id')
    .select((eb) => [
      'businessId',
      'name as businessName',
      'closedAt',
      eb.neg('availableKobo').as('debtKobo'),
    ])
    .where('ownerId', 'is', null)
    .where('availableKobo', '<>', 0)
    .orderBy('availableKobo')
    .execute();
}
