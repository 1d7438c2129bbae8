import { notFound } from '@rumfa/contract/core/refusal';
import {
  getBranchPath,
  getBusinessPath,
  getPayPath,
  getReceiptPath,
} from '@rumfa/contract/public-pages/paths';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

import { getIpKey, type RateLimit } from '../../platform/rate-limit';
import type { Runtime } from '../../platform/runtime';
import { sendPage } from '../../platform/web-pages';
import { listBranches } from '../businesses/queries';
import { renderBranchPage } from './branch-page';
import { renderBusinessPage } from './business-page';
import { CATALOGUES } from './catalogue';
import { renderCataloguePage } from './catalogue-page';
import { handlePayForm, handlePayLink, handleReceipt } from './payment-handlers';
import { resolveBusiness, resolveStorefront } from './storefront';

/** Per IP address. It is high because a mobile carrier puts many phones behind one address. */
const PAGE_REQUEST_LIMIT: RateLimit = { name: 'public-page', times: 240, perMinutes: 1 };

const ROUTE_OPTIONS = { config: { access: 'public' }, schema: { hide: true } } as const;
const BRANCH_ROUTE = getBranchPath(':qrSlug', ':branchId');

async function handleBusinessPage(
  runtime: Runtime,
  request: FastifyRequest,
  reply: FastifyReply,
): Promise<FastifyReply> {
  const business = await resolveBusiness(runtime, request.params);
  const branches = (await listBranches(runtime, business.id)).filter(({ archived }) => !archived);
  const [firstBranch] = branches;
  if (!firstBranch) throw notFound('business');
  return branches.length === 1
    ? reply.redirect(getBranchPath(business.qrSlug, firstBranch.id))
    : sendPage(reply, renderBusinessPage(business, branches));
}

export function addPageRoutes(http: FastifyInstance, runtime: Runtime): void {
  http.addHook('onRequest', async ({ ip }) =>
    runtime.limiter.spend(PAGE_REQUEST_LIMIT, getIpKey(ip)),
  );

  http.get(getBusinessPath(':qrSlug'), ROUTE_OPTIONS, (request, reply) =>
    handleBusinessPage(runtime, request, reply),
  );
  http.get(BRANCH_ROUTE, ROUTE_OPTIONS, async ({ params }, reply) => {
    const storefront = await resolveStorefront(runtime, params);
    return sendPage(reply, await renderBranchPage(runtime, storefront));
  });
  for (const catalogue of CATALOGUES) {
    http.get(
      `${BRANCH_ROUTE}/${catalogue.pathSegment}`,
      ROUTE_OPTIONS,
      async ({ params, query }, reply) => {
        const storefront = await resolveStorefront(runtime, params);
        return sendPage(reply, await renderCataloguePage(runtime, storefront, catalogue, query));
      },
    );
  }
  http.post(BRANCH_ROUTE, ROUTE_OPTIONS, (request, reply) =>
    handlePayForm(runtime, request, reply),
  );
  http.get(getPayPath(':reference'), ROUTE_OPTIONS, (request, reply) =>
    handlePayLink(runtime, request, reply),
  );
  http.get(getReceiptPath(':reference'), ROUTE_OPTIONS, (request, reply) =>
    handleReceipt(runtime, request, reply),
  );
}
