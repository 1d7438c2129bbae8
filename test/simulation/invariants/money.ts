import assert from 'node:assert/strict';

import { walletEndpoints } from '@rumfa/contract/wallet/endpoints';
import { groupBy, pick, sumBy } from 'es-toolkit';

import {
  calculateFee,
  calculateRetainedAmount,
  calculateSaleNet,
  calculateWalletTotals,
} from '../model/money';
import { getLagosDate } from '../model/time';
import type { Invariants } from './invariant';

const BALANCE_KEYS = ['availableKobo', 'pendingKobo'] as const;

export const moneyInvariants: Invariants = {
  'a sale is recorded only after Paystack charged its amount'({ model, paystack }) {
    for (const { paymentRef, chargeRef = '', amountKobo } of model.sales.filter(
      ({ paidAt }) => paidAt,
    ))
      assert.equal(paystack.records.charges[chargeRef]?.amount, amountKobo, paymentRef);
  },

  'a paid sale has one sale row and one fee row'({ model, snapshot }) {
    for (const sale of model.sales) {
      const amounts = snapshot
        .listSaleRows(sale)
        .filter(({ type, reason }) => type === 'sale' || reason === 'service_fee')
        .map(({ amountKobo }) => amountKobo)
        .sort((a, b) => b - a);
      assert.deepEqual(
        amounts,
        sale.paidAt ? [sale.amountKobo, -calculateFee(sale.amountKobo)] : [],
      );
    }
  },

  'refunds never exceed their payment'({ model }) {
    for (const { paymentRef, amountKobo, partialRefundsKobo } of model.sales)
      assert.ok(partialRefundsKobo <= amountKobo, paymentRef);
  },

  "each sale's ledger rows sum to the model's net"({ model, snapshot }) {
    for (const sale of model.sales) {
      const rows = snapshot.listSaleRows(sale);
      assert.deepEqual(
        { sale, rows, netKobo: sumBy(rows, ({ amountKobo }) => amountKobo) },
        { sale, rows, netKobo: calculateSaleNet(model, sale) },
      );
    }
  },

  async 'available and pending balances match the model'({ model, owners }) {
    for (const owner of owners) {
      const summary = await owner.call(walletEndpoints.walletSummary, {
        businessId: owner.businessId,
      });
      assert.deepEqual(
        pick(summary, BALANCE_KEYS),
        pick(calculateWalletTotals(model, owner), BALANCE_KEYS),
      );
    }
  },

  // The order within a step is unknown, so every credit of the step counts as if it came first.
  'payouts and ads spend only available money'({ model, owners, previousTotals }) {
    for (const [index, owner] of owners.entries()) {
      const before = previousTotals[index];
      const after = calculateWalletTotals(model, owner);
      const spentKobo = after.grossSpendKobo - before.grossSpendKobo;
      const limitKobo = Math.max(
        0,
        before.availableKobo + after.grossCreditKobo - before.grossCreditKobo,
      );
      assert.ok(spentKobo <= limitKobo, `spentKobo ${spentKobo} exceeds limitKobo ${limitKobo}`);
    }
  },

  'Paystack refunds no more than the customer is owed'({ model, paystack }) {
    const refundsByChargeRef = groupBy(
      paystack.records.refunds.filter(({ status }) => status !== 'failed'),
      (refund) => refund.transaction_reference,
    );
    for (const sale of model.sales) {
      const refundedKobo = sumBy(
        refundsByChargeRef[sale.chargeRef ?? ''] ?? [],
        ({ amount }) => amount,
      );
      const owedKobo = sale.amountKobo - calculateRetainedAmount(sale);
      assert.ok(
        refundedKobo <= owedKobo,
        `${sale.paymentRef}: refundedKobo ${refundedKobo} exceeds owedKobo ${owedKobo}`,
      );
    }
  },

  'each transfer belongs to one payout of the same amount'({ model, paystack }) {
    for (const { reference, amount } of paystack.records.transfers)
      assert.equal(
        model.payouts.find((payout) => payout.reference === reference)?.amountKobo,
        amount,
        reference,
      );
  },

  "a payout's result is that of its transfer"({ model, paystack }) {
    for (const { reference, status } of model.payouts) {
      const transferStatus = paystack.findTransfer(reference)?.status ?? 'unsent';
      const message = `${reference} is ${status}, and its transfer is ${transferStatus}`;
      if (status === 'paid') assert.ok(['success', 'reversed'].includes(transferStatus), message);
      if (status === 'failed') assert.ok(['failed', 'reversed'].includes(transferStatus), message);
    }
  },

  'a business has at most one payout in progress'({ model, owners }) {
    for (const owner of owners)
      assert.ok(
        model.payouts.filter(({ shop, status }) => shop === owner && status === 'processing')
          .length <= 1,
        owner.businessId,
      );
  },

  'an ad is charged only for dates on which it runs'({ model }) {
    for (const { id, chargedDates, runningDates, startDate, endDate } of model.campaigns) {
      for (const date of chargedDates)
        assert.ok(
          startDate <= date && date <= endDate && runningDates.has(date),
          `${id} on ${date}`,
        );
    }
  },

  'a running ad has paid for today or cannot afford to'({ model }) {
    const today = getLagosDate(model.now);
    for (const { id, shop, status, startDate, chargedDates, dailyBudgetKobo } of model.campaigns) {
      if (status === 'active' && startDate <= today) assert.ok(chargedDates.includes(today), id);
      if (status === 'insufficient_funds')
        assert.ok(calculateWalletTotals(model, shop).availableKobo < dailyBudgetKobo, id);
    }
  },
};
