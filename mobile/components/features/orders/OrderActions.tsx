import type { OrderSummary } from '@rumfa/contract/orders/schemas';
import { canMove, type OrderState } from '@rumfa/contract/orders/status';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MutationButton } from '@/components/shared/MutationButton';
import { AcceptOrderSheet } from '@/components/shared/orders/AcceptOrderSheet';
import { useOrderComplete, useOrderDispatch, useOrderReady } from '@/lib/endpoints/orders';

import { RejectOrderSheet } from './RejectOrderSheet';

const FORWARD_MOVES = [
  { move: 'ready', label: 'Mark ready' },
  { move: 'dispatch', label: 'Mark as sent' },
  { move: 'complete', label: 'Complete' },
] as const;

const ACTION_SHEETS = { accept: AcceptOrderSheet, reject: RejectOrderSheet };
export type ActionSheetName = keyof typeof ACTION_SHEETS;

export function hasOrderActions(order: OrderState): boolean {
  return canMove(order, 'accept') || FORWARD_MOVES.some(({ move }) => canMove(order, move));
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
  onOpenSheet(name: ActionSheetName): void;
}

/** The buttons for the next move that the status table allows. */
export function OrderActions({ order, shape, onOpenSheet }: OrderActionsProps): ReactNode {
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
  return (
    <MutationButton
      label={nextMove.label}
      shape={shape}
      isLoading={isPending}
      onPress={() => mutate({ branchId: order.branchId, orderId: order.id })}
    />
  );
}
