import { openingEndpoints as endpoints } from '@rumfa/contract/opening/endpoints';

import type { Module } from '../../platform/module';
import { changeRoute } from '../../platform/routes';
import { autoCloseBranchJob } from './auto-close-branch';
import { closeBranch } from './close-branch';
import { openBranch } from './open-branch';
import { pauseBranch, resumeBranch } from './pause-branch';

export const opening: Module = {
  routes: [
    changeRoute(endpoints.branchOpen, ({ params, body }, tx) =>
      openBranch(tx, params.branchId, body.tickedIds),
    ),
    changeRoute(endpoints.branchClose, ({ params }, tx) => closeBranch(tx, params.branchId)),
    changeRoute(endpoints.branchPause, ({ params, body }, tx) =>
      pauseBranch(tx, params.branchId, body.minutes),
    ),
    changeRoute(endpoints.branchResume, ({ params }, tx) => resumeBranch(tx, params.branchId)),
  ],
  jobs: [autoCloseBranchJob],
};
