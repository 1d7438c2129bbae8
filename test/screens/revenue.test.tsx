import { expect, test } from '@jest/globals';
import { collectionEndpoints } from '@rumfa/contract/collections/endpoints';
import { paymentUpdated } from '@rumfa/contract/collections/events';
import type { Collection } from '@rumfa/contract/collections/schemas';
import { addMinutes, DAY_MINUTES } from '@rumfa/contract/core/lagos-time';
import type { Role } from '@rumfa/contract/core/roles';
import { publicPageEndpoints } from '@rumfa/contract/public-pages/endpoints';
import { reportEndpoints } from '@rumfa/contract/reports/endpoints';
import type { RevenueReport } from '@rumfa/contract/reports/schemas';
import { fireEvent, screen } from '@testing-library/react-native';

import {
  createWorkplacePorts,
  emitSocketEvent,
  pressControl,
  renderApp,
  typeText,
} from './support/render-app';
import { NOW, WORKPLACE } from './support/workplace-fixtures';

const TOTALS = {
  saleCount: 80,
  grossKobo: 66_050_000,
  serviceFeesKobo: 3_245_000,
  riderChargesKobo: 900_000,
  refundsKobo: 1_150_000,
  netKobo: 60_755_000,
};

const WEEK_REPORT: RevenueReport = {
  period: 'week',
  from: '2027-03-01',
  to: '2027-03-08',
  totals: TOTALS,
  previous: { from: '2027-02-22', to: '2027-03-01', totals: TOTALS },
  grossSeriesKobo: [47_600_000, 18_450_000, 0, 0, 0, 0, 0],
  bestSellers: [],
};

const UNPAID_COLLECTION: Collection = {
  id: '00000000-0000-4000-8000-000000000060',
  branchId: WORKPLACE.branchId,
  source: 'counter',
  status: 'awaiting',
  amountKobo: 800_000,
  refundedKobo: 0,
  payerName: 'Tunde Bakare',
  note: '',
  requestedBy: 'Ada Obi',
  paymentRef: 'qr-1',
  payUrl: 'https://rumfa.test/pay/qr-1',
  createdAt: NOW.toISOString(),
  expiresAt: addMinutes(NOW, DAY_MINUTES).toISOString(),
  paidAt: null,
  clearsAt: null,
  cleared: false,
};

async function renderRoute(url: string, role: Role) {
  const ports = createWorkplacePorts({ role });
  ports.backend.setResponse(reportEndpoints.branchRevenue, WEEK_REPORT);
  ports.backend.setResponse(publicPageEndpoints.branchPageLink, {
    url: 'https://rumfa.test/b/ata',
  });
  ports.backend.setResponse(collectionEndpoints.collectionList, {
    items: [UNPAID_COLLECTION],
    nextCursor: null,
  });
  ports.backend.setResponse(collectionEndpoints.collectionCreate, UNPAID_COLLECTION);
  ports.backend.setResponse(collectionEndpoints.collectionDetail, UNPAID_COLLECTION);
  await renderApp(url, ports);
  return ports;
}

/** The seven columns are 40 wide, and the first starts at 44. */
async function renderChart() {
  await renderRoute('/revenue', 'manager');
  const chart = await screen.findByRole('adjustable', { name: 'Gross by day' });
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 328 } } });
  return chart;
}

test('a tap on the axis shows the value of the first bar', async () => {
  fireEvent(await renderChart(), 'responderGrant', { nativeEvent: { locationX: 5 } });

  // Screen readers get the value from the slider, so the tooltip is hidden from them.
  expect(screen.getByText('₦476,000.00', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('a drag across the chart selects the nearest bar', async () => {
  const chart = await renderChart();
  fireEvent(chart, 'responderGrant', { nativeEvent: { locationX: 50 } });
  fireEvent(chart, 'responderMove', { nativeEvent: { locationX: 86 } });

  expect(chart).toHaveAccessibilityValue({ text: /^Tue 2 Mar/ });
});

test('a screen reader steps to the next bar', async () => {
  const chart = await renderChart();
  fireEvent(chart, 'responderGrant', { nativeEvent: { locationX: 50 } });
  fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

  expect(chart).toHaveAccessibilityValue({ text: /^Tue 2 Mar/ });
});

test('a manager is offered no choice of branch', async () => {
  await renderRoute('/revenue', 'manager');

  expect(await screen.findByText('−₦32,450.00')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Showing/ })).not.toBeOnTheScreen();
});

test('the report is shared as a PDF with its figures', async () => {
  const ports = await renderRoute('/revenue', 'owner');
  await pressControl('Share this report');

  expect(ports.documents.shareFile.mock.calls).toMatchObject([
    [
      {
        name: 'revenue-week-2027-03-01.pdf',
        content: { pdfFromHtml: expect.stringContaining('₦607,550.00') },
      },
    ],
  ]);
});

test('the table card is printed with the business name and the code', async () => {
  const ports = await renderRoute('/qr-code', 'staff');
  await pressControl('Print');

  expect(ports.documents.printHtml.mock.calls.flat()).toContainEqual(
    expect.stringMatching(/<h1>Ata Kitchen<\/h1>.*data:image\/svg\+xml,%3Csvg/s),
  );
});

test('an amount under ₦50 is not sent', async () => {
  const ports = await renderRoute('/collections/new', 'staff');
  await typeText('Amount', '49');
  await pressControl('Show payment code');

  expect(await screen.findByText('Enter at least ₦50.00.')).toBeOnTheScreen();
  expect(ports.backend.getRequests(collectionEndpoints.collectionCreate)).toEqual([]);
});

test('entering an amount leads to its payment code', async () => {
  await renderRoute('/collections/new', 'staff');
  await typeText('Amount', '8,000');
  await pressControl('Show payment code');

  expect(await screen.findByLabelText('QR code to pay ₦8,000.00')).toBeOnTheScreen();
});

test('an open request shows as paid when its socket event arrives', async () => {
  const ports = await renderRoute('/collections', 'staff');
  await pressControl(/Tunde Bakare/);
  ports.backend.setResponse(collectionEndpoints.collectionDetail, {
    ...UNPAID_COLLECTION,
    status: 'paid',
    paidAt: NOW.toISOString(),
  });
  await emitSocketEvent(ports, paymentUpdated, {
    branchId: WORKPLACE.branchId,
    collectionId: UNPAID_COLLECTION.id,
  });

  expect(await screen.findByText('Paystack has confirmed this payment.')).toBeOnTheScreen();
});
