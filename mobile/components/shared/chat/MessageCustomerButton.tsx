import type { PurchaseKey } from '@rumfa/contract/marketplace/purchase';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { useIsOnline } from '@/hooks/use-is-online';
import { useWorkplace } from '@/hooks/use-workplace';
import { useChatThreadOpen } from '@/lib/endpoints/chat';

/** Opens the thread with the customer of an order or booking, creating it if there is none. */
export function MessageCustomerButton(
  props: { orderId: string } | { bookingId: string },
): ReactNode {
  const { branchId } = useWorkplace();
  const isOnline = useIsOnline();
  const threadOpen = useChatThreadOpen();
  const purchase: PurchaseKey =
    'orderId' in props
      ? { type: 'order', id: props.orderId }
      : { type: 'booking', id: props.bookingId };

  async function openThread(): Promise<void> {
    const thread = await threadOpen.mutate({ branchId, body: { purchase } });
    if (thread) router.push(`/chats/${thread.id}`);
  }

  return (
    <IconButton
      icon="chatbubble-outline"
      label="Message customer"
      fill="grey"
      disabled={!isOnline || threadOpen.isPending}
      onPress={openThread}
    />
  );
}
