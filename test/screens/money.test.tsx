import { expect, jest, test } from '@jest/globals';
import { adEndpoints } from '@rumfa/contract/ads/endpoints';
import { payoutEndpoints } from '@rumfa/contract/payouts/endpoints';
import type { BankAccount, Payout } from '@rumfa/contract/payouts/schemas';
import { refundEndpoints } from '@rumfa/contract/refunds/endpoints';
import type { Refund } from '@rumfa/contract/refunds/schemas';
import { walletEndpoints } from '@rumfa/contract/wallet/endpoints';
import type { WalletTxn } from '@rumfa/contract/wallet/schemas';
import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createWorkplacePorts, pressControl, renderApp, typeText } from './support/render-app';
import { NOW, WORKPLACE } from './support/workplace-fixtures';

const SALE = {
  purpose: 'order',
  payerName: 'Tunde Bakare',
  orderNumber: 1042,
  createdAt: NOW.toISOString(),
} as const;
const ORDER_ID = '00000000-0000-4000-8000-000000000050';

const TXN: WalletTxn = {
  ...SALE,
  id: 1,
  branchId: WORKPLACE.branchId,
  branchName: WORKPLACE.branchName,
  type: 'sale',
  reason: 'order',
  amountKobo: 800_000,
  status: 'pending',
  ref: 'order-1',
  paymentRef: 'order-1',
  targetId: ORDER_ID,
  availableAt: null,
};

const BANK_ACCOUNT: BankAccount = {
  id: '00000000-0000-4000-8000-000000000051',
  bankCode: '058',
  bankName: 'Guaranty Trust Bank',
  accountNumber: '0123456789',
  accountName: 'ADA OBI',
};

const FAILED_PAYOUT: Payout = {
  ...BANK_ACCOUNT,
  id: '00000000-0000-4000-8000-000000000052',
  reference: 'payout-1',
  amountKobo: 500_000,
  status: 'failed',
  failureReason: 'The bank sent the money back.',
  closing: false,
  createdAt: NOW.toISOString(),
  paidAt: null,
  failedAt: NOW.toISOString(),
};

const FAILED_REFUND: Refund = {
  ...SALE,
  id: 'refund-1',
  kind: 'refund',
  amountKobo: 200_000,
  reason: 'Arrived cold',
  status: 'failed',
  stuck: true,
  requestedByName: null,
  subjectId: ORDER_ID,
};

function createWalletPorts(availableKobo = 500_000) {
  const ports = createWorkplacePorts();
  const { backend } = ports;
  backend.setResponse(walletEndpoints.walletSummary, {
    availableKobo,
    pendingKobo: 0,
    clearing: [],
  });
  backend.setResponse(walletEndpoints.walletTxnList, { items: [TXN], nextCursor: null });
  backend.setResponse(payoutEndpoints.payoutList, { items: [FAILED_PAYOUT], nextCursor: null });
  backend.setResponse(payoutEndpoints.bankAccountList, { accounts: [BANK_ACCOUNT] });
  backend.setResponse(adEndpoints.adFunding, { activeCount: 1, dailyBudgetKobo: 200_000 });
  return ports;
}

