import { expect, test } from 'vitest';

import { parsePaystackJson } from './client';
import { parseLostDispute } from './disputes';

test('a 64-bit dispute id keeps every digit', () => {
  const body =
    '{"id":18446744073709551615,"resolution":"merchant-accepted","refund_amount":5000,"transaction":{"reference":"order-1"}}';
  expect(parseLostDispute(parsePaystackJson(body))?.id).toBe('18446744073709551615');
});
