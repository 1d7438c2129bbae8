import { useNotificationMarkRead } from '@/lib/endpoints/notifications';
import { canOpenTarget, getTargetHref } from '@/lib/notification-targets';
import type { NotificationPayload } from '@/lib/ports/notifications';
import { showToast } from '@/lib/toast';

import { useOpenInBranch } from './use-open-in-branch';
import { useAccount, useWorkplace } from './use-workplace';

/** Returns a function that marks a notification as read and opens its target in the target's branch. */
export function useOpenNotification(): (notification: NotificationPayload) => void {
  const { workplaces } = useAccount();
  const currentWorkplace = useWorkplace();
  const openInBranch = useOpenInBranch();
  const markRead = useNotificationMarkRead();

  return (notification) => {
    // A failure only leaves the notification unread, so it is not reported.
    void markRead.mutate({ notificationId: notification.id }, () => undefined);
    const workplace = [currentWorkplace, ...workplaces].find((candidate) =>
      canOpenTarget(candidate, notification),
    );
    if (workplace) openInBranch(workplace, getTargetHref(notification));
    else showToast('caution', 'That branch is archived, or you no longer have access to this.');
  };
}
