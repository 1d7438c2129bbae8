import { type Stack, startStack } from '@rumfa/dev/stack';
import { getIpKey } from '@rumfa/server/platform/rate-limit';
import { countBy, range } from 'es-toolkit';
import { afterAll, expect, test } from 'vitest';

import { newContact } from '../../support/shop';
import { serverForTests } from '../harness';
import { type RawResponse, sendHttp } from './support/transport';

const stack = await serverForTests();
const { DATABASE_URL, MEDIA_DIR } = stack.server.runtime.settings;
const secondStack = await startStack({ environment: { DATABASE_URL, MEDIA_DIR } });
const proxiedStack = await startStack({
  environment: { DATABASE_URL, MEDIA_DIR, TRUSTED_PROXIES: '127.0.0.1' },
});
afterAll(() => Promise.all([secondStack.stop(), proxiedStack.stop()]));

type HeaderFactory = (requestIndex: number) => Record<string, string>;

/** The addresses in this file are from the documentation ranges, and appear only in headers. */
function createSpoofedHeaders(requestIndex: number): Record<string, string> {
  const ip = `203.0.113.${requestIndex}`;
  return { 'x-forwarded-for': ip, 'x-real-ip': ip, forwarded: `for=${ip}` };
}

async function countStatuses(requests: Promise<RawResponse>[]): Promise<Record<number, number>> {
  return countBy(await Promise.all(requests), ({ status }) => status);
}

/** Requests eight codes at once for one new phone, spread over `stacks`. One IP address may request five. */
function requestCodes(stacks: Stack[], createHeaders: HeaderFactory = () => ({})) {
  const body = JSON.stringify(newContact());
  return countStatuses(
    range(8).map((index) =>
      sendHttp(stacks[index % stacks.length].url, {
        method: 'POST',
        path: '/auth/otp/request',
        headers: { 'content-type': 'application/json', ...createHeaders(index) },
        body,
      }),
    ),
  );
}

test('two servers on one database share a limit', async () => {
  expect(await requestCodes([stack, secondStack])).toEqual({ 200: 5, 429: 3 });
});

test('forwarding headers are ignored by default', async () => {
  expect(await requestCodes([stack], createSpoofedHeaders)).toEqual({ 200: 5, 429: 3 });
});

test('each client of a trusted proxy has its own limit', async () => {
  expect(await requestCodes([proxiedStack], createSpoofedHeaders)).toEqual({ 200: 8 });
});

test('an address that the client prepends to the header of a trusted proxy is ignored', async () => {
  const statusCounts = await requestCodes([proxiedStack], (index) => ({
    'x-forwarded-for': `203.0.113.${index}, 198.51.100.1`,
  }));
  expect(statusCounts).toEqual({ 200: 5, 429: 3 });
});

test('the addresses of one IPv6 /64 share a limit', async () => {
  const statusCounts = await requestCodes([proxiedStack], (index) => ({
    'x-forwarded-for': `2001:db8:0:7:${index}::1`,
  }));
  expect(statusCounts).toEqual({ 200: 5, 429: 3 });
});

test.each([
  ['203.0.113.7', '203.0.113.7'],
  ['::ffff:203.0.113.7', '203.0.113.7'],
  ['2001:db8:1:2:3:4:5:6', '2001:db8:1:2'],
  ['2001:0DB8:0:0:3:4:5:6', '2001:db8:0:0'],
  ['2001:db8::', '2001:db8:0:0'],
])('the rate limit key of %s is %s', (ip, expectedKey) => {
  expect(getIpKey(ip)).toBe(expectedKey);
});

test('a client that varies the server and its headers still gets 240 public pages a minute', async () => {
  const requests = range(250).map((index) =>
    sendHttp([stack, secondStack][index % 2].url, {
      method: 'GET',
      path: '/b/unknown',
      headers: createSpoofedHeaders(index),
    }),
  );
  expect(await countStatuses(requests)).toEqual({ 404: 240, 429: 10 });
});
