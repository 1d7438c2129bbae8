import { expect, type Page } from '@playwright/test';
import { requestPartnerRider } from '@rumfa/dev/actors/deliveries';
import { DELIVERY_TO_IKATE } from '@rumfa/dev/actors/orders';

import { createDeliveryOrder } from '../support/deliveries';
import { getButton, getField, getVisibleText, test } from './fixtures';

function getMarker(page: Page, name: string) {
  return page.getByRole('img', { name, exact: true });
}

async function expectRiderAtMarker(page: Page, name: string) {
  await expect(async () => {
    expect(await getMarker(page, 'Rider').boundingBox()).toEqual(
      await getMarker(page, name).boundingBox(),
    );
  }).toPass({ timeout: 20_000 });
}

test('check 6: a requested rider shows as requested, then on the map once assigned', async ({
  page,
  stack,
  signInAs,
}) => {
  const { shop, orderId, readDelivery } = await createDeliveryOrder(stack);
  await signInAs(shop);
  await page.goto(`/orders/${orderId}`);
  await getButton(page, 'Request a rider').click();
  await expect(page.getByRole('radio', { name: /Zuwa Riders.*₦1,800\.00/ })).toBeChecked();
  await getButton(page, 'Request rider').click();

  await expect(getMarker(page, 'Customer')).toBeVisible();
  await expect(getVisibleText(page, 'Requested')).toBeVisible();
  await expect(getMarker(page, 'Rider')).toBeHidden();

  await stack.passTime(0);
  await stack.couriers.zuwa.fleet.assignRider((await readDelivery()).id);
  await expect(getMarker(page, 'Rider')).toBeVisible();
  await expect(getButton(page, 'Call Sani Bello')).toBeVisible();
});

test("the rider's page moves the merchant's marker and completes the order", async ({
  page,
  context,
  browser,
  stack,
  signInAs,
}) => {
  const { shop, orderId, readOrder } = await createDeliveryOrder(stack);
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await signInAs(shop);
  await page.goto(`/orders/${orderId}/rider`);
  await getButton(page, 'Request a rider').click();
  await page.getByRole('radio', { name: 'My own rider' }).click();
  await getField(page, "Rider's name").fill('Yusuf Danjuma');
  await getField(page, "Rider's phone number").fill('0807 555 0173');
  await getButton(page, 'Assign rider').click();
  await getButton(page, 'Copy link').click();
  const riderLink = await page.evaluate(() => navigator.clipboard.readText());

  const riderContext = await browser.newContext({
    permissions: ['geolocation'],
    geolocation: { latitude: 6.448, longitude: 3.472 },
  });
  const riderPage = await riderContext.newPage();
  await riderPage.clock.install();
  await riderPage.goto(riderLink);
  await getButton(riderPage, 'Picked up').click();
  await expect(getVisibleText(page, '10 min')).toBeVisible();
  await expectRiderAtMarker(page, 'Your branch');

  await riderPage.getByText('Sharing your position').waitFor();
  await riderContext.setGeolocation({
    latitude: DELIVERY_TO_IKATE.lat,
    longitude: DELIVERY_TO_IKATE.lng,
  });
  await riderPage.clock.runFor('00:10');
  await expectRiderAtMarker(page, 'Customer');

  await getVisibleText(riderPage, 'Delivered').click();
  await getButton(riderPage, 'Yes, the customer has it').click();
  await expect(getVisibleText(page, 'Handed to the customer')).toBeVisible();
  expect((await readOrder()).status).toBe('completed');
  await riderContext.close();
});

test('another rider can be requested after the first one fails', async ({
  page,
  stack,
  signInAs,
}) => {
  const { shop, orderId } = await createDeliveryOrder(stack);
  const delivery = await requestPartnerRider(shop, orderId);
  await stack.passTime(0);
  await stack.couriers.zuwa.fleet.pickUpOrder(delivery.id);
  await signInAs(shop);
  await page.goto(`/orders/${orderId}/rider`);
  await expect(getVisibleText(page, 'Picked up')).toBeVisible();

  await stack.couriers.zuwa.fleet.failTrip(delivery.id);
  await expect(getVisibleText(page, 'The bike broke down')).toBeVisible();
  await getButton(page, 'Request another rider').click();
  await page.getByRole('radio', { name: 'Kia-Kia Dispatch' }).click();
  await getButton(page, 'Request rider').click();
  await expect(getVisibleText(page, 'Waiting for Kia-Kia Dispatch')).toBeVisible();
});
