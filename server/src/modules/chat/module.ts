import { chatEndpoints as endpoints } from '@rumfa/contract/chat/endpoints';
import { chatRead, chatSend } from '@rumfa/contract/chat/events';
import { customerChatEndpoints as customerEndpoints } from '@rumfa/contract/chat/marketplace-endpoints';

import type { Module } from '../../platform/module';
import { changeRoute, OK, route } from '../../platform/routes';
import { transact } from '../../platform/runtime';
import { onSocket } from '../../platform/sockets';
import { acceptUploads } from '../../platform/uploads';
import { storePhoto } from '../media/store-photo';
import { markReadByBranch, markReadByCustomer } from './mark-read';
import { openPurchaseThread } from './open-thread';
import {
  countUnreadMessages,
  listBranchThreads,
  listCustomerThreads,
  listMessages,
  readThread,
} from './queries';
import { sendBranchMessage, sendCustomerMessage } from './send-message';

const merchantRoutes = [
  route(endpoints.chatSummary, async ({ params }, runtime) => ({
    unreadCount: await countUnreadMessages(runtime, params.branchId),
  })),
  route(endpoints.chatThreadList, ({ params, query }, runtime) =>
    listBranchThreads(runtime, params.branchId, query),
  ),
  changeRoute(endpoints.chatThreadOpen, ({ params, body }, tx) =>
    openPurchaseThread(tx, params.branchId, body.purchase),
  ),
  route(endpoints.chatThreadDetail, ({ params }, runtime) => readThread(runtime, params)),
  route(endpoints.chatMessageList, ({ params, query }, runtime) =>
    listMessages(runtime, params, query),
  ),
  route(endpoints.chatMessageSend, ({ caller, params, body }, runtime) =>
    sendBranchMessage(runtime, caller, params.threadId, body),
  ),
  changeRoute(endpoints.chatThreadMarkRead, async ({ params, body }, tx) => {
    await markReadByBranch(tx, params, body.sequence);
    return OK;
  }),
];

const marketplaceRoutes = [
  acceptUploads(
    route(customerEndpoints.customerPhotoUpload, async ({ request }, runtime) => ({
      url: await storePhoto(runtime, request, { userId: null, isPrivate: true }),
    })),
  ),
  route(customerEndpoints.customerMessageSend, ({ body }, runtime) =>
    sendCustomerMessage(runtime, body),
  ),
  route(customerEndpoints.customerThreadList, ({ query }, runtime) =>
    listCustomerThreads(runtime, query),
  ),
  route(customerEndpoints.customerMessageList, ({ params, query }, runtime) =>
    listMessages(runtime, params, query),
  ),
  changeRoute(customerEndpoints.customerThreadMarkRead, async ({ params, body }, tx) => {
    await markReadByCustomer(tx, params, body.sequence);
    return OK;
  }),
];

export const chat: Module = {
  routes: [...merchantRoutes, ...marketplaceRoutes],
  socketHandlers: [
    onSocket(chatSend, ({ caller, payload }, runtime) =>
      sendBranchMessage(runtime, caller, payload.threadId, payload),
    ),
    onSocket(chatRead, async ({ payload }, runtime) => {
      await transact(runtime, (tx) => markReadByBranch(tx, payload, payload.sequence));
      return OK;
    }),
  ],
};
