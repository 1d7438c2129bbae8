import { describe, expect, test } from '@jest/globals';
import { collectionEndpoints } from '@rumfa/contract/collections/endpoints';
import type { Collection } from '@rumfa/contract/collections/schemas';
import { refundEndpoints } from '@rumfa/contract/refunds/endpoints';
import { serviceEndpoints } from '@rumfa/contract/services/endpoints';
import { DEFAULT_SERVICE_FIELDS } from '@rumfa/contract/services/schemas';
import { staffEndpoints } from '@rumfa/contract/staff/endpoints';
import { screen } from '@testing-library/react-native';

import {
  createWorkplacePorts,
  deferResponse,
  pressControl,
  renderApp,
  typeText,
} from './support/render-app';
import { NOW, WORKPLACE } from './support/workplace-fixtures';

const COLLECTION: Collection = {
  id: '00000000-0000-4000-8000-000000000060',
  branchId: WORKPLACE.branchId,
  source: 'counter',
  status: 'paid',
  amountKobo: 500_000,
  refundedKobo: 0,
  payerName: 'Walk-in customer',
  note: '',
  requestedBy: null,
  paymentRef: 'qr-1',
  payUrl: 'https://rumfa.test/pay/qr-1',
  createdAt: NOW.toISOString(),
  expiresAt: NOW.toISOString(),
  paidAt: NOW.toISOString(),
  clearsAt: null,
  cleared: false,
};

describe("a create that returns an earlier attempt's record", () => {
  async function collectPayment(amount: string) {
    const ports = createWorkplacePorts();
    ports.backend.setResponse(collectionEndpoints.collectionCreate, ({ body }) => ({
      ...COLLECTION,
      id: body.id,
    }));
    await renderApp('/collections/new', ports);
    await typeText('Amount', amount);
    await pressControl('Show payment code');
  }

  test('names the amount of the earlier payment code', async () => {
    await collectPayment('6000');

    expect(screen.getByText(/A code for ₦5,000.00 was already made/)).toBeOnTheScreen();
  });

  test('gives no warning when the values are the same', async () => {
    await collectPayment('5000');

    expect(screen.getByText('Payment')).toBeOnTheScreen();
    expect(screen.queryByText(/already made/)).not.toBeOnTheScreen();
  });

  test('says that the service was already saved', async () => {
    const ports = createWorkplacePorts();
    ports.backend.setResponse(serviceEndpoints.serviceCreate, {
      ...DEFAULT_SERVICE_FIELDS,
      name: 'Braids',
      priceKobo: 80_000,
    });
    await renderApp('/services/new', ports);
    await typeText('Name', 'Braids');
    await typeText('Price', '8000');
    await pressControl('Save service');

    expect(
      screen.getByText('Braids was already saved. Your later changes were not applied.'),
    ).toBeOnTheScreen();
  });

  test('names the person who was already invited', async () => {
    const ports = createWorkplacePorts();
    ports.backend.setResponse(staffEndpoints.invitationCreate, ({ body }) => ({
      ...body,
      recipient: '+2348030000008',
    }));
    await renderApp('/staff/invite', ports);
    await typeText('Phone number', '08030000009');
    await pressControl('Send invitation');

    expect(screen.getByText(/0803 000 0008 was already invited/)).toBeOnTheScreen();
  });
});

describe('a partial refund', () => {
  async function renderPayment() {
    const ports = createWorkplacePorts();
    ports.backend.setResponse(collectionEndpoints.collectionDetail, COLLECTION);
    ports.backend.setResponse(refundEndpoints.paymentRefunds, {
      refundableKobo: COLLECTION.amountKobo,
      refunds: [],
    });
    await renderApp(`/collections/${COLLECTION.id}`, ports);
    return ports;
  }

  async function sendRefund() {
    await pressControl('Refund the customer');
    await typeText('Amount', '1000');
    await typeText('Reason', 'Arrived cold');
    await pressControl('Refund ₦1,000.00');
  }

  function getRequestIds({ backend }) {
    return backend.getRequests(refundEndpoints.refundCreate).map(({ body }) => body.id);
  }

  test('keeps its request id when the sheet is reopened before the response', async () => {
    const ports = await renderPayment();
    deferResponse(ports, refundEndpoints.refundCreate);
    await sendRefund();
    await pressControl('Close');
    await sendRefund();

    const [firstId, secondId] = getRequestIds(ports);
    expect(secondId).toBe(firstId);
  });

  test('gets a new request id after the previous refund succeeded', async () => {
    const ports = await renderPayment();
    ports.backend.setResponse(refundEndpoints.refundCreate, ({ body }) => body);
    await sendRefund();
    await sendRefund();

    expect(new Set(getRequestIds(ports)).size).toBe(2);
  });

  test('names the amount that an earlier attempt refunded', async () => {
    const ports = await renderPayment();
    ports.backend.setResponse(refundEndpoints.refundCreate, ({ body }) => ({
      ...body,
      amountKobo: 200_000,
    }));
    await sendRefund();

    expect(screen.getByText(/A refund of ₦2,000.00 was already sent/)).toBeOnTheScreen();
  });
});
