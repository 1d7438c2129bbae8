import { LOCAL_SECRETS } from '@rumfa/dev/local-settings';
import { MovableClock } from '@rumfa/dev/stand-ins/clock';
import { Inbox } from '@rumfa/dev/stand-ins/inbox';
import { startPaystack } from '@rumfa/dev/stand-ins/paystack/start';
import { startSmpp } from '@rumfa/dev/stand-ins/smpp';
import { startSmtp } from '@rumfa/dev/stand-ins/smtp';
import { createChargeGateway, parseRefund } from '@rumfa/server/adapters/paystack/charges';
import { createPaystackClient, parsePaystackJson } from '@rumfa/server/adapters/paystack/client';
import { createSmppSender } from '@rumfa/server/adapters/smpp-sender';
import { createSmtpMailer } from '@rumfa/server/adapters/smtp-mailer';
import { describe, expect, onTestFinished, test } from 'vitest';

describe('Paystack', () => {
  test("another charge's refund is not found when the list ignores its transaction filter", async () => {
    const { url, account, stop } = await startPaystack(new MovableClock());
    onTestFinished(stop);
    account.webhookCopies = 0;
    account.filtersRefundsByCharge = false;
    const charges = createChargeGateway(
      createPaystackClient(url, LOCAL_SECRETS.PAYSTACK_SECRET_KEY),
    );
    async function createRefundedCharge(reference: string) {
      await charges.openCheckout({ reference, amountKobo: 100_000, email: 'ada@example.com' });
      await account.pay(reference);
      const chargeId = String(account.records.charges[reference].id);
      return charges.refund({ chargeId, amountKobo: 100_000, reference: `refund-${reference}` });
    }
    const refund = await createRefundedCharge('order-1');
    await createRefundedCharge('order-2');

    expect(
      await charges.findRefunds({ reference: 'refund-unsent', chargeId: refund.chargeId }),
    ).toEqual([refund]);
  });

  test("a refund's 64-bit transaction id keeps every digit", () => {
    const body = '{"id":1,"transaction":9007199254740993,"amount":100,"status":"pending"}';
    expect(parseRefund(parsePaystackJson(body)).chargeId).toBe('9007199254740993');
  });
});

describe('SMPP', () => {
  const PHONE = '+2348030000001';

  async function startGateway() {
    const inbox = new Inbox();
    const gateway = await startSmpp(inbox);
    onTestFinished(async () => void (await gateway.stop()));
    return { inbox, url: gateway.url };
  }

  test.each([
    ['curly punctuation', 'Mama’s Kitchen – Yaba', "Mama's Kitchen - Yaba"],
    ['hooked letters', 'Ɗan Ƙasa', 'Dan Kasa'],
    ['an emoji', 'Suya🔥', 'Suya'],
    ['more than 255 septets', '[]'.repeat(70), '[]'.repeat(70)],
  ])('a text with %s arrives readable', async (_name, text, expectedText) => {
    const { inbox, url } = await startGateway();
    await createSmppSender(url, 'Rumfa').send({ to: PHONE, text });
    expect(inbox.sentTo(PHONE)).toMatchObject([{ text: expectedText }]);
  });

  test('a refused bind is a provider fault', async () => {
    const url = new URL((await startGateway()).url);
    url.password = 'wrong';
    await expect(
      createSmppSender(url.href, 'Rumfa').send({ to: PHONE, text: 'Hello' }),
    ).rejects.toMatchObject({
      provider: 'the SMS gateway',
      detail: expect.stringContaining('bind_transmitter was refused'),
    });
  });
});

test('SMTP with a password sends nothing to a server without STARTTLS', async () => {
  const inbox = new Inbox();
  const server = await startSmtp(inbox);
  onTestFinished(server.stop);
  const mailer = createSmtpMailer(server.url.replace('//', '//rumfa:secret@'), 'hello@rumfa.test');
  await expect(
    mailer.send({ to: 'ada@example.com', subject: 'Code', text: '123456' }),
  ).rejects.toThrow(/STARTTLS/);
  expect(inbox.messages).toEqual([]);
});
