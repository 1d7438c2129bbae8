import { MAX_UNREAD_COUNT } from '@rumfa/contract/core/unread-count';
import { notificationEndpoints as endpoints } from '@rumfa/contract/notifications/endpoints';

import type { Module } from '../../platform/module';
import { changeRoute, OK, route } from '../../platform/routes';
import { markAllNotificationsRead, markNotificationRead } from './mark-read';
import { issueDeviceToken } from './push';
import { listNotifications, listUnreadSequences } from './queries';

export const notifications: Module = {
  routes: [
    route(endpoints.notificationList, ({ caller, query }, runtime) =>
      listNotifications(runtime, caller.userId, query),
    ),
    route(endpoints.notificationSummary, async ({ caller }, runtime) => {
      const sequences = await listUnreadSequences(runtime, caller.userId, MAX_UNREAD_COUNT);
      return { unreadCount: sequences.length };
    }),
    changeRoute(endpoints.notificationMarkRead, async ({ caller, params }, tx) => {
      await markNotificationRead(tx, caller.userId, params.notificationId);
      return OK;
    }),
    changeRoute(endpoints.notificationMarkAllRead, async ({ caller }, tx) => {
      await markAllNotificationsRead(tx, caller.userId);
      return OK;
    }),
    changeRoute(endpoints.deviceTokenIssue, async ({ caller }, tx) => ({
      deviceToken: await issueDeviceToken(tx, caller.sessionId),
    })),
  ],
};
