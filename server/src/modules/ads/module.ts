import { adEndpoints as endpoints } from '@rumfa/contract/ads/endpoints';

import type { Module } from '../../platform/module';
import { route } from '../../platform/routes';
import { readAdFunding } from './read-funding';

export const ads: Module = {
  routes: [
    route(endpoints.adFunding, ({ caller }, runtime) => readAdFunding(runtime, caller.businessId)),
  ],
};
