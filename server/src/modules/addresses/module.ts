import { addressEndpoints as endpoints } from '@rumfa/contract/addresses/endpoints';

import type { Module } from '../../platform/module';
import { route } from '../../platform/routes';
import { nearestPlace, searchPlaces } from './places';

export const addresses: Module = {
  routes: [
    route(endpoints.placeSearch, ({ query }) => ({ places: searchPlaces(query.search) })),
    route(endpoints.placeNearest, ({ query }) => nearestPlace(query)),
  ],
};
