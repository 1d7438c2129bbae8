import { canRequestRider } from '@rumfa/contract/deliveries/status';
import { hasLiveDelivery, hasOrderEnded } from '@rumfa/contract/orders/edit-rules';
import type { OrderSummary } from '@rumfa/contract/orders/schemas';
import { canMove } from '@rumfa/contract/orders/status';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RequestRiderSheet } from '@/components/shared/deliveries/RequestRiderSheet';
import { MutationButton } from '@/components/shared/MutationButton';
import { AcceptOrderSheet } from '@/components/shared/orders/AcceptOrderSheet';
import { Button } from '@/components/ui/Button';
import { useOrderComplete, useOrderDispatch, useOrderReady } from '@/lib/endpoints/orders';
import { showToast } from '@/lib/toast';

import { RejectOrderSheet } from './RejectOrderSheet';

const FORWARD_MOVES = [
  { move: 'ready', label: 'Mark ready', outcome: 'is now in Ready' },
  { move: 'dispatch', label: 'Mark as sent', outcome: 'is out for delivery' },
  { move: 'complete', label: 'Complete', outcome: 'is complete' },
] as const;

const ACTION_SHEETS = {
  accept: AcceptOrderSheet,
  reject: RejectOrderSheet,
  rider: RequestRiderSheet,
};
export type ActionSheetName = keyof typeof ACTION_SHEETS;

export function hasOrderActions(order: OrderSummary): boolean {
  return order.paid && !hasOrderEnded(order);
}

/** The sheet that `OrderActions` asks for. The page mounts it, because list rows are recycled. */
export function OrderActionSheet({
  name,
  ...sheetProps
}: {
  name: ActionSheetName;
  order: OrderSummary;
  onClose(): void;
}): ReactNode {
  const SheetComponent = ACTION_SHEETS[name];
  return <SheetComponent {...sheetProps} />;
}

interface OrderActionsProps {
  order: OrderSummary;
  shape: 'compact' | 'block';
  /** Set in a list, from which a move removes the order. */
  announcesMove?: boolean;
  onOpenSheet(name: ActionSheetName): void;
}

/** The buttons for the next move that the status table allows, and for the order's rider. */
export function OrderActions({
  order,
  shape,
  announcesMove,
  onOpenSheet,
}: OrderActionsProps): ReactNode {
  const mutations = {
    ready: useOrderReady(),
    dispatch: useOrderDispatch(),
    complete: useOrderComplete(),
  };

  if (canMove(order, 'accept')) {
    return (
      <View className="flex-row gap-2">
        <MutationButton
          label="Reject"
          shape={shape}
          fill="grey"
          className="flex-1"
          onPress={() => onOpenSheet('reject')}
        />
        <MutationButton
          label="Accept"
          shape={shape}
          className="flex-[2]"
          onPress={() => onOpenSheet('accept')}
        />
      </View>
    );
  }

  const nextMove = FORWARD_MOVES.find(({ move }) => canMove(order, move));
  if (!nextMove) return null;
  const { mutate, isPending } = mutations[nextMove.move];
  const needsRider = canRequestRider(order, order.deliveryStatus);
  const isRiderPrimary = order.status !== 'preparing' && (needsRider || hasLiveDelivery(order));
  const riderButtonProps = {
    shape,
    fill: isRiderPrimary ? 'brand' : 'grey',
    className: 'flex-1',
  } as const;
  const isAwaitingRider = isRiderPrimary && order.deliveryStatus === 'requested';

  async function advanceOrder(outcome: string): Promise<void> {
    const movedOrder = await mutate({ branchId: order.branchId, orderId: order.id });
    if (movedOrder && announcesMove) showToast('good', `Order #${order.number} ${outcome}.`);
  }

  return (
    <View className={isRiderPrimary ? 'flex-row-reverse gap-2' : 'flex-row gap-2'}>
      {needsRider && (
        <MutationButton
          {...riderButtonProps}
          label="Request a rider"
          onPress={() => onOpenSheet('rider')}
        />
      )}
      {hasLiveDelivery(order) && (
        <Button
          {...riderButtonProps}
          label="Track rider"
          onPress={() => router.push(`/orders/${order.id}/rider`)}
        />
      )}
      {!isAwaitingRider && (
        <MutationButton
          label={nextMove.label}
          shape={shape}
          fill={isRiderPrimary ? 'grey' : 'brand'}
          className="flex-1"
          isLoading={isPending}
          onPress={() => advanceOrder(nextMove.outcome)}
        />
      )}
    </View>
  );
}
