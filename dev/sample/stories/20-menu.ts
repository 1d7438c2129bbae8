import { catalogueEndpoints } from '@rumfa/contract/products/catalogue-endpoints';
import { productEndpoints } from '@rumfa/contract/products/endpoints';

import { uploadIllustration } from '../../actors/media';
import type { Merchant } from '../../actors/merchant';
import { addProduct } from '../../actors/products';
import { DISH_ILLUSTRATIONS } from '../menu/dish-illustrations';
import { type Dish, GRILL_DISHES, RESTAURANT_DISHES } from '../menu/dishes';
import type { Story } from '../world';

async function addDish(
  url: string,
  merchant: Merchant,
  { illustration, ...fields }: Dish,
): Promise<void> {
  const photoUrl = await uploadIllustration(
    { url, token: merchant.token },
    DISH_ILLUSTRATIONS[illustration],
  );
  await addProduct(merchant, { ...fields, images: [photoUrl] });
}

/** A copy starts each tracked count at 0, so the target's stock is entered afterwards. */
async function copyMenu({ call, branchId }: Merchant, targetBranchId: string): Promise<void> {
  await call(catalogueEndpoints.catalogueCopy, { branchId, body: { targetBranchId } });
  const { items } = await call(productEndpoints.productList, {
    branchId: targetBranchId,
    query: { stockLevel: 'low' },
  });
  for (const product of items) {
    const stock = RESTAURANT_DISHES.find(({ name }) => name === product.name)?.stock;
    await call(productEndpoints.productUpdate, {
      branchId: targetBranchId,
      productId: product.id,
      body: { stock },
    });
  }
}

const menu: Story = {
  async setUp({ stack, restaurant, restaurantBranches, stall }) {
    await Promise.all([
      ...RESTAURANT_DISHES.map((dish) => addDish(stack.url, restaurant, dish)),
      ...GRILL_DISHES.map((dish) => addDish(stack.url, stall, dish)),
    ]);
    for (const { branchId } of restaurantBranches)
      if (branchId !== restaurant.branchId) await copyMenu(restaurant, branchId);
  },
};
export default menu;
