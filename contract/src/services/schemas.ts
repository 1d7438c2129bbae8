import { z } from 'zod';

import { clockTime } from '../businesses/hours';
import { id, requiredText, wholeNumber } from '../core/fields';
import { DAY_MINUTES } from '../core/lagos-time';
import { formatNaira, koboAmount } from '../core/money';
import { defineRefusals } from '../core/refusal';
import { MIN_CHARGE_KOBO } from '../payments/schemas';

export const MAX_RESOURCE_COUNT = 100;

export const pricingTypeSchema = z.enum(['fixed', 'from', 'per_hour', 'per_night']);
export type PricingType = z.infer<typeof pricingTypeSchema>;

export const serviceFields = z.object({
  name: requiredText(120, 'Enter a name.'),
  pricingType: pricingTypeSchema.describe('`per_night` makes the service a room type'),
  priceKobo: koboAmount().refine(
    (kobo) => kobo === 0 || kobo >= MIN_CHARGE_KOBO,
    `Enter at least ${formatNaira(MIN_CHARGE_KOBO)}, or 0 if it is free.`,
  ),
  durationMin: wholeNumber(5, DAY_MINUTES).describe('For `per_hour`, the shortest booking'),
  slotMin: wholeNumber(5, DAY_MINUTES).describe('The grid of start times, counted from opening'),
  capacity: wholeNumber(1, 1000).describe('Bookings at once, or the room count'),
  bufferMin: wholeNumber(0, 240),
  leadTimeMin: wholeNumber(0, 30 * DAY_MINUTES),
  cancelWindowHr: wholeNumber(0, 30 * 24),
  checkInTime: clockTime.describe('Used by `per_night` only'),
  checkOutTime: clockTime.describe('Used by `per_night` only'),
  resourceIds: z
    .array(id)
    .max(MAX_RESOURCE_COUNT)
    .describe('A booking needs one of these free. Empty needs none'),
  autoConfirm: z.boolean(),
  available: z.boolean().describe('Whether customers can book it'),
});
export type ServiceFields = z.infer<typeof serviceFields>;

export const DEFAULT_SERVICE_FIELDS: Omit<ServiceFields, 'name' | 'priceKobo'> = {
  pricingType: 'fixed',
  durationMin: 60,
  slotMin: 30,
  capacity: 1,
  bufferMin: 0,
  leadTimeMin: 0,
  cancelWindowHr: 24,
  checkInTime: '14:00',
  checkOutTime: '12:00',
  resourceIds: [],
  autoConfirm: true,
  available: true,
};

export const serviceSchema = serviceFields.extend({ id, branchId: id });
export type Service = z.infer<typeof serviceSchema>;

export const resourceSchema = z.object({ id, name: requiredText(60, 'Enter a name.') });
export type Resource = z.infer<typeof resourceSchema>;

export const serviceRefusal = defineRefusals({
  service_kind_locked: 409,
  service_has_bookings: 409,
  too_many_resources: 409,
});
