import { publicPageEndpoints as endpoints } from '@rumfa/contract/public-pages/endpoints';

import type { Module } from '../../platform/module';
import { route } from '../../platform/routes';
import { servePages } from '../../platform/web-pages';
import { addPageRoutes } from './page-routes';
import { readPageLink } from './storefront';

export const publicPages: Module = {
  routes: [
    route(endpoints.branchPageLink, ({ params }, runtime) =>
      readPageLink(runtime, params.branchId),
    ),
    route(endpoints.listingPageLink, ({ params }, runtime) =>
      readPageLink(runtime, params.branchId),
    ),
    servePages(addPageRoutes),
  ],
};
