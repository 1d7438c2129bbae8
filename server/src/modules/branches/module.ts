import { branchEndpoints as endpoints } from '@rumfa/contract/branches/endpoints';

import type { Module } from '../../platform/module';
import { changeRoute, route } from '../../platform/routes';
import { listBranches } from '../businesses/queries';
import { archiveBranch, restoreBranch } from './archive-branch';
import { createBranch } from './create-branch';

export const branches: Module = {
  routes: [
    route(endpoints.branchList, async ({ caller }, runtime) => ({
      branches: await listBranches(runtime, caller.businessId),
    })),
    changeRoute(endpoints.branchCreate, ({ caller, body }, tx) =>
      createBranch(tx, caller.businessId, body),
    ),
    changeRoute(endpoints.branchArchive, ({ caller }, tx) => archiveBranch(tx, caller)),
    changeRoute(endpoints.branchRestore, ({ caller }, tx) => restoreBranch(tx, caller)),
  ],
};
