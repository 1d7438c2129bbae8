import { z } from 'zod';

export const orderStatusSchema = z.enum([
  'new',
  'accepted',
  'preparing',
  'ready',
  'out_for_delivery',
  'completed',
  'rejected',
  'cancelled',
]);
export type OrderStatus = z.infer<typeof orderStatusSchema>;

export const fulfilmentSchema = z.enum(['pickup', 'delivery']);
export type Fulfilment = z.infer<typeof fulfilmentSchema>;

export const ORDER_STATUS_NAMES: Record<OrderStatus, string> = {
  new: 'New',
  accepted: 'Accepted',
  preparing: 'Preparing',
  ready: 'Ready',
  out_for_delivery: 'Out for delivery',
  completed: 'Completed',
  rejected: 'Rejected',
  cancelled: 'Cancelled',
};

export const orderTabSchema = z.enum(['new', 'preparing', 'ready', 'out_for_delivery', 'done']);
export type OrderTab = z.infer<typeof orderTabSchema>;

export interface OrderState {
  status: OrderStatus;
  fulfilment: Fulfilment;
  paid: boolean;
}

export type OrderMove =
  'accept' | 'reject' | 'withdraw' | 'ready' | 'dispatch' | 'complete' | 'cancel';

interface MoveRule {
  from: OrderStatus[];
  to: OrderStatus;
  when?: (order: OrderState) => boolean;
}

/** Decides both which buttons the app shows and what the server allows. */
export const ORDER_MOVES: Record<OrderMove, MoveRule> = {
  accept: { from: ['new'], to: 'preparing', when: (order) => order.paid },
  reject: { from: ['new'], to: 'rejected' },
  withdraw: { from: ['new'], to: 'cancelled' },
  ready: { from: ['preparing'], to: 'ready' },
  dispatch: {
    from: ['ready'],
    to: 'out_for_delivery',
    when: (order) => order.fulfilment === 'delivery',
  },
  complete: {
    from: ['ready', 'out_for_delivery'],
    to: 'completed',
    when: (order) => order.fulfilment === 'pickup' || order.status === 'out_for_delivery',
  },
  cancel: { from: ['preparing', 'ready', 'out_for_delivery'], to: 'cancelled' },
};

export function canMove(order: OrderState, move: OrderMove): boolean {
  const { from, when } = ORDER_MOVES[move];
  return from.includes(order.status) && (when?.(order) ?? true);
}
