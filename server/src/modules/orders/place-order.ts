import { idTaken } from '@rumfa/contract/core/refusal';
import { openingRefusal, tradingState } from '@rumfa/contract/opening/rules';
import { orderUpdated } from '@rumfa/contract/orders/events';
import type { NewOrder } from '@rumfa/contract/orders/schemas';
import { sql } from 'kysely';

import { tellBranch } from '../../platform/announce';
import { json } from '../../platform/database';
import { type Runtime, transact, type Tx } from '../../platform/runtime';
import { buildSearchTerms } from '../../platform/search-terms';
import { holdBranch } from '../businesses/change-branch';
import { buildPaymentRequest } from '../payments/payment-rows';
import { priceLines } from '../products/price-lines';
import { findOrder } from './queries';
import type { OrderRow } from './tables';

const FIRST_NUMBER = 1001;
const UNPAID_HOLD_MINUTES = 30;

async function insertOrder(tx: Tx, request: NewOrder): Promise<OrderRow> {
  const { id, branchId, customer, delivery } = request;
  const { businessId, ...branch } = await holdBranch(tx, branchId);
  if (tradingState(branch, tx.now) !== 'open') {
    throw openingRefusal('branch_closed', 'This branch is not taking orders now.');
  }
  const items = await priceLines(tx, branchId, request.lines);
  const subtotalKobo = items.reduce((sum, item) => sum + item.qty * item.unitKobo, 0);
  const deliveryFeeKobo = delivery?.feeKobo ?? 0;
  const payment = buildPaymentRequest(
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

  // The counter is the branch's busiest row, so it is taken in the last statement.
  const order = await tx.db
    .with('payment', () => payment.insert)
    .with('counter', (db) =>
      db
        .insertInto('orderCounters')
        .values({ branchId, lastNumber: FIRST_NUMBER })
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
      select ${branchId}, ${id}, -last_number, term, "previousTerm"
      from counter, jsonb_to_recordset(${json(buildSearchTerms(customer))}) as terms (term text, "previousTerm" text)
    )`,
    )
    .insertInto('orders')
    .values((eb) => ({
      id,
      businessId,
      branchId,
      number: eb.selectFrom('counter').select('lastNumber'),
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
      paymentRef: payment.reference,
      timeline: json([{ at: tx.now.toISOString(), what: 'Placed', by: customer.name }]),
      createdAt: tx.now,
    }))
    .returningAll()
    .executeTakeFirstOrThrow();
  tellBranch(tx, orderUpdated, { ...order, orderId: id });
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
