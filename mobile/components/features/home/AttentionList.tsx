import { formatNaira } from '@rumfa/contract/core/money';
import { countOf } from '@rumfa/contract/core/words';
import type { Dashboard } from '@rumfa/contract/home/endpoints';
import { countUnits } from '@rumfa/contract/orders/edit-rules';
import type { OrderSummary } from '@rumfa/contract/orders/schemas';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { MutationButton } from '@/components/shared/MutationButton';
import { AcceptCountdown } from '@/components/shared/orders/AcceptCountdown';
import { AcceptOrderSheet } from '@/components/shared/orders/AcceptOrderSheet';
import { IconDisc } from '@/components/ui/IconDisc';
import { LinkRow } from '@/components/ui/LinkRow';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';

const ORDER_STAGES = [
  { tab: 'preparing', icon: 'flame-outline', label: 'in preparation' },
  { tab: 'ready', icon: 'bag-check-outline', label: 'ready to go' },
] as const;

export function AttentionList({
  dashboard: { waitingOrders, orderCounts, lowStock },
  pendingBookingCount,
}: {
  dashboard: Dashboard;
  pendingBookingCount: number;
}): ReactNode {
  const [orderToAccept, setOrderToAccept] = useState<OrderSummary | null>(null);
  const activeStages = ORDER_STAGES.filter(({ tab }) => orderCounts[tab] > 0);
  const isEmpty =
    waitingOrders.length === 0 &&
    activeStages.length === 0 &&
    lowStock.length === 0 &&
    pendingBookingCount === 0;

  return (
    <Section title="Needs you">
      {waitingOrders.map((order) => (
        <Row
          key={order.id}
          title={`Order #${order.number}`}
          caption={countOf(countUnits(order.items), 'item')}
          leading={order.acceptBy !== null && <AcceptCountdown acceptBy={order.acceptBy} />}
          control={
            <MutationButton
              label="Accept"
              shape="compactPill"
              onPress={() => setOrderToAccept(order)}
            />
          }
          onPress={() => router.push(`/orders/${order.id}`)}
        >
          <Text variant="strong" numberOfLines={1} adjustsFontSizeToFit>
            {formatNaira(order.totalKobo)}
          </Text>
        </Row>
      ))}
      {pendingBookingCount > 0 && (
        <LinkRow
          icon="calendar-outline"
          title={countOf(pendingBookingCount, 'booking request')}
          caption="Confirm or decline"
          onPress={() => router.push('/bookings/list?tab=requests')}
        />
      )}
      {activeStages.map(({ tab, icon, label }) => (
        <LinkRow
          key={tab}
          icon={icon}
          title={`${countOf(orderCounts[tab], 'order')} ${label}`}
          onPress={() => router.navigate(`/orders?tab=${tab}`)}
        />
      ))}
      {lowStock.map(({ id, name, left }) => (
        <LinkRow
          key={id}
          icon="cube-outline"
          title={name}
          caption={left === 0 ? 'Out of stock' : `${left} left in stock`}
          onPress={() => router.push(`/products/${id}`)}
        />
      ))}
      {isEmpty && (
        <Row
          leading={<IconDisc icon="checkmark-done" tone="good" />}
          title="Nothing is waiting"
          caption="New orders and requests will show here."
        />
      )}
      {orderToAccept && (
        <AcceptOrderSheet order={orderToAccept} onClose={() => setOrderToAccept(null)} />
      )}
    </Section>
  );
}
