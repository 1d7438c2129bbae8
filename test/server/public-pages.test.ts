import { randomUUID } from 'node:crypto';

import { accountDeletionEndpoints } from '@rumfa/contract/account-deletion/endpoints';
import { branchEndpoints } from '@rumfa/contract/branches/endpoints';
import { collectionEndpoints } from '@rumfa/contract/collections/endpoints';
import { getPayPath } from '@rumfa/contract/public-pages/paths';
import {
  completeCheckout,
  fetchPageUrl,
  payOnPage,
  resolvePayUrl,
  startPagePayment,
  submitPayForm,
} from '@rumfa/dev/actors/collections';
import { addService } from '@rumfa/dev/actors/bookings';
import { marketplaceOf } from '@rumfa/dev/actors/customer';
import { serveOrder } from '@rumfa/dev/actors/orders';
import { addProduct } from '@rumfa/dev/actors/products';
import {
  addBranch,
  createWeeklyHours,
  updateBranch,
  updateBusiness,
} from '@rumfa/dev/actors/profile';
import { postReview } from '@rumfa/dev/actors/reviews';
import { sql } from 'kysely';
import { beforeEach, describe, expect, test } from 'vitest';

import { ledgerOf } from '../support/records';
import { newOwner, openShop } from '../support/shop';
import { toIsoTime } from '../support/venue';
import { serverForTests } from './harness';

const stack = await serverForTests();
const marketplace = marketplaceOf(stack);
const { db } = stack.server.runtime;

// All tests share one IP address.
beforeEach(() => db.deleteFrom('rateLimits').execute());

async function createPage(business?: Parameters<typeof newOwner>[1]) {
  const owner = await newOwner(stack, business);
  const pageUrl = await fetchPageUrl(marketplace, owner.branchId);
  return { owner, pageUrl, businessUrl: pageUrl.replace(`/${owner.branchId}`, '') };
}

async function fetchHtml(url: string | URL) {
  return (await fetch(url)).text();
}

function listPayments({ businessId }: { businessId: string }) {
  return db
    .selectFrom('payments')
    .selectAll()
    .where('businessId', '=', businessId)
    .orderBy('amountKobo')
    .execute();
}

