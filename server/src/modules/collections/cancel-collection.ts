import { paymentRefusal } from '@rumfa/contract/payments/schemas';

import type { Tx } from '../../platform/runtime';
import { closePayment, lockPayment } from '../payments/payment-rows';
import { type CollectionKey, lockCollection } from './queries';
import { updateCollection } from './update-collection';

export async function cancelCollection(tx: Tx, key: CollectionKey): Promise<void> {
  const collection = await lockCollection(tx, key);
  const payment = await lockPayment(tx, collection.paymentRef);
  if (payment.status === 'paid') {
    throw paymentRefusal(
      'payment_closed',
      'The customer has already paid. A manager can refund it.',
    );
  }
  await closePayment(tx, payment.reference);
  await updateCollection(tx, collection, { cancelled: true });
}
