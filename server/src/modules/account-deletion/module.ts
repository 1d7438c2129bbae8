import { accountDeletionEndpoints as endpoints } from '@rumfa/contract/account-deletion/endpoints';

import type { Module } from '../../platform/module';
import { changeRoute, OK, route } from '../../platform/routes';
import { listOwnedBusinesses } from '../businesses/queries';
import { checkDeletion } from './check-deletion';
import { deleteAccount } from './delete-account';
import { eraseBusinessJob } from './erase-business';

export const accountDeletion: Module = {
  routes: [
    route(endpoints.accountDeletionCheck, async ({ caller }, runtime) =>
      checkDeletion(runtime, await listOwnedBusinesses(runtime, caller.userId)),
    ),
    changeRoute(endpoints.accountDelete, async ({ caller, body }, tx) => {
      await deleteAccount(tx, caller.userId, body.forfeitKobo);
      return OK;
    }),
  ],
  jobs: [eraseBusinessJob],
};
