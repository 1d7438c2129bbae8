import { collectionEndpoints as endpoints } from '@rumfa/contract/collections/endpoints';

import type { Module } from '../../platform/module';
import { route } from '../../platform/routes';
import { transact } from '../../platform/runtime';
import { cancelCollection } from './cancel-collection';
import { createCollection } from './create-collection';
import { listCollections, readCollection } from './queries';

export const collections: Module = {
  routes: [
    route(endpoints.collectionList, ({ params, query }, runtime) =>
      listCollections(runtime, params.branchId, query),
    ),
    route(endpoints.collectionDetail, ({ params }, runtime) => readCollection(runtime, params)),
    route(endpoints.collectionCreate, async ({ caller: { branchId, userName }, body }, runtime) => {
      await transact(runtime, (tx) =>
        createCollection(tx, {
          ...body,
          branchId,
          source: 'counter',
          requestedBy: userName,
          payerEmail: null,
        }),
      );
      return readCollection(runtime, { branchId, collectionId: body.id });
    }),
    route(endpoints.collectionCancel, async ({ params }, runtime) => {
      await transact(runtime, (tx) => cancelCollection(tx, params));
      return readCollection(runtime, params);
    }),
  ],
};
