import { z } from 'zod';

import { defineEndpoints } from '../core/endpoint';
import { acknowledged } from '../core/fields';
import { pageOf, pageQuery } from '../core/paging';
import { unreadSummarySchema } from '../core/unread-count';
import { notificationSchema } from './schemas';

export const notificationEndpoints = defineEndpoints({
  notificationList: {
    method: 'GET',
    path: '/notifications',
    access: 'user',
    summary: "List the user's notifications from all branches, newest first",
    query: pageQuery,
    response: pageOf(notificationSchema),
  },
  notificationSummary: {
    method: 'GET',
    path: '/notifications/summary',
    access: 'user',
    summary: "Count the user's unread notifications",
    response: unreadSummarySchema,
  },
  notificationMarkRead: {
    method: 'POST',
    path: '/notifications/:notificationId/read',
    access: 'user',
    summary: 'Mark one notification as read',
    response: acknowledged,
  },
  notificationMarkAllRead: {
    method: 'POST',
    path: '/notifications/read',
    access: 'user',
    summary: "Mark all of the user's notifications as read",
    response: acknowledged,
  },
  deviceTokenIssue: {
    method: 'POST',
    path: '/notifications/device-token',
    access: 'user',
    summary: 'Get or create the token to which pushes for this session are addressed',
    response: z.object({ deviceToken: z.string() }),
  },
});
