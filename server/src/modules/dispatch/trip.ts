import type { Reader } from '../../platform/runtime';
import type { Trip } from '../../ports/delivery-partner';
import { readBranch, readBusiness } from '../businesses/queries';
import type { OrderRow } from '../orders/tables';

/** What a rider needs to know about a delivery order. */
export async function readTrip(reader: Reader, order: OrderRow, now: Date): Promise<Trip> {
  const { address, addressLat, addressLng, readyBy } = order;
  if (address === null || addressLat === null || addressLng === null)
    throw new Error(`Order ${order.id} has no delivery address.`);
  const business = await readBusiness(reader, order.businessId);
  const branch = await readBranch(reader, order.branchId);
  return {
    orderNumber: order.number,
    readyAt: order.status === 'preparing' && readyBy && readyBy > now ? readyBy : now,
    pickup: {
      name: business.name,
      phone: branch.phone,
      address: `${branch.address}, ${branch.area}`,
      lat: branch.lat,
      lng: branch.lng,
      instructions: null,
    },
    dropoff: {
      name: order.customerName,
      phone: order.customerPhone,
      address,
      lat: addressLat,
      lng: addressLng,
      instructions: order.instructions,
    },
  };
}
