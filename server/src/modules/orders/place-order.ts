import { idTaken } from '@rumfa/contract/core/refusal';
import { openingRefusal, tradingState } from '@rumfa/contract/opening/rules';
import { orderUpdated } from '@rumfa/contract/orders/events';
import type { NewOrder } from '@rumfa/contract/orders/schemas';
import { type Insertable, sql } from 'kysely';

import { tellBranch } from '../../platform/announce';
import { json, type Tables } from '../../platform/database';
import { type Placeholders, precompile } from '../../platform/precompile';
import { type Runtime, transact, type Tx } from '../../platform/runtime';
import { buildSearchTerms } from '../../platform/search-terms';
import { holdBranch } from '../businesses/change-branch';
import { requestPayment } from '../payments/payment-rows';
import { listBasketProducts, priceLines } from '../products/price-lines';
import { buildOrderEvent } from './change-order';
import { findOrder } from './queries';
import type { OrderRow } from './tables';

const FIRST_NUMBER = 1001;
const UNPAID_HOLD_MINUTES = 30;

type NewOrderParams = Omit<Insertable<Tables['orders']>, 'number'> & { searchTerms: string };

/** The counter is the branch's busiest row, so this is the transaction's last statement. */
const insertOrderQuery = precompile((db, { searchTerms, ...order }: Placeholders<NewOrderParams>) =>
  db
    .with('counter', (db) =>
      db
        .insertInto('orderCounters')
        .values({ branchId: order.branchId, lastNumber: FIRST_NUMBER })
        .onConflict((conflict) =>
          conflict
            .column('branchId')
            .doUpdateSet((eb) => ({ lastNumber: eb('orderCounters.lastNumber', '+', 1) })),
        )
        .returning('lastNumber'),
    )
    .with(
      'searchTerms',
      () => sql`(
        insert into order_search_terms (branch_id, order_id, negated_number, term, previous_term)
        select ${order.branchId}, ${order.id}, -last_number, term, "previousTerm"
        from counter, jsonb_to_recordset(${searchTerms}) as terms (term text, "previousTerm" text)
      )`,
    )
    .insertInto('orders')
    .values((eb) => ({ ...order, number: eb.selectFrom('counter').select('lastNumber') }))
    .returningAll(),
);

async function insertOrder(tx: Tx, request: NewOrder): Promise<OrderRow> {
  const { id, branchId, customer, delivery } = request;
  const [branch, products] = await Promise.all([
    holdBranch(tx, branchId),
    listBasketProducts(tx, branchId, request.lines),
  ]);
  const { businessId } = branch;
  if (tradingState(branch, tx.now) !== 'open') {
    throw openingRefusal('branch_closed', 'This branch is not taking orders now.');
  }
  const items = priceLines(request.lines, products);
  const subtotalKobo = items.reduce((sum, item) => sum + item.qty * item.unitKobo, 0);
  const deliveryFeeKobo = delivery?.feeKobo ?? 0;
  const paymentRef = requestPayment(
    tx,
    {
      purpose: 'order',
      subjectId: id,
      businessId,
      branchId,
      payerName: customer.name,
      payerEmail: customer.email ?? null,
      amountKobo: subtotalKobo + deliveryFeeKobo,
    },
    UNPAID_HOLD_MINUTES,
  );

  const order = await insertOrderQuery.executeTakeFirstOrThrow(tx, {
    id,
    businessId,
    branchId,
    customerId: customer.id,
    customerName: customer.name,
    customerPhone: customer.phone,
    items: json(items),
    note: request.note || null,
    subtotalKobo,
    deliveryFeeKobo,
    fulfilment: delivery ? 'delivery' : 'pickup',
    address: delivery?.address,
    addressLat: delivery?.lat,
    addressLng: delivery?.lng,
    instructions: delivery?.instructions || null,
    paymentRef,
    timeline: json([{ at: tx.now.toISOString(), what: 'Placed', by: customer.name }]),
    createdAt: tx.now,
    searchTerms: json(buildSearchTerms(customer)),
  });
  tellBranch(tx, orderUpdated, buildOrderEvent(order));
  return order;
}

/** A repeated request fails on the primary key or on a rule, and then returns the first result. */
export async function placeOrder(runtime: Runtime, request: NewOrder): Promise<OrderRow> {
  try {
    return await transact(runtime, (tx) => insertOrder(tx, request));
  } catch (error) {
    const existingOrder = await findOrder(runtime, { orderId: request.id });
    if (!existingOrder) throw error;
    if (
      existingOrder.customerId !== request.customer.id ||
      existingOrder.branchId !== request.branchId
    )
      throw idTaken();
    return existingOrder;
  }
}