describe('the branch page', () => {
  test('lists products and services with their prices', async () => {
    const { owner, pageUrl } = await createPage();
    await addProduct(owner, { name: 'Party jollof', priceKobo: 350_000 });
    await addService(owner, { name: 'Private room', pricingType: 'per_hour', priceKobo: 800_000 });
    expect(await fetchHtml(pageUrl)).toMatch(
      /Party jollof.*₦3,500\.00.*Private room.*₦8,000\.00 an hour/s,
    );
  });

  test('shows the rating', async () => {
    const shop = await openShop(stack);
    const { id } = await serveOrder(shop, (await shop.paidOrder()).id);
    await postReview(marketplace, { purchase: { type: 'order', id }, rating: 4 });
    const pageUrl = await fetchPageUrl(marketplace, shop.branchId);
    expect(await fetchHtml(pageUrl)).toContain('★ 4.0 · 1 review');
  });

  test('shows a dated exception in place of its weekday', async () => {
    const { owner, pageUrl } = await createPage();
    const holiday = {
      date: '2027-03-02',
      label: 'Sallah',
      open: '12:00',
      close: '16:00',
      closed: false,
    };
    await updateBranch(owner, {
      hours: createWeeklyHours('09:00', '21:00'),
      exceptions: [holiday],
    });
    expect(await fetchHtml(pageUrl)).toMatch(/Tuesday \(Sallah\)<\/dt>\s*<dd>12:00–16:00/);
  });

  test.each([
    ['01:00', 'Open until 03:00, then closed'],
    ['03:00', 'Closed'],
  ])("at %s on a closed Monday after Sunday's night shift it says “%s”", async (time, expected) => {
    const { owner, pageUrl } = await createPage();
    const hours = createWeeklyHours('18:00', '03:00').map((day, weekday) => ({
      ...day,
      closed: weekday === 1,
    }));
    await updateBranch(owner, { hours });
    stack.clock.set(toIsoTime(time, '2027-03-08'));
    const html = await fetchHtml(pageUrl);
    expect(html).toContain(`Today: ${expected}`);
    expect(html).toMatch(new RegExp(`Today</dt>\\s*<dd>${expected}`));
  });

  test('back-to-back 24-hour days show no closing time after midnight', async () => {
    const { owner, pageUrl } = await createPage();
    await updateBranch(owner, { hours: createWeeklyHours('06:00', '06:00') });
    stack.clock.set(toIsoTime('01:00', '2027-03-02'));
    expect(await fetchHtml(pageUrl)).toContain('Today: Open 24 hours');
  });

  test('escapes text from the merchant and from the payer', async () => {
    const markup = '"><i>italic</i>';
    const { owner, pageUrl } = await createPage({ name: markup, description: markup });
    await updateBranch(owner, { name: markup });
    await addProduct(owner, { name: markup, categoryName: markup });
    await addService(owner, { name: markup });
    const html = await (
      await submitPayForm(pageUrl, { amount: markup, payerName: markup, note: markup })
    ).text();
    expect(html).toContain('&quot;&gt;&lt;i&gt;italic');
    expect(html).not.toContain('<i>');
  });

  test('keeps its URL when the business is renamed', async () => {
    const { owner, pageUrl } = await createPage();
    await updateBusiness(owner, { name: 'Ata Grill House' });
    expect(await fetchHtml(pageUrl)).toContain('Ata Grill House');
  });

  test("is not found under another business's slug", async () => {
    const { businessUrl } = await createPage();
    const otherOwner = await newOwner(stack);
    expect(await fetch(`${businessUrl}/${otherOwner.branchId}`)).toMatchObject({ status: 404 });
  });

  test.each([
    '/b/no-such-business',
    '/b/%00',
    '/b/ata/not-a-uuid',
    '/pay/unknown',
    '/receipts/%00',
  ])('%s is an HTML 404', async (path) => {
    const response = await fetch(stack.url + path);
    expect([response.status, response.headers.get('content-type')]).toEqual([
      404,
      'text/html; charset=utf-8',
    ]);
  });

  test('and the menu pages stay under 50 KB with 5,000 products of the longest names', async () => {
    const longestName = '"'.repeat(120);
    const { owner, pageUrl } = await createPage({ description: '"'.repeat(500) });
    await Promise.all(Array.from({ length: 10 }, () => addService(owner, { name: longestName })));
    const { id } = await addProduct(owner, { name: longestName, categoryName: '"'.repeat(60) });
    await db
      .updateTable('products')
      .set({ images: [`/media/${id}.jpg`] })
      .where('id', '=', id)
      .execute();
    await sql`
      insert into products
      select copy.* from products, generate_series(2, 5000) as number,
        jsonb_populate_record(products, jsonb_build_object('id', md5(number::text))) as copy
      where products.id = ${id}`.execute(db);

    for (const url of [pageUrl, `${pageUrl}/products`]) {
      const html = await fetchHtml(url);
      expect(html).toContain('₦3,500.00');
      expect(Buffer.byteLength(html)).toBeLessThan(50_000);
    }
  });

  test('refuses the 241st request in a minute from one address', async () => {
    const responses = await Promise.all(
      Array.from({ length: 241 }, () => stack.server.http.inject('/b/no-such-business')),
    );
    expect(responses.filter(({ statusCode }) => statusCode === 429)).toHaveLength(1);
  });
});

