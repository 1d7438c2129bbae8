import { SECOND_MS } from '@rumfa/contract/core/lagos-time';
import { formatNaira } from '@rumfa/contract/core/money';
import type { OrderSummary } from '@rumfa/contract/orders/schemas';
import { router } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { Pressable, View } from 'react-native';

import { AcceptOrderSheet } from '@/components/shared/orders/AcceptOrderSheet';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useIsOnline } from '@/hooks/use-is-online';
import { useServerTime } from '@/hooks/use-server-time';
import { useWorkplace } from '@/hooks/use-workplace';
import { useDashboard } from '@/lib/endpoints/home';
import { usePorts } from '@/lib/ports/ports-context';

const DEADLINE_CHECK_INTERVAL_MS = 5 * SECOND_MS;

function useAlarm(shouldRing: boolean): void {
  const { alarm } = usePorts();
  useEffect(() => (shouldRing ? alarm.startRinging() : undefined), [alarm, shouldRing]);
}

/** Shows the most urgent paid order on every page, and rings until it is answered or lapses. */
export function WaitingOrderBanner(): ReactNode {
  const { branchId } = useWorkplace();
  const isOnline = useIsOnline();
  const now = useServerTime(DEADLINE_CHECK_INTERVAL_MS);
  const dashboard = useDashboard({ branchId }).data;
  const [orderToAccept, setOrderToAccept] = useState<OrderSummary | null>(null);
  const [silencedOrderId, setSilencedOrderId] = useState<string | null>(null);

  const order = dashboard?.waitingOrders.find(
    ({ acceptBy }) => acceptBy && Date.parse(acceptBy) > now,
  );
  const otherOrderCount = (dashboard?.orderCounts.new ?? 0) - 1;
  // An order cannot be answered offline, so only then can the alarm be silenced.
  const isSilenced = !isOnline && order?.id === silencedOrderId;
  useAlarm(order !== undefined && !isSilenced);

  return (
    <>
      {order && (
        <View
          aria-live="assertive"
          className="flex-row items-center gap-3 bg-brand py-1.5 pl-5 pr-3"
        >
          <Pressable
            role="button"
            onPress={() => router.navigate(`/orders/${order.id}`)}
            className="min-h-[44px] flex-1 flex-row items-center gap-3 active:opacity-60"
          >
            <Icon name="notifications" />
            <View className="flex-1">
              <Text variant="heading" numberOfLines={1}>
                New order #{order.number}
              </Text>
              <Text variant="label" color="ink" numberOfLines={1}>
                {formatNaira(order.totalKobo)} ·{' '}
                {otherOrderCount > 0 ? `${otherOrderCount} more waiting` : order.customerName}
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
