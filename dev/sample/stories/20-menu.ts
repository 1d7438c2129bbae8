import { addProduct } from '../../actors/products';
import type { Story } from '../world';

const MENU = [
  { name: 'Party jollof', categoryName: 'Rice', priceKobo: 350_000 },
  { name: 'Ofada rice', categoryName: 'Rice', priceKobo: 420_000 },
  { name: 'Ẹ̀wà àgọ̀yìn', categoryName: 'Beans', priceKobo: 250_000 },
  { name: 'Moi moi', categoryName: 'Sides', priceKobo: 80_000 },
  { name: 'Zobo', categoryName: 'Drinks', priceKobo: 100_000 },
  { name: 'Peppered turkey', categoryName: 'Grills', priceKobo: 300_000, stock: 2 },
];

const GRILL_MENU = [
  { name: 'Beef suya', categoryName: 'Suya', priceKobo: 200_000 },
  { name: 'Chicken suya', categoryName: 'Suya', priceKobo: 250_000 },
  { name: 'Masa', categoryName: 'Sides', priceKobo: 50_000 },
  { name: 'Kunu', categoryName: 'Drinks', priceKobo: 70_000 },
];

const menu: Story = {
  async setUp({ restaurantBranches, stall }) {
    for (const dish of GRILL_MENU) await addProduct(stall, dish);
    for (const branch of restaurantBranches)
      for (const dish of MENU) await addProduct(branch, dish);
  },
};
export default menu;
