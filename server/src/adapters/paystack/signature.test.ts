import { createHmac } from 'node:crypto';

import { expect, test } from 'vitest';

import { parsePaystackJson } from './client';
import { isSignedByPaystack } from './signature';

const body = Buffer.from('{"event":"charge.success"}');
const settings = { PAYSTACK_SECRET_KEY: 'sk_key', PAYSTACK_WEBHOOK_SECRET: 'whsec_secret' };
const NOW = 1_800_000_000;
const hmac = (key, signed) => createHmac('sha512', key).update(signed).digest('hex');
const accepts = (headers) => isSignedByPaystack({ headers, body }, settings, new Date(NOW * 1000));
const stamped = (at) => ({
  'paystack-signature': `t=${at},v1=old:00,v1=new:${hmac('whsec_secret', `${at}.${body}`)}`,
});

test('a timestamped signature is good for 300 seconds either way', () => {
  expect([-301, -300, 300, 301].map((skew) => accepts(stamped(NOW + skew)))).toEqual([
    false,
    true,
    true,
    false,
  ]);
});

test('with a webhook secret, the older header is not enough', () => {
  expect(accepts({ 'x-paystack-signature': hmac('sk_key', body) })).toBe(false);
});

test('a 64-bit id keeps every digit', () => {
  expect(parsePaystackJson('{"id": 9007199254740993,"note":"\\"id\\":9007199254740993,"}')).toEqual(
    {
      id: '9007199254740993',
      note: '"id":9007199254740993,',
    },
  );
});
