import { expect, test } from 'vitest';

import { readSettings } from './settings';

test('every missing setting is named at once', () => {
  expect(() => readSettings({ APP_SECRET: 'short', MEDIA_DIR: '' })).toThrow(
    /DATABASE_URL.*PUBLIC_URL.*APP_SECRET: needs at least 32.*SMTP_URL.*MAIL_FROM.*PAYSTACK_SECRET_KEY.*MARKETPLACE_API_KEY.*MEDIA_DIR/s,
  );
});

test('DELIVERY_PARTNERS must be valid JSON', () => {
  expect(() => readSettings({ DELIVERY_PARTNERS: 'acme' })).toThrow(
    'DELIVERY_PARTNERS: must be valid JSON',
  );
});

test("a delivery partner's missing field is named", () => {
  expect(() => readSettings({ DELIVERY_PARTNERS: '[{"id":"acme"}]' })).toThrow(
    'DELIVERY_PARTNERS.0.webhookSecret: is missing',
  );
});
