import type { OrderSummary } from '@rumfa/contract/orders/schemas';
import { canMove, type OrderState } from '@rumfa/contract/orders/status';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MutationButton } from '@/components/shared/MutationButton';
import { useOrderComplete, useOrderDispatch, useOrderReady } from '@/lib/endpoints/orders';

const FORWARD_MOVES = [
  { move: 'ready', label: 'Mark ready' },
  { move: 'dispatch', label: 'Mark out for delivery' },
  { move: 'complete', label: 'Complete' },
] as const;

export function hasOrderActions(order: OrderState): boolean {
  return canMove(order, 'accept') || FORWARD_MOVES.some(({ move }) => canMove(order, move));
}

interface OrderActionsProps {
  order: OrderSummary;
  shape: 'compact' | 'block';
  onAccept(): void;
  onReject(): void;
}

/** The buttons for the next move that the status table allows. */
export function OrderActions({ order, shape, onAccept, onReject }: OrderActionsProps): ReactNode {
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
          onPress={onReject}
        />
        <MutationButton label="Accept" shape={shape} className="flex-[2]" onPress={onAccept} />
      </View>
    );
  }

  const nextMove = FORWARD_MOVES.find(({ move }) => canMove(order, move));
  if (!nextMove) return null;
  const { mutate, isPending } = mutations[nextMove.move];
  return (
    <MutationButton
      label={nextMove.label}
      shape={shape}
      isLoading={isPending}
      onPress={() => mutate({ branchId: order.branchId, orderId: order.id })}
    />
  );
}
