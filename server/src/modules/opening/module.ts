import { openingEndpoints as endpoints } from '@rumfa/contract/opening/endpoints';

import type { Module } from '../../platform/module';
import { changeRoute } from '../../platform/routes';
import { closeBranch } from './close-branch';
import { openBranch } from './open-branch';

export const opening: Module = {
  routes: [
    changeRoute(endpoints.branchOpen, ({ params, body }, tx) =>
      openBranch(tx, params.branchId, body.tickedIds),
    ),
    changeRoute(endpoints.branchClose, ({ params }, tx) => closeBranch(tx, params.branchId)),
  ],
};
