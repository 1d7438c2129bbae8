import { formatNaira } from '@rumfa/contract/core/money';
import type { OrderSummary } from '@rumfa/contract/orders/schemas';
import { type ReactNode, useEffect, useState } from 'react';
import { Pressable, View } from 'react-native';

import { AcceptOrderSheet } from '@/components/shared/orders/AcceptOrderSheet';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useIsForeground } from '@/hooks/use-is-foreground';
import { useIsOnline } from '@/hooks/use-is-online';
import { useOpenInBranch } from '@/hooks/use-open-in-branch';
import { useOtherWorkplace, useWorkplace } from '@/hooks/use-workplace';
import { usePorts } from '@/lib/ports/ports-context';

import { useWaitingOrder } from './use-waiting-order';

/** Android freezes timers and polling in the background, where nothing would stop the alarm. */
function useAlarm(shouldRing: boolean): void {
  const { alarm } = usePorts();
  const isRinging = useIsForeground() && shouldRing;
  useEffect(() => (isRinging ? alarm.startRinging() : undefined), [alarm, isRinging]);
}

/** Shows the most urgent paid order on every page, and rings until it is answered or lapses. */
export function WaitingOrderBanner(): ReactNode {
  const isOnline = useIsOnline();
  const { order, otherOrderCount, shouldRing } = useWaitingOrder();
  const currentWorkplace = useWorkplace();
  const otherWorkplace = useOtherWorkplace(order?.branchId);
  const openInBranch = useOpenInBranch();
  const [orderToAccept, setOrderToAccept] = useState<OrderSummary | null>(null);
  const [silencedOrderId, setSilencedOrderId] = useState<string | null>(null);

  // An order cannot be answered offline, so only then can the alarm be silenced.
  const isSilenced = !isOnline && order?.id === silencedOrderId;
  useAlarm(shouldRing && !isSilenced);

  return (
    <>
      {order && (
        <View
          aria-live="assertive"
          className="flex-row items-center gap-3 bg-brand py-1.5 pl-5 pr-3"
        >
          <Pressable
            role="button"
            onPress={() => openInBranch(otherWorkplace ?? currentWorkplace, `/orders/${order.id}`)}
            className="min-h-[44px] flex-1 flex-row items-center gap-3 active:opacity-60"
          >
            <Icon name="notifications" />
            <View className="flex-1">
              <Text variant="heading" numberOfLines={1}>
                New order #{order.number}
              </Text>
              <Text variant="label" color="ink" numberOfLines={1}>
                {otherWorkplace ? `At ${otherWorkplace.branchName}` : formatNaira(order.totalKobo)}{' '}
                · {otherOrderCount > 0 ? `${otherOrderCount} more waiting` : order.customerName}
              </Text>
            </View>
          </Pressable>
          {isOnline && (
            <Button
              label="Accept"
              accessibleLabel={`Accept order #${order.number}`}
              shape="compactPill"
              fill="dark"
              onPress={() => setOrderToAccept(order)}
            />
          )}
          {!isOnline && !isSilenced && (
            <Button
              label="Silence"
              shape="compactPill"
              fill="dark"
              onPress={() => setSilencedOrderId(order.id)}
            />
          )}
        </View>
      )}
      {orderToAccept && (
        <AcceptOrderSheet order={orderToAccept} onClose={() => setOrderToAccept(null)} />
      )}
    </>
  );
}
