import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  canRequestRider,
  canTransitionDelivery,
  type DeliveryStatus,
  deliveryStatusSchema,
} from './status';

test('no sequence of events returns a delivery to an earlier status', () => {
  const eventSequences = fc.array(fc.constantFrom(...deliveryStatusSchema.options));
  fc.assert(
    fc.property(eventSequences, (events) => {
      const history: DeliveryStatus[] = ['requested'];
      for (const status of events)
        if (canTransitionDelivery(history.at(-1), status)) history.push(status);
      expect(history.join(' ')).toMatch(
        /^requested( assigned)?( picked_up)?( delivered| failed| cancelled)?$/,
      );
    }),
    { seed: 1 },
  );
});

test.each([
  ['new', null, false],
  ['preparing', null, true],
  ['ready', null, true],
  ['ready', 'requested', false],
  ['ready', 'cancelled', true],
  ['out_for_delivery', null, false],
  ['out_for_delivery', 'picked_up', false],
  ['out_for_delivery', 'failed', true],
  ['completed', 'failed', false],
  ['cancelled', 'cancelled', false],
] as const)(
  'canRequestRider for a %s order whose latest delivery is %s returns %s',
  (status, latestStatus, expected) => {
    expect(canRequestRider({ status, fulfilment: 'delivery', paid: true }, latestStatus)).toBe(
      expected,
    );
  },
);