describe('the menu page', () => {
  test('links to a next page that holds the remaining products', async () => {
    const { owner, pageUrl } = await createPage();
    await Promise.all(
      Array.from({ length: 25 }, (_, index) => addProduct(owner, { name: `Dish ${101 + index}` })),
    );
    const [, nextQuery] = /rel="next" href="(.+?)"/.exec(await fetchHtml(`${pageUrl}/products`))!;
    const nextPage = await fetchHtml(`${pageUrl}/products${nextQuery!.replace('&amp;', '&')}`);
    expect(nextPage.match(/Dish \d+/g)).toEqual(['Dish 125']);
  });

  test('groups products under their categories', async () => {
    const { owner, pageUrl } = await createPage();
    await addProduct(owner, { name: 'Chapman', categoryName: 'Drinks' });
    await addProduct(owner, { name: 'Party jollof', categoryName: 'Rice' });
    await addProduct(owner, { name: 'Zobo', categoryName: 'drinks' });
    const html = await fetchHtml(`${pageUrl}/products`);
    expect(html.match(/(?<=<h3>|<b>).+?(?=<)/g)).toEqual([
      'Drinks',
      'Chapman',
      'Zobo',
      'Rice',
      'Party jollof',
    ]);
  });

  test('searches by name', async () => {
    const { owner, pageUrl } = await createPage();
    await Promise.all(['Party jollof', 'Zobo'].map((name) => addProduct(owner, { name })));
    const html = await fetchHtml(`${pageUrl}/products?search=zob`);
    expect(html.match(/(?<=<b>).+?(?=<)/g)).toEqual(['Zobo']);
  });
});

describe('the business page', () => {
  test('redirects to the only branch', async () => {
    const { pageUrl, businessUrl } = await createPage();
    expect(await fetch(businessUrl)).toMatchObject({ url: pageUrl });
  });

  test('offers a choice between several branches', async () => {
    const { owner, businessUrl } = await createPage();
    await addBranch(owner, { name: 'Ikeja GRA' });
    expect(await fetchHtml(businessUrl)).toMatch(/Choose a branch.*Ikeja GRA/s);
  });
});