test("a wallet row opens its sale's breakdown", async () => {
  const ports = createWalletPorts();
  ports.backend.setResponse(walletEndpoints.saleBreakdown, {
    lines: [
      { reason: 'order', amountKobo: 800_000 },
      { reason: 'service_fee', amountKobo: -40_000 },
    ],
    netKobo: 760_000,
  });
  await renderApp('/wallet', ports);
  await pressControl(/Order #1042/);

  expect(await screen.findByText('₦7,600.00')).toBeOnTheScreen();
});

test('the type chip and the filter sheet combine in one request', async () => {
  const ports = createWalletPorts();
  await renderApp('/wallet', ports);
  await pressControl('Fees', 'tab');
  await pressControl('Filters');
  await pressControl('Pending', 'tab');
  await pressControl('Show transactions');

  expect(ports.backend.getRequests(walletEndpoints.walletTxnList).at(-1)).toMatchObject({
    query: { type: 'fee', status: 'pending' },
  });
});

test('withdrawing everything warns first that an ad will pause', async () => {
  await renderApp('/payouts/new', createWalletPorts());
  await pressControl('Withdraw all');
  await pressControl('Review payout');

  expect(await screen.findByText(/an ad will pause/)).toBeOnTheScreen();
});

test("a payout that leaves exactly the ads' daily budget gives no warning", async () => {
  await renderApp('/payouts/new', createWalletPorts());
  await typeText('Amount', '3000');
  await pressControl('Review payout');

  expect(
    await screen.findByRole('button', { name: 'Send to my bank', disabled: false }),
  ).toBeOnTheScreen();
  expect(screen.queryByText(/an ad will pause/)).not.toBeOnTheScreen();
});

test('a payout confirmed again after an error keeps its request id', async () => {
  const ports = createWalletPorts();
  await renderApp('/payouts/new', ports);
  await pressControl('Withdraw all');
  for (let attempt = 0; attempt < 2; attempt += 1) {
    await pressControl('Review payout');
    await screen.findByText(/an ad will pause/);
    await pressControl('Send to my bank');
    await pressControl('Go back');
  }

  const [firstRequest, secondRequest] = ports.backend.getRequests(payoutEndpoints.payoutCreate);
  expect(firstRequest.body.id).toEqual(expect.any(String));
  expect(secondRequest.body.id).toBe(firstRequest.body.id);
});

test("a payout that returns an earlier attempt's amount says so", async () => {
  const ports = createWalletPorts();
  ports.backend.setResponse(payoutEndpoints.payoutCreate, FAILED_PAYOUT);
  await renderApp('/payouts/new', ports);
  await typeText('Amount', '3000');
  await pressControl('Review payout');
  await screen.findByRole('button', { name: 'Send to my bank', disabled: false });
  await pressControl('Send to my bank');

  expect(screen.getByText(/A payout of ₦5,000.00 .* was already requested/)).toBeOnTheScreen();
});

test('a closing payout sends the whole balance, even under ₦1,000', async () => {
  const ports = createWalletPorts(47_500);
  await renderApp('/payouts/new?closing=1', ports);
  await pressControl('Review payout');
  await screen.findByRole('button', { name: 'Pay out and stop trading', disabled: false });
  await pressControl('Pay out and stop trading');

  expect(ports.backend.getRequests(payoutEndpoints.payoutCreate)).toMatchObject([
    { body: { amountKobo: 47_500, closing: true } },
  ]);
});

test('a failed payout opened from the history says why it failed', async () => {
  const ports = createWalletPorts();
  ports.backend.setResponse(payoutEndpoints.payoutDetail, FAILED_PAYOUT);
  await renderApp('/payouts', ports);
  await pressControl(/Failed/);

  expect(await screen.findByText(/The bank sent the money back/)).toBeOnTheScreen();
});

test("last month's statement is shared as a PDF", async () => {
  const ports = createWalletPorts();
  ports.backend.setResponse(walletEndpoints.statementSummary, {
    openingKobo: 0,
    salesKobo: 800_000,
    feesKobo: -40_000,
    refundsKobo: 0,
    adsKobo: 0,
    payoutsKobo: 0,
    closingKobo: 760_000,
  });
  ports.backend.setResponse(walletEndpoints.statementDocument, { html: '<p>Statement</p>' });
  await renderApp('/statements', ports);
  await pressControl('Last month', 'tab');
  await pressControl('Get statement');
  await pressControl('Share');

  expect(ports.documents.shareFile).toHaveBeenCalledWith({
    name: 'rumfa-statement-2027-02-01-to-2027-02-28.pdf',
    mimeType: 'application/pdf',
    content: { pdfFromHtml: '<p>Statement</p>' },
  });
});

test('a failed refund can be sent again from the list', async () => {
  const ports = createWalletPorts();
  ports.backend.setResponse(refundEndpoints.refundList, {
    items: [FAILED_REFUND],
    nextCursor: null,
  });
  await renderApp('/refunds', ports);
  await pressControl('Send again');

  expect(ports.backend.getRequests(refundEndpoints.refundRetry)).toEqual([
    { branchId: WORKPLACE.branchId, reference: FAILED_REFUND.id },
  ]);
});

test('a refund that needs attention starts an e-mail to support with its reference', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const ports = createWalletPorts();
  ports.backend.setResponse(refundEndpoints.refundList, {
    items: [{ ...FAILED_REFUND, id: 'refund-7', status: 'needs_attention' }],
    nextCursor: null,
  });
  await renderApp('/refunds', ports);
  await pressControl('E-mail Rumfa support');

  expect(openUrl).toHaveBeenCalledWith('mailto:hello@rumfa.test?subject=Refund%20refund-7');
});
