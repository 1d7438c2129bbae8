import assert from 'node:assert/strict';

import { walletEndpoints } from '@rumfa/contract/wallet/endpoints';
import type { HeldCharge } from '@rumfa/dev/stand-ins/paystack/account';
import { sumBy } from 'es-toolkit';

import { calculateWalletTotals } from '../model/money';
import { getLagosDate } from '../model/time';
import type { Snapshot } from '../snapshot';
import type { World } from '../world';
import type { Invariants } from './invariant';

function sumLedgerRows(rows: Snapshot['ledger'], ...reasons: string[]): number {
  return Math.abs(
    sumBy(rows, ({ reason, amountKobo }) => (reasons.includes(reason) ? amountKobo : 0)),
  );
}

function listPaidCharges({ paystack }: World): HeldCharge[] {
  return Object.values(paystack.records.charges).filter(({ status }) => status === 'success');
}

function sumChargeMovements({ paystack }: World, { reference, amount }: HeldCharge) {
  const refunds = paystack.records.refunds.filter(
    (refund) => refund.transaction_reference === reference && refund.status === 'processed',
  );
  const disputes = paystack.records.disputes.filter(
    (dispute) => dispute.transaction_reference === reference,
  );
  const refundedKobo = sumBy(refunds, (refund) => refund.amount);
  // A merchant never pays for the part of a dispute that was also refunded.
  const disputedKobo = Math.min(
    sumBy(disputes, (dispute) => dispute.refund_amount),
    amount - refundedKobo,
  );
  return { reference, chargedKobo: amount, refundedKobo, disputedKobo };
}

/** These hold once the faults have stopped and the providers have finished their work. */
export const quiescentInvariants: Invariants = {
  'no payment, refund or payout is still in progress'({ snapshot }) {
    assert.deepEqual(
      Object.values(snapshot.payments).filter(({ status }) => status === 'awaiting'),
      [],
    );
    assert.deepEqual(snapshot.unfinishedRefunds, []);
    assert.deepEqual(
      Object.values(snapshot.payouts).filter(({ status }) => status === 'processing'),
      [],
    );
  },

  "the ledger matches Paystack's charges, refunds and disputes"(world) {
    for (const sale of world.model.sales.filter(({ chargeRef }) => chargeRef)) {
      const rows = world.snapshot.listSaleRows(sale);
      assert.deepEqual(
        {
          reference: sale.chargeRef,
          chargedKobo: sumLedgerRows(rows, 'order', 'booking', 'qr'),
          refundedKobo: sumLedgerRows(rows, 'refund'),
          disputedKobo: sumLedgerRows(rows, 'dispute'),
        },
        sumChargeMovements(world, world.paystack.records.charges[sale.chargeRef!]),
      );
    }
  },

  'a charge that pays for no sale is refunded in full'(world) {
    const saleChargeRefs = new Set(world.model.sales.map(({ chargeRef }) => chargeRef));
    for (const charge of listPaidCharges(world).filter(
      ({ reference }) => !saleChargeRefs.has(reference),
    ))
      assert.equal(sumChargeMovements(world, charge).refundedKobo, charge.amount, charge.reference);
  },

  "the ledger matches Paystack's transfers"({ snapshot, paystack }) {
    assert.equal(
      sumLedgerRows(snapshot.ledger, 'payout', 'payout_restored'),
      sumBy(paystack.records.transfers, ({ status, amount }) =>
        status === 'success' ? amount : 0,
      ),
    );
  },

  "every courier trip's bill is recorded"({ snapshot, courier }) {
    for (const deliveryId of Object.keys(courier.fleet.tripsByReference))
      assert.ok(snapshot.deliveries[deliveryId].isBilled, deliveryId);
  },

  async "a statement closes at the model's balance"({ model, owners }) {
    const today = getLagosDate(model.now);
    for (const owner of owners) {
      const { closingKobo } = await owner.call(walletEndpoints.statementSummary, {
        businessId: owner.businessId,
        query: { firstDate: today, lastDate: today },
      });
      const { availableKobo, pendingKobo } = calculateWalletTotals(model, owner);
      assert.equal(closingKobo, availableKobo + pendingKobo);
    }
  },
};
