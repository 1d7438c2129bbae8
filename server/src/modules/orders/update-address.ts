import { canEditAddress, hasLiveDelivery } from '@rumfa/contract/orders/edit-rules';
import { type DeliveryAddress, orderRefusal } from '@rumfa/contract/orders/schemas';

import type { Tx } from '../../platform/runtime';
import { changeOrder } from './change-order';
import type { OrderRow } from './tables';

export async function updateAddress(
  tx: Tx,
  order: OrderRow,
  { address, lat, lng, instructions }: DeliveryAddress,
  by: string,
): Promise<OrderRow> {
  if (hasLiveDelivery(order))
    throw orderRefusal('address_locked', 'Cancel the rider first, then correct the address.');
  if (!canEditAddress(order)) {
    throw orderRefusal('address_locked', `Order #${order.number} is not waiting to be delivered.`);
  }
  return changeOrder(
    tx,
    order,
    { address, addressLat: lat, addressLng: lng, instructions: instructions || null },
    { what: 'Delivery details corrected', by },
  );
}
