import type { Payable } from '../payments/payable';

function rejectPayment(): never {
  throw new Error('No endpoint creates a booking payment.');
}

export const bookingPayable: Payable = { receive: rejectPayment, expire: rejectPayment };
