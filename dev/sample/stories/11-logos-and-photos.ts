import { uploadIllustration } from '../../actors/media';
import type { Merchant } from '../../actors/merchant';
import { updateBranch, updateBusiness } from '../../actors/profile';
import type { Stack } from '../../stack';
import { renderHotelFront, renderNightStall, renderShopFront } from '../premises/exteriors';
import {
  renderDiningRoom,
  renderGrill,
  renderHotelRoom,
  renderServingCounter,
  renderStylingStations,
} from '../premises/interiors';
import {
  type Brand,
  GRILL_BRAND,
  HOTEL_BRAND,
  renderLogo,
  RESTAURANT_BRAND,
  SALON_BRAND,
} from '../premises/logos';
import { inTurn, type Story } from '../world';

const RESTAURANT_WALL_COLORS = ['#F6C65B', '#8FC7A8'];

async function addLogo({ url }: Stack, owner: Merchant, brand: Brand): Promise<void> {
  const logoUrl = await uploadIllustration({ url, token: owner.token }, renderLogo(brand));
  await updateBusiness(owner, { logoUrl });
}

async function addPhotos({ url }: Stack, owner: Merchant, illustrations: string[]): Promise<void> {
  const photos = await Promise.all(
    illustrations.map((svg) => uploadIllustration({ url, token: owner.token }, svg)),
  );
  await updateBranch(owner, { photos });
}

const logosAndPhotos: Story = {
  async setUp({ stack, restaurant, restaurantBranches, salon, hotel, stall }) {
    await Promise.all([
      addLogo(stack, restaurant, RESTAURANT_BRAND),
      addLogo(stack, salon, SALON_BRAND),
      addLogo(stack, hotel, HOTEL_BRAND),
      addLogo(stack, stall, GRILL_BRAND),
      addPhotos(stack, salon, [
        renderStylingStations(),
        renderShopFront(SALON_BRAND, '#F7CFC4', '#D9E4F7'),
      ]),
      addPhotos(stack, hotel, [renderHotelFront(), renderHotelRoom()]),
      addPhotos(stack, stall, [renderNightStall(), renderGrill()]),
      ...restaurantBranches.map((branch, index) =>
        addPhotos(stack, branch, [
          renderShopFront(RESTAURANT_BRAND, inTurn(RESTAURANT_WALL_COLORS, index), '#BFE3F0'),
          renderDiningRoom(),
          renderServingCounter(),
        ]),
      ),
    ]);
  },
};
export default logosAndPhotos;
