import type { Payable } from '../payments/payable';

function rejectPayment(): never {
  throw new Error('No endpoint creates a collection payment.');
}

export const collectionPayable: Payable = { receive: rejectPayment, expire: rejectPayment };
