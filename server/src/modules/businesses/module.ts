import { businessEndpoints as endpoints } from '@rumfa/contract/businesses/endpoints';

import type { Module } from '../../platform/module';
import { changeRoute, OK, route } from '../../platform/routes';
import { changeUser } from '../identity/users';
import { createBusiness } from './create-business';
import { readBranch, readBusiness } from './queries';
import { updateBranchProfile, updateBusinessProfile } from './update-profile';

export const businesses: Module = {
  routes: [
    changeRoute(endpoints.businessCreate, ({ caller, body }, tx) =>
      createBusiness(tx, caller.userId, body),
    ),
    route(endpoints.businessDetail, ({ caller }, runtime) =>
      readBusiness(runtime, caller.businessId),
    ),
    changeRoute(endpoints.businessUpdate, ({ caller, body }, tx) =>
      updateBusinessProfile(tx, caller, body),
    ),
    route(endpoints.branchDetail, ({ caller }, runtime) => readBranch(runtime, caller.branchId)),
    changeRoute(endpoints.branchUpdate, ({ caller, body }, tx) =>
      updateBranchProfile(tx, caller, body),
    ),
    changeRoute(endpoints.branchVisit, async ({ caller }, tx) => {
      await changeUser(tx, caller.userId, { lastBranchId: caller.branchId });
      return OK;
    }),
  ],
};
