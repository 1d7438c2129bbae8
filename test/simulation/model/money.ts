import { partition, sumBy } from 'es-toolkit';

import { DAY_MS, getDayIndex, getLagosDate, MINUTE_MS } from './time';
import type { Booking, Campaign, Model, Sale, Shop } from './types';

export function addSale(
  model: Model,
  fields: Pick<Sale, 'shop' | 'paymentRef' | 'amountKobo' | 'finishesWhenPaid'>,
): Sale {
  const sale = { ...fields, createdAt: model.now, isVoid: false, partialRefundsKobo: 0 };
  model.sales.push(sale);
  return sale;
}

/** 5%, rounded half up. */
export function calculateFee(amountKobo: number): number {
  return Math.floor((amountKobo + 10) / 20);
}

export function calculateBookingPrice({ service, period: { start, end } }: Booking): number {
  if (service.pricingType === 'per_night')
    return service.priceKobo * (getDayIndex(end) - getDayIndex(start));
  if (service.pricingType === 'per_hour')
    return Math.floor((service.priceKobo * ((end - start) / MINUTE_MS) + 30) / 60);
  return service.priceKobo;
}

/** The part of a paid sale that was neither refunded nor lost in a dispute. */
export function calculateRetainedAmount({
  amountKobo,
  isVoid,
  partialRefundsKobo,
  dispute,
}: Sale): number {
  const disputedKobo = dispute?.isRecorded ? dispute.amountKobo : 0;
  return isVoid ? 0 : Math.max(0, amountKobo - partialRefundsKobo - disputedKobo);
}

export function calculateSaleNet(model: Model, sale: Sale): number {
  if (!sale.paidAt) return 0;
  const retainedKobo = calculateRetainedAmount(sale);
  const riderChargesKobo = sumBy(
    model.deliveries.filter(({ order }) => order.sale === sale),
    ({ billKobo = 0, quoteKobo }) => Math.min(billKobo, 2 * quoteKobo),
  );
  return retainedKobo - calculateFee(retainedKobo) - riderChargesKobo;
}

function hasClearingElapsed({ now }: Model, { finishedAt = Infinity }: Sale): boolean {
  return finishedAt + DAY_MS <= now;
}

function countRefundedDays(
  { now }: Model,
  { chargedDates, impressionDates, status }: Campaign,
): number {
  const isClosed = (date: string) => date < getLagosDate(now) || status === 'ended';
  return chargedDates.filter((date) => isClosed(date) && !impressionDates.has(date)).length;
}

export interface WalletTotals {
  availableKobo: number;
  pendingKobo: number;
  /** Every payout and ad day so far. It never decreases. */
  grossSpendKobo: number;
  /** Every cleared sale before deductions, restored payout and refunded ad day. It never decreases. */
  grossCreditKobo: number;
}

export function calculateWalletTotals(model: Model, shop: Shop): WalletTotals {
  const sales = model.sales.filter((sale) => sale.shop === shop);
  const payouts = model.payouts.filter((payout) => payout.shop === shop);
  const campaigns = model.campaigns.filter((campaign) => campaign.shop === shop);

  const [availableSales, pendingSales] = partition(
    sales,
    (sale) => hasClearingElapsed(model, sale) || calculateRetainedAmount(sale) === 0,
  );
  const grossSpendKobo =
    sumBy(payouts, ({ amountKobo }) => amountKobo) +
    sumBy(campaigns, ({ chargedDates, dailyBudgetKobo }) => chargedDates.length * dailyBudgetKobo);
  const restoredKobo =
    sumBy(payouts, ({ status, amountKobo }) => (status === 'failed' ? amountKobo : 0)) +
    sumBy(campaigns, (campaign) => countRefundedDays(model, campaign) * campaign.dailyBudgetKobo);
  const clearedSales = sales.filter((sale) => hasClearingElapsed(model, sale));

  return {
    availableKobo:
      sumBy(availableSales, (sale) => calculateSaleNet(model, sale)) -
      grossSpendKobo +
      restoredKobo,
    pendingKobo: sumBy(pendingSales, (sale) => calculateSaleNet(model, sale)),
    grossSpendKobo,
    grossCreditKobo: sumBy(clearedSales, ({ amountKobo }) => amountKobo) + restoredKobo,
  };
}
