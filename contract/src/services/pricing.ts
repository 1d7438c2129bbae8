import { daysBetween, lagosDate, MINUTE_MS, type Moment } from '../core/lagos-time';
import { formatNaira, shareOf } from '../core/money';
import type { Service } from './schemas';

type Pricing = Pick<Service, 'pricingType' | 'priceKobo'>;

interface Period {
  start: Moment;
  end: Moment;
}

/** True for a room type, and for a booking of one. */
export function isNightly({ pricingType }: Pick<Service, 'pricingType'>): boolean {
  return pricingType === 'per_night';
}

export function countNights({ start, end }: Period): number {
  return daysBetween(lagosDate(start), lagosDate(end));
}

export function countMinutes({ start, end }: Period): number {
  return Math.round((new Date(end).getTime() - new Date(start).getTime()) / MINUTE_MS);
}

export function calculatePrice({ pricingType, priceKobo }: Pricing, period: Period): number {
  if (pricingType === 'per_hour') return shareOf(priceKobo, countMinutes(period), 60);
  if (pricingType === 'per_night') return priceKobo * countNights(period);
  return priceKobo;
}

export function formatServicePrice({ pricingType, priceKobo }: Pricing): string {
  if (priceKobo === 0) return pricingType === 'from' ? 'Priced on the day' : 'Free';
  const amount = formatNaira(priceKobo);
  const labels = {
    fixed: amount,
    from: `From ${amount}`,
    per_hour: `${amount} an hour`,
    per_night: `${amount} a night`,
  };
  return labels[pricingType];
}
