import type { Contact } from '@rumfa/contract/core/contact';
import { addMinutes, lagosTime } from '@rumfa/contract/core/lagos-time';
import { formatAmount } from '@rumfa/contract/core/money';
import { sql } from 'kysely';

import type { Job } from '../../platform/jobs';
import type { Runtime } from '../../platform/runtime';
import { readBranch } from '../businesses/queries';
import { canReach, sendMessage } from '../identity/send-message';
import type { OrderRow } from './tables';

export const ESCALATION_DELAY_MINUTES = 3;
const RETRY_DELAY_MINUTES = 2;

/** The branch's managers, or the owner when no manager can be reached. */
async function listEscalationContacts(
  runtime: Runtime,
  { businessId, branchId }: OrderRow,
): Promise<Contact[]> {
  const members = await runtime.db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .select(['role', 'phone', 'email'])
    .where('businessId', '=', businessId)
    .where((eb) => eb('role', '=', 'owner').or(eb.and({ role: 'manager', branchId })))
    .execute();
  const reachableMembers = members
    .map(({ role, phone, email }) => ({
      role,
      contact: phone ? { phone } : { email: email ?? '' },
    }))
    .filter(({ contact }) => canReach(runtime, contact));
  const managers = reachableMembers.filter(({ role }) => role === 'manager');
  return (managers.length > 0 ? managers : reachableMembers).map(({ contact }) => contact);
}

async function escalateOrder(runtime: Runtime, orderId: string): Promise<void> {
  const orderUpdate = runtime.db.updateTable('orders').where('id', '=', orderId);
  const order = await orderUpdate
    .set({ escalateAt: addMinutes(runtime.now(), RETRY_DELAY_MINUTES) })
    .where('status', '=', 'new')
    .where('escalateAt', '<=', runtime.now())
    .returningAll()
    .executeTakeFirst();
  if (!order?.acceptBy) return;

  const branch = await readBranch(runtime, order.branchId);
  const message = {
    subject: `Order #${order.number} is waiting`,
    text: `Rumfa: order #${order.number} (NGN ${formatAmount(order.totalKobo)}) is waiting at ${branch.name}. Accept it by ${lagosTime(order.acceptBy)} or it will be refunded.`,
  };
  const contacts = await listEscalationContacts(runtime, order);
  await Promise.all(contacts.map((contact) => sendMessage(runtime, contact, message)));
  await orderUpdate.set({ escalateAt: null }).execute();
}

export const escalateOrderJob: Job = {
  name: 'escalate-order',
  due: (db, now) =>
    db
      .selectFrom('orders')
      .select('id')
      .where('status', '=', sql.lit('new'))
      .where('acceptBy', '>', now)
      .where('escalateAt', '<=', now),
  run: escalateOrder,
};
