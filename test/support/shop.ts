import { marketplaceOf } from '@rumfa/dev/actors/customer';
import { foundBusiness, type Merchant, openForOrders, signIn } from '@rumfa/dev/actors/merchant';
import { type Basket, placeOrder, placePaidOrder } from '@rumfa/dev/actors/orders';
import { addProduct, usualLine } from '@rumfa/dev/actors/products';
import { hire } from '@rumfa/dev/actors/team';
import type { Stack } from '@rumfa/dev/stack';

let peopleSoFar = 0;

export function newContact() {
  peopleSoFar += 1;
  return { phone: `+234813${String(peopleSoFar).padStart(7, '0')}` };
}

export async function newOwner(stack: Stack, business: Parameters<typeof foundBusiness>[1] = {}) {
  return foundBusiness(await signIn(stack, newContact(), 'Ada Obi'), business);
}

export function newMember(stack: Stack, owner: Merchant, role: 'manager' | 'staff') {
  const name = role === 'manager' ? 'Musa Garba' : 'Sade Coker';
  return hire(stack, owner, { role, name, contact: newContact() });
}

/** A new, open restaurant with one dish, and ways to order it. */
export async function openShop(stack: Stack, dish: Parameters<typeof addProduct>[1] = {}) {
  const owner = await newOwner(stack);
  const product = await addProduct(owner, dish);
  await openForOrders(owner);
  const marketplace = marketplaceOf(stack);
  const basket = ({ qty = 1, ...rest }: Partial<Basket> & { qty?: number } = {}) => ({
    branchId: owner.branchId,
    lines: [usualLine(product, qty)],
    ...rest,
  });
  return {
    ...owner,
    product,
    marketplace,
    unpaidOrder: (wish?: Parameters<typeof basket>[0]) => placeOrder(marketplace, basket(wish)),
    paidOrder: (wish?: Parameters<typeof basket>[0]) => placePaidOrder(marketplace, basket(wish)),
  };
}
