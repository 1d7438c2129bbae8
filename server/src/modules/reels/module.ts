import { reelEndpoints as endpoints } from '@rumfa/contract/reels/endpoints';

import type { Module } from '../../platform/module';
import { changeRoute, OK, route } from '../../platform/routes';
import { createReel } from './create-reel';
import { processReelJob } from './process-reel';
import { listReels, loadLinkedReel, readReel } from './queries';
import { removeReel } from './remove-reel';

export const reels: Module = {
  routes: [
    route(endpoints.reelList, ({ params, query }, runtime) =>
      listReels(runtime, params.branchId, query),
    ),
    route(endpoints.reelDetail, ({ params }, runtime) => readReel(runtime, params)),
    changeRoute(endpoints.reelCreate, async ({ caller, body }, tx) =>
      loadLinkedReel(tx, await createReel(tx, caller, body)),
    ),
    changeRoute(endpoints.reelRemove, async ({ caller, params }, tx) => {
      await removeReel(tx, caller, params.reelId);
      return OK;
    }),
  ],
  jobs: [processReelJob],
};
