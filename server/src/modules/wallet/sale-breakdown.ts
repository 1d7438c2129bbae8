import type { AnswerOf } from '@rumfa/contract/core/endpoint';
import { notFound } from '@rumfa/contract/core/refusal';
import type { walletEndpoints } from '@rumfa/contract/wallet/endpoints';
import { sumBy } from 'es-toolkit';

import type { Reader } from '../../platform/runtime';

export async function readSaleBreakdown(
  { db }: Reader,
  { businessId, paymentRef }: { businessId: string; paymentRef: string },
): Promise<AnswerOf<typeof walletEndpoints.saleBreakdown>> {
  const lines = await db
    .selectFrom('walletTxns')
    .select((eb) => ['reason', eb.fn.sum<number>('amountKobo').as('amountKobo')])
    .where('businessId', '=', businessId)
    .where('paymentRef', '=', paymentRef)
    .groupBy('reason')
    .orderBy((eb) => eb.fn.min('id'))
    .execute();
  if (lines.length === 0) throw notFound('sale');
  return { lines, netKobo: sumBy(lines, ({ amountKobo }) => amountKobo) };
}
