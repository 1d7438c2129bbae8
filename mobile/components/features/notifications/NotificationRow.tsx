import type { notificationSchema, NotificationType } from '@rumfa/contract/notifications/schemas';
import type { ReactNode } from 'react';
import type { z } from 'zod';

import type { GlyphName } from '@/components/ui/Icon';
import { IconDisc } from '@/components/ui/IconDisc';
import { NoticeRow } from '@/components/ui/NoticeRow';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/hooks/use-workplace';
import { formatListTime } from '@/lib/format-list-time';
import { NOTIFICATION_HEADINGS } from '@/lib/notification-targets';

const ICONS: Record<NotificationType, GlyphName> = {
  order: 'receipt-outline',
  booking: 'calendar-outline',
  payment: 'cash-outline',
  payout: 'wallet-outline',
  message: 'chatbubble-outline',
  review: 'star-outline',
  stock: 'cube-outline',
  branch: 'storefront-outline',
  refund: 'arrow-undo-outline',
  ad: 'megaphone-outline',
};

interface NotificationRowProps {
  notification: z.input<typeof notificationSchema>;
  now: number;
  onPress(): void;
}

export function NotificationRow({
  notification: { type, title, branchId, read, createdAt },
  now,
  onPress,
}: NotificationRowProps): ReactNode {
  const { workplaces } = useAccount();
  const workplace = workplaces.find((candidate) => candidate.branchId === branchId);
  return (
    <NoticeRow
      leading={<IconDisc icon={ICONS[type]} tone={read ? 'neutral' : 'brand'} size={36} />}
      title={NOTIFICATION_HEADINGS[type]}
      time={formatListTime(createdAt, now)}
      message={title}
      messageLineCount={4}
      unread={!read}
      onPress={onPress}
    >
      {workplace && workplaces.length > 1 && (
        <Text variant="caption" numberOfLines={1}>
          {workplace.branchName} · {workplace.businessName}
        </Text>
      )}
    </NoticeRow>
  );
}
