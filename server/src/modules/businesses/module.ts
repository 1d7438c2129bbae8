import { businessEndpoints as endpoints } from '@rumfa/contract/businesses/endpoints';

import type { Module } from '../../platform/module';
import { changeRoute, OK, route } from '../../platform/routes';
import { changeUser, readUser } from '../identity/users';
import { createBusiness } from './create-business';
import { listWorkplaces, readBranch } from './queries';

export const businesses: Module = {
  routes: [
    route(endpoints.accountDetail, async ({ caller }, runtime) => {
      const user = await readUser(runtime, caller.userId);
      return {
        user,
        lastBranchId: user.lastBranchId,
        workplaces: await listWorkplaces(runtime, user.id),
      };
    }),
    changeRoute(endpoints.businessCreate, ({ caller, body }, tx) =>
      createBusiness(tx, caller.userId, body),
    ),
    route(endpoints.branchDetail, ({ caller }, runtime) => readBranch(runtime, caller.branchId)),
    changeRoute(endpoints.branchVisit, async ({ caller }, tx) => {
      await changeUser(tx, caller.userId, { lastBranchId: caller.branchId });
      return OK;
    }),
  ],
};