describe('the Pay form', () => {
  test('pays the branch whose page it is on', async () => {
    const { call, branchId } = await addBranch(await newOwner(stack));
    await payOnPage(await fetchPageUrl(marketplace, branchId), {
      amount: '₦1,024.35',
      payerName: 'Efe',
      note: 'Table 4',
    });
    const { items } = await call(collectionEndpoints.collectionList, { branchId, query: {} });
    expect(items).toMatchObject([
      {
        status: 'paid',
        source: 'public_page',
        amountKobo: 102_435,
        payerName: 'Efe',
        note: 'Table 4',
      },
    ]);
  });

  test('shows staff nothing until it is paid', async () => {
    const { owner, pageUrl } = await createPage();
    await startPagePayment(pageUrl);
    const { items } = await owner.call(collectionEndpoints.collectionList, {
      branchId: owner.branchId,
      query: {},
    });
    expect(items).toEqual([]);
  });

  test('makes one payment with one checkout when it is submitted twice at once', async () => {
    const { owner, pageUrl } = await createPage();
    const formId = randomUUID();
    const [firstUrl, secondUrl] = await Promise.all([
      startPagePayment(pageUrl, { formId }),
      startPagePayment(pageUrl, { formId }),
    ]);
    expect(secondUrl).toBe(firstUrl);
    expect(await listPayments(owner)).toHaveLength(1);
  });

  test('leads to the receipt when it is submitted again after paying', async () => {
    const { pageUrl } = await createPage();
    const formId = randomUUID();
    const [receiptUrl] = (await payOnPage(pageUrl, { formId })).split('?');
    expect(await startPagePayment(pageUrl, { formId })).toBe(receiptUrl);
  });

  test('charges the new amount when the payer goes back and changes it', async () => {
    const { owner, pageUrl } = await createPage();
    const formId = randomUUID();
    await startPagePayment(pageUrl, { formId, amount: '50,000' });
    await payOnPage(pageUrl, { formId, amount: '5,000' });
    expect(await ledgerOf(stack, owner)).toContainEqual(['qr', 500_000, 'pending']);
  });

  test.each([
    [{ amount: '1024.355' }, 'Enter an amount such as'],
    [{ amount: '49.99' }, 'Enter at least ₦50.00.'],
    [{ amount: '-500' }, 'Enter at least ₦50.00.'],
    [{ amount: '1000000001' }, 'Enter at most'],
    [{ payerName: ' ' }, 'Enter your name'],
    [{ payerName: 'Ada\0' }, 'a character that cannot be saved'],
    [{ payerEmail: 'ada@' }, 'Enter an e-mail address'],
  ])('rejects %j and keeps what was typed', async (fields, expectedError) => {
    const { pageUrl } = await createPage();
    const response = await submitPayForm(pageUrl, { ...fields, note: 'Table 4' });
    const html = await response.text();
    expect(response.status).toBe(400);
    expect(html).toContain(expectedError);
    expect(html).toContain('value="Table 4"');
  });

  test('takes no payment for an archived branch', async () => {
    const { owner, pageUrl } = await createPage();
    await addBranch(owner);
    await owner.call(branchEndpoints.branchArchive, { branchId: owner.branchId });
    expect(await submitPayForm(pageUrl)).toMatchObject({ status: 410 });
    expect(await listPayments(owner)).toEqual([]);
  });

  test('takes no payment once the owner has deleted their account', async () => {
    const { owner, pageUrl } = await createPage();
    await owner.call(accountDeletionEndpoints.accountDelete, { body: { forfeitKobo: 0 } });
    expect(await submitPayForm(pageUrl)).toMatchObject({ status: 410 });
    expect(await listPayments(owner)).toEqual([]);
  });

  test('offers a retry link while Paystack is down', async () => {
    const { owner, pageUrl } = await createPage();
    stack.paystack.outage = 'down';
    const html = await (await submitPayForm(pageUrl)).text();
    const [payment] = await listPayments(owner);
    expect(html).toContain('We could not reach Paystack');
    expect(html).toContain(`href="${getPayPath(payment!.reference)}"`);
  });

  test('refuses the 31st payment to a branch from one address', async () => {
    const { pageUrl } = await createPage();
    const responses = await Promise.all(Array.from({ length: 31 }, () => submitPayForm(pageUrl)));
    expect(responses.filter(({ status }) => status === 429)).toHaveLength(1);
  });
});

describe('the receipt', () => {
  test('does not trust a return from an unpaid checkout', async () => {
    const { owner, pageUrl } = await createPage();
    await startPagePayment(pageUrl);
    const [payment] = await listPayments(owner);
    const html = await fetchHtml(
      `${stack.url}/receipts/${payment!.reference}?trxref=${payment!.chargeRef}`,
    );
    expect(html).toContain('Not paid yet');
  });

  test('verifies a payment whose webhook was lost', async () => {
    const { pageUrl } = await createPage();
    stack.paystack.account.webhookCopies = 0;
    expect(await fetchHtml(await payOnPage(pageUrl))).toMatch(/Payment received.*₦8,000\.00/s);
  });

  test('warns against paying again when it cannot verify', async () => {
    const { pageUrl } = await createPage();
    stack.paystack.account.webhookCopies = 0;
    const receiptUrl = await payOnPage(pageUrl);
    stack.paystack.outage = 'down';
    expect(await fetchHtml(receiptUrl)).toContain('do not pay again');
  });

  test("serves an order's payment too", async () => {
    const shop = await openShop(stack, { priceKobo: 350_000 });
    const { paymentRef } = await shop.unpaidOrder();
    const receiptUrl = await completeCheckout(
      await resolvePayUrl(stack.url + getPayPath(paymentRef)),
    );
    expect(await fetchHtml(receiptUrl)).toMatch(/Payment received.*₦3,500\.00/s);
  });
});
