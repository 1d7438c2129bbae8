import type { ProductFields } from '@rumfa/contract/products/schemas';

import { createOptionGroup, createVariation } from '../../actors/products';
import type { DISH_ILLUSTRATIONS } from './dish-illustrations';

export type Dish = Partial<ProductFields> & {
  name: string;
  illustration: keyof typeof DISH_ILLUSTRATIONS;
};

const PORTIONS = [createVariation('Regular'), createVariation('Large', 120_000)];
const PROTEIN = createOptionGroup(
  'Protein',
  { minChoices: 1, maxChoices: 1 },
  { Beef: 0, Chicken: 80_000, 'Goat meat': 120_000, Fish: 100_000 },
);
const SIDES = createOptionGroup(
  'Sides',
  { minChoices: 0, maxChoices: 2 },
  { Plantain: 70_000, Coleslaw: 50_000, 'Boiled egg': 40_000 },
);
const SWALLOW = createOptionGroup(
  'Swallow',
  { minChoices: 1, maxChoices: 1 },
  { Eba: 0, Semo: 0, 'Pounded yam': 50_000 },
);

function assignCategory(categoryName: string, dishes: Dish[]): Dish[] {
  return dishes.map((dish) => ({ ...dish, categoryName }));
}

export const RESTAURANT_DISHES = [
  ...assignCategory('Rice', [
    {
      name: 'Party jollof',
      illustration: 'jollof',
      priceKobo: 350_000,
      variations: PORTIONS,
      optionGroups: [PROTEIN, SIDES],
    },
    {
      name: 'Fried rice',
      illustration: 'friedRice',
      priceKobo: 380_000,
      variations: PORTIONS,
      optionGroups: [PROTEIN, SIDES],
    },
    { name: 'Ofada rice', illustration: 'ofada', priceKobo: 420_000, optionGroups: [SIDES] },
    { name: 'Coconut rice', illustration: 'coconutRice', priceKobo: 450_000 },
  ]),
  ...assignCategory('Soups', [
    {
      name: 'Egusi soup',
      illustration: 'egusi',
      priceKobo: 480_000,
      optionGroups: [SWALLOW, PROTEIN],
    },
    {
      name: 'Ẹ̀fọ́ rírò',
      illustration: 'efoRiro',
      priceKobo: 450_000,
      optionGroups: [SWALLOW, PROTEIN],
    },
    { name: 'Àmàlà and ewédú', illustration: 'amala', priceKobo: 400_000, optionGroups: [PROTEIN] },
    { name: 'Goat pepper soup', illustration: 'pepperSoup', priceKobo: 500_000 },
  ]),
  ...assignCategory('Grills', [
    { name: 'Peppered turkey', illustration: 'turkey', priceKobo: 300_000, stock: 2 },
    { name: 'Beef suya', illustration: 'suya', priceKobo: 280_000 },
    { name: 'Asun', illustration: 'asun', priceKobo: 420_000, stock: 18 },
    {
      name: 'Grilled croaker',
      illustration: 'croaker',
      priceKobo: 850_000,
      variations: [createVariation('Medium'), createVariation('Large', 300_000)],
    },
  ]),
  ...assignCategory('Beans', [
    { name: 'Ẹ̀wà àgọ̀yìn', illustration: 'beans', priceKobo: 250_000, optionGroups: [SIDES] },
    { name: 'Moi moi', illustration: 'moiMoi', priceKobo: 80_000 },
    { name: 'Àkàrà', illustration: 'akara', priceKobo: 120_000 },
  ]),
  ...assignCategory('Snacks', [
    { name: 'Dodo', illustration: 'dodo', priceKobo: 100_000 },
    {
      name: 'Puff-puff',
      illustration: 'puffPuff',
      priceKobo: 100_000,
      variations: [createVariation('10 pieces'), createVariation('20 pieces', 80_000)],
    },
    { name: 'Meat pie', illustration: 'meatPie', priceKobo: 120_000, stock: 24 },
  ]),
  ...assignCategory('Drinks', [
    {
      name: 'Zobo',
      illustration: 'zobo',
      priceKobo: 100_000,
      variations: [createVariation('50 cl'), createVariation('1 litre', 80_000)],
    },
    { name: 'Chapman', illustration: 'chapman', priceKobo: 200_000 },
  ]),
];

export const GRILL_DISHES = [
  ...assignCategory('Grills', [
    { name: 'Beef suya', illustration: 'suya', priceKobo: 200_000 },
    { name: 'Chicken suya', illustration: 'turkey', priceKobo: 250_000 },
    { name: 'Ram suya', illustration: 'asun', priceKobo: 300_000 },
  ]),
  ...assignCategory('Drinks', [{ name: 'Kunu', illustration: 'kunu', priceKobo: 70_000 }]),
];
