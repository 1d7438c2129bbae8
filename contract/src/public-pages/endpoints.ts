import { z } from 'zod';

import { defineEndpoints } from '../core/endpoint';

const pageLink = { method: 'GET', response: z.object({ url: z.string() }) } as const;

export const publicPageEndpoints = defineEndpoints({
  branchPageLink: {
    ...pageLink,
    path: '/branches/:branchId/page-link',
    access: 'collect',
    summary: "Get the URL that the branch's QR code encodes",
  },
  listingPageLink: {
    ...pageLink,
    path: '/marketplace/branches/:branchId/page-link',
    access: 'marketplace',
    summary: "Get the URL of a branch's public page, for sharing",
  },
});
