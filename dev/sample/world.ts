import type { NewBusiness } from '@rumfa/contract/businesses/schemas';
import type { Customer } from '@rumfa/contract/marketplace/customer';

import { marketplaceOf, REGULAR_CUSTOMER } from '../actors/customer';
import { foundBusiness, type Merchant, signIn } from '../actors/merchant';
import type { Call } from '../api-client';
import type { Stack } from '../stack';
import { SAMPLE_LOGINS } from './logins';

/** The sample owners, each at their first branch. */
export interface World {
  stack: Stack;
  marketplace: Call;
  restaurant: Merchant;
  /** The restaurant's owner at each of its branches. */
  restaurantBranches: Merchant[];
  salon: Merchant;
  hotel: Merchant;
  stall: Merchant;
}

/** What each file in `stories/` exports by default. Stories use the API as people would. */
export interface Story {
  /** Runs two months ago. */
  setUp?(world: World): Promise<void>;
  /** Runs at 10:00 on each day from then until yesterday. */
  eachDay?(world: World, day: { date: string; daysAgo: number }): Promise<void>;
  /** Runs at the present time. */
  today?(world: World): Promise<void>;
}

export const SAMPLE_CUSTOMERS: Customer[] = [
  REGULAR_CUSTOMER,
  { id: 'customer-chioma', name: 'Chioma Nwosu', phone: '+2348035550112' },
  { id: 'customer-aisha', name: 'Aisha Mohammed', phone: '+2348065550113' },
  { id: 'customer-kelechi', name: 'Kelechi Obi', phone: '+442079460114' },
  { id: 'customer-yetunde', name: 'Yetunde Ọlátúnjí', phone: '+2348055550115' },
  { id: 'customer-marta', name: 'Marta Lindqvist', email: 'marta@example.com' },
  { id: 'customer-efe', name: 'Efe Omoregie', phone: '+2348095550116' },
];

/** Takes turns through a list, so that sample data varies and is the same on every machine. */
export function inTurn<Item>(items: readonly Item[], turn: number): Item {
  const item = items[turn % items.length];
  if (item === undefined) throw new Error('There is nothing to take turns over');
  return item;
}

export async function foundWorld(stack: Stack): Promise<World> {
  async function found(
    login: keyof typeof SAMPLE_LOGINS,
    details?: Partial<NewBusiness>,
  ): Promise<Merchant> {
    const { phone, name } = SAMPLE_LOGINS[login];
    return foundBusiness(await signIn(stack, { phone }, name), details);
  }

  const stall = await found('stall', {
    name: 'Mai Suya Spot',
    description: 'Suya and kilishi off the coals, from dusk until late.',
    phone: '0806 555 0400',
    location: {
      address: 'Opposite the post office, Herbert Macaulay Way',
      area: 'Yaba, Lagos',
      lat: 6.509,
      lng: 3.378,
    },
  });
  const hotel = await found('hotel', {
    name: 'Zuma View Suites',
    category: 'hotel',
    description: 'Fourteen quiet rooms with breakfast and steady power.',
    phone: '0809 555 0300',
    location: { address: '22 Gana Street', area: 'Maitama, Abuja, FCT', lat: 9.088, lng: 7.497 },
  });
  const salon = await found('salon', {
    name: 'Irun Studio',
    category: 'salon',
    description: 'Braids, natural hair care and nails.',
    phone: '0805 555 0200',
    location: {
      address: '31 Adeniran Ogunsanya Street',
      area: 'Surulere, Lagos',
      lat: 6.499,
      lng: 3.353,
    },
  });
  // Last, because `npm run customer` visits the newest business unless told otherwise.
  const restaurant = await found('restaurant');
  return {
    stack,
    marketplace: marketplaceOf(stack),
    restaurant,
    restaurantBranches: [restaurant],
    salon,
    hotel,
    stall,
  };
}
