import { randomUUID } from 'node:crypto';

import { addressEndpoints } from '@rumfa/contract/addresses/endpoints';
import { businessEndpoints } from '@rumfa/contract/businesses/endpoints';
import { homeEndpoints } from '@rumfa/contract/home/endpoints';
import { openingEndpoints } from '@rumfa/contract/opening/endpoints';
import { foundBusiness, signIn } from '@rumfa/dev/actors/merchant';
import { expect, test } from 'vitest';

import { newContact, newOwner } from '../support/shop';
import { outcomesOf, serverForTests } from './harness';

const stack = await serverForTests();

test('a new business has one closed branch, three required checks and no revenue', async () => {
  const { call, branchId } = await newOwner(stack);
  const branch = await call(businessEndpoints.branchDetail, { branchId });
  expect(branch).toMatchObject({
    name: 'Lekki Phase 1',
    status: 'closed',
    phone: '+2348035550100',
  });
  expect(branch.readinessItems.map((item) => item.required)).toEqual([true, true, true]);
  expect(await call(homeEndpoints.dashboard, { branchId })).toMatchObject({
    today: { takingsKobo: 0, netKobo: 0, sales: 0 },
    waitingOrders: [],
  });
});

test('a repeated request makes one business, and no one else can claim its id', async () => {
  const person = await signIn(stack, newContact());
  const id = randomUUID();
  const [first, second] = await Promise.all([
    foundBusiness(person, { id }),
    foundBusiness(person, { id }),
  ]);
  expect(second.branchId).toBe(first.branchId);
  expect((await person.call(businessEndpoints.accountDetail, {})).workplaces).toHaveLength(1);
  await expect(newOwner(stack, { id })).rejects.toMatchObject({ code: 'id_taken' });
});

test('one account cannot own an eleventh business', async () => {
  const person = await signIn(stack, newContact());
  const outcomes = await outcomesOf(Array.from({ length: 11 }, () => foundBusiness(person)));
  expect(outcomes.filter((outcome) => outcome !== 'ok')).toEqual(['business_limit']);
});

test('opening needs every required item, and names the one that is missing', async () => {
  const { call, branchId } = await newOwner(stack);
  const ids = (await call(businessEndpoints.branchDetail, { branchId })).readinessItems.map(
    ({ id }) => id,
  );
  const open = (tickedIds) => call(openingEndpoints.branchOpen, { branchId, body: { tickedIds } });
  await expect(open(ids.slice(0, 2))).rejects.toThrow('Payment device ready');
  expect(await open(ids)).toMatchObject({ status: 'open', closesAt: '2027-03-01T21:00:00.000Z' });
});

test.each([
  ['lekki ph', 'Lekki Phase 1'],
  ['ÌBÀDÀN', 'Ibadan'],
  ['12 Allen Avenue, Ikeja', 'Ikeja'],
  ['wuse 2 abuja', 'Wuse 2'],
])('the address search for "%s" leads with %s', async (search, name) => {
  const { call } = await signIn(stack, newContact());
  const { places } = await call(addressEndpoints.placeSearch, { query: { search } });
  expect(places[0].name).toBe(name);
});

test('a position is named after the nearest known place', async () => {
  const { call } = await signIn(stack, newContact());
  expect(
    await call(addressEndpoints.placeNearest, { query: { lat: 9.09, lng: 7.496 } }),
  ).toMatchObject({ name: 'Maitama', approximate: true });
});
