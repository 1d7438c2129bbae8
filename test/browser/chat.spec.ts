import { expect } from '@playwright/test';
import { customerChatEndpoints } from '@rumfa/contract/chat/marketplace-endpoints';
import {
  markReadByCustomer,
  sendCustomerMessage,
  uploadCustomerPhoto,
} from '@rumfa/dev/actors/chat';

import { createImage } from '../support/images';
import { openShop } from '../support/shop';
import { getButton, getField, getVisibleText, selectTab, test } from './fixtures';

function sendToBranch({ marketplace, branchId }, fields) {
  return sendCustomerMessage(marketplace, { branchId, ...fields });
}

async function getNewestMessage({ marketplace }, threadId: string) {
  const { items } = await marketplace(customerChatEndpoints.customerMessageList, {
    threadId,
    query: {},
  });
  return items[0];
}

async function sendReply(page, text: string) {
  await getField(page, 'Message').fill(text);
  await getButton(page, 'Send').click();
  await getVisibleText(page, /· Sent$/).waitFor();
}

test('a customer and the branch exchange text and photos live', async ({
  page,
  stack,
  signInAs,
}) => {
  const shop = await openShop(stack);
  const photo = await createImage().jpeg().toBuffer();
  await signInAs(shop);
  await selectTab(page, 'Inbox');
  await getVisibleText(page, 'No chats yet').waitFor();

  const { threadId } = await sendToBranch(shop, {
    text: 'Can you make this?',
    imageUrl: await uploadCustomerPhoto(stack.url, photo),
  });
  await getButton(page, /Can you make this\?.*1 unread/).click();
  await getButton(page, 'View photo').click();
  await expect(page.getByRole('dialog').locator('img')).toHaveJSProperty('naturalWidth', 640);
  await getButton(page, 'Close').click();

  await getButton(page, 'Add a photo').click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose from gallery').click();
  await (await fileChooser).setFiles({ name: 'stew.jpg', mimeType: 'image/jpeg', buffer: photo });
  await getVisibleText(page, 'Ready to send').waitFor();
  await sendReply(page, 'Yes, like this one.');
  const reply = await getNewestMessage(shop, threadId);
  expect(reply).toMatchObject({ sender: 'branch', text: 'Yes, like this one.' });
  expect((await fetch(stack.url + reply.imageUrl, { method: 'HEAD' })).status).toBe(200);

  await markReadByCustomer(shop.marketplace, reply);
  await sendToBranch(shop, { text: 'Perfect, thank you.' });
  await expect(getVisibleText(page, /· Read$/)).toBeVisible();
  await expect(getVisibleText(page, 'Perfect, thank you.')).toBeVisible();
});

test('a reply is sent while the socket is down and REST works', async ({
  page,
  stack,
  network,
  signInAs,
}) => {
  const shop = await openShop(stack);
  const { threadId } = await sendToBranch(shop, { text: 'Are you open?' });
  network.setSignal('no-socket');
  await signInAs(shop);
  await page.goto(`/chats/${threadId}`);
  await sendReply(page, 'Until ten.');

  expect(await getNewestMessage(shop, threadId)).toMatchObject({ sequence: 2, text: 'Until ten.' });
  await expect(getVisibleText(page, 'Offline')).toBeHidden();
});

test('a chat started from an order links back to it', async ({ page, stack, signInAs }) => {
  const shop = await openShop(stack);
  const order = await shop.paidOrder();
  await signInAs(shop);
  await page.goto(`/orders/${order.id}`);
  await getButton(page, 'Message customer').click();
  await sendReply(page, 'Would you like extra plantain?');
  await getButton(page, 'Order #1001').click();

  await expect(page).toHaveURL(`/orders/${order.id}`);
});
