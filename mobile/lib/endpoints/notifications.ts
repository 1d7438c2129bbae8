import { notificationEndpoints as endpoints } from '@rumfa/contract/notifications/endpoints';

import { defineMutation } from '@/lib/store/define-mutation';
import { definePagedQuery } from '@/lib/store/define-paged-query';
import { defineQuery } from '@/lib/store/define-query';

export const useNotificationSummary = defineQuery(endpoints.notificationSummary, ['notification'], {
  offlinePriority: 'high',
});
export const useNotificationList = definePagedQuery(endpoints.notificationList, ['notification']);
export const useNotificationMarkRead = defineMutation(endpoints.notificationMarkRead, [
  'notification',
]);
export const useNotificationMarkAllRead = defineMutation(endpoints.notificationMarkAllRead, [
  'notification',
]);
