import assert from 'node:assert/strict';

import { countBy, groupBy, range } from 'es-toolkit';

import { getDayIndex, MINUTE_MS } from '../model/time';
import type { Booking } from '../model/types';
import type { Invariants } from './invariant';

/** The index of every night of a stay, or of every minute of an appointment and its buffer. */
function listOccupiedUnits({ service, period: { start, end } }: Booking): number[] {
  if (service.pricingType === 'per_night') return range(getDayIndex(start), getDayIndex(end));
  return range(start / MINUTE_MS, end / MINUTE_MS + service.bufferMin);
}

function countPeakOccupancy(bookings: Booking[]): number {
  const units = bookings.filter(({ endedAt }) => !endedAt).flatMap(listOccupiedUnits);
  return Math.max(0, ...Object.values(countBy(units, (unit) => unit)));
}

export const capacityInvariants: Invariants = {
  'stock matches the model and is never negative'({ model, snapshot }) {
    for (const { productId, variationId, stock } of model.menuItems) {
      const product = snapshot.products[productId];
      assert.equal(
        product.variations.find(({ id }) => id === variationId)?.stock ?? product.stock,
        stock.count,
      );
      assert.ok(stock.count >= 0, `product ${productId} has stock ${stock.count}`);
    }
  },

  'an active booking keeps its acknowledged period'({ model, snapshot }) {
    for (const { id, period } of model.bookings.filter(({ endedAt }) => !endedAt)) {
      const { start, end } = snapshot.bookings[id];
      assert.deepEqual([start, end], [new Date(period.start), new Date(period.end)]);
    }
  },

  'no slot or night is over capacity'({ model }) {
    for (const service of model.services) {
      const peakCount = countPeakOccupancy(
        model.bookings.filter((booking) => booking.service === service),
      );
      assert.ok(
        peakCount <= service.capacity,
        `${service.pricingType} service: peakCount ${peakCount} exceeds capacity ${service.capacity}`,
      );
    }
  },

  'no resource has two bookings at once'({ model }) {
    const assignedBookings = model.bookings.filter(({ period }) => period.resourceId);
    for (const [resourceId, bookings] of Object.entries(
      groupBy(assignedBookings, ({ period }) => period.resourceId!),
    ))
      assert.ok(countPeakOccupancy(bookings) <= 1, resourceId);
  },
};
