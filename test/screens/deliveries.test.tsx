import { expect, test } from '@jest/globals';
import { addMinutes } from '@rumfa/contract/core/lagos-time';
import { deliveryEndpoints } from '@rumfa/contract/deliveries/endpoints';
import { deliveryLocation } from '@rumfa/contract/deliveries/events';
import {
  type Delivery,
  type DeliveryQuote,
  deliveryRefusal,
} from '@rumfa/contract/deliveries/schemas';
import { orderEndpoints } from '@rumfa/contract/orders/endpoints';
import type { Order } from '@rumfa/contract/orders/schemas';
import { screen } from '@testing-library/react-native';

import {
  createWorkplacePorts,
  emitSocketEvent,
  pressControl,
  renderApp,
  typeText,
} from './support/render-app';
import { NOW, WORKPLACE } from './support/workplace-fixtures';

const ORDER = {
  id: '00000000-0000-4000-8000-000000000030',
  branchId: WORKPLACE.branchId,
  number: 1042,
  status: 'ready',
  fulfilment: 'delivery',
  paid: true,
  customerName: 'Tunde Bakare',
  customerPhone: '+2348025550111',
  address: '7 Kusenla Road, Ikate',
  addressLat: 6.437,
  addressLng: 3.49,
  instructions: 'Call at the blue gate',
} as Order;

const QUOTE: DeliveryQuote = {
  partnerId: 'zuwa',
  partnerName: 'Zuwa Riders',
  quoteId: 'quote-1',
  feeKobo: 180_000,
  pickupEtaMin: 9,
  expiresAt: addMinutes(NOW, 5).toISOString(),
  signature: 'signature',
};

const DELIVERY: Delivery = {
  id: '00000000-0000-4000-8000-000000000031',
  orderId: ORDER.id,
  branchId: ORDER.branchId,
  status: 'picked_up',
  partnerName: 'Zuwa Riders',
  externalId: 'ZUW-5001',
  riderName: 'Sani Bello',
  riderPhone: '+2348075550171',
  riderLat: 6.445,
  riderLng: 3.478,
  etaMin: 8,
  locatedAt: addMinutes(NOW, -2).toISOString(),
  trackingUrl: null,
  feeKobo: 180_000,
  isBilled: false,
  failureReason: null,
  riderLink: null,
  updatedAt: NOW.toISOString(),
  endedAt: null,
};

async function renderTracking(delivery: Delivery | null, ports = createWorkplacePorts()) {
  ports.backend.setResponse(orderEndpoints.orderDetail, ORDER);
  ports.backend.setResponse(deliveryEndpoints.deliveryLatest, { delivery });
  await renderApp(`/orders/${ORDER.id}/rider`, ports);
  return ports;
}

async function openRequestSheet(quotes: DeliveryQuote[]) {
  const ports = await renderTracking(null);
  ports.backend.setResponse(deliveryEndpoints.deliveryQuoteList, {
    quotes,
    unavailablePartners: [],
  });
  await pressControl('Request a rider');
  return ports;
}

function emitLocation(ports, { etaMin, minutesAgo = 0, deliveryId = DELIVERY.id }) {
  const locatedAt = addMinutes(NOW, -minutesAgo).toISOString();
  return emitSocketEvent(ports, deliveryLocation, {
    branchId: ORDER.branchId,
    orderId: ORDER.id,
    deliveryId,
    status: 'picked_up',
    lat: 6.44,
    lng: 3.48,
    etaMin,
    locatedAt,
  });
}

test('requesting a rider sends the selected quote unchanged', async () => {
  const secondQuote = {
    ...QUOTE,
    partnerId: 'kiakia',
    partnerName: 'Kia-Kia Dispatch',
    feeKobo: 220_000,
  };
  const ports = await openRequestSheet([QUOTE, secondQuote]);
  await pressControl(/Kia-Kia Dispatch/, 'radio');
  await pressControl('Request rider');

  expect(ports.backend.getRequests(deliveryEndpoints.deliveryPartnerRequest)).toMatchObject([
    { body: { quote: secondQuote } },
  ]);
});

test('an expired quote is replaced by the new price', async () => {
  const ports = await openRequestSheet([QUOTE]);
  ports.backend.setResponse(deliveryEndpoints.deliveryPartnerRequest, () => {
    throw deliveryRefusal('quote_expired', 'That price is out of date.');
  });
  ports.backend.setResponse(deliveryEndpoints.deliveryQuoteList, {
    quotes: [{ ...QUOTE, feeKobo: 200_000 }],
    unavailablePartners: [],
  });
  await pressControl('Request rider');

  expect(await screen.findByText(/₦2,000\.00/)).toBeOnTheScreen();
});

test("an own rider's invalid phone number is shown beside its field", async () => {
  await openRequestSheet([]);
  await typeText("Rider's name", 'Yusuf');
  await typeText("Rider's phone number", '0807');
  await pressControl('Assign rider');

  expect(await screen.findByText('Enter a phone number such as 0803 123 4567.')).toBeOnTheScreen();
});

test('a location event updates the ETA without a refetch', async () => {
  const ports = await renderTracking(DELIVERY);
  await emitLocation(ports, { etaMin: 5 });

  expect(screen.getByText('5 min')).toBeOnTheScreen();
  expect(ports.backend.getRequests(deliveryEndpoints.deliveryLatest)).toHaveLength(1);
});

test('an older location event does not overwrite a newer one', async () => {
  const ports = await renderTracking(DELIVERY);
  await emitLocation(ports, { etaMin: 5 });
  await emitLocation(ports, { etaMin: 7, minutesAgo: 1 });

  expect(screen.getByText('5 min')).toBeOnTheScreen();
});

test("another delivery's location is ignored", async () => {
  const ports = await renderTracking(DELIVERY);
  await emitLocation(ports, { etaMin: 5, deliveryId: '00000000-0000-4000-8000-000000000032' });

  expect(screen.getByText('8 min')).toBeOnTheScreen();
});

test('a stale position shows its age and no ETA', async () => {
  await renderTracking({ ...DELIVERY, locatedAt: addMinutes(NOW, -12).toISOString() });

  expect(await screen.findByText('Last seen 12 min ago')).toBeOnTheScreen();
  expect(screen.queryByText('8 min')).not.toBeOnTheScreen();
});

test('a cancellation is forced only after the partner has refused it', async () => {
  const { backend } = await renderTracking(DELIVERY);
  backend.setResponse(deliveryEndpoints.deliveryCancel, ({ query }) => {
    if (query.force === 'true') return { ...DELIVERY, status: 'cancelled' };
    throw deliveryRefusal('cancellation_refused', 'Zuwa Riders could not cancel: Too late.');
  });

  await pressControl('Cancel rider');
  await pressControl('Yes, cancel rider');
  expect(await screen.findByText(/Zuwa Riders could not cancel: Too late/)).toBeOnTheScreen();
  await pressControl('Cancel anyway');

  expect(await screen.findByText('Rider cancelled. You can request another.')).toBeOnTheScreen();
});

test('staff can call the rider but cannot cancel', async () => {
  await renderTracking(DELIVERY, createWorkplacePorts({ role: 'staff' }));

  expect(await screen.findByRole('button', { name: 'Call Sani Bello' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Cancel rider' })).not.toBeOnTheScreen();
});

test('staff who wait for a rider are told that a manager can cancel', async () => {
  await renderTracking(
    { ...DELIVERY, status: 'requested' },
    createWorkplacePorts({ role: 'staff' }),
  );

  expect(await screen.findByText(/A manager can cancel this rider/)).toBeOnTheScreen();
});
