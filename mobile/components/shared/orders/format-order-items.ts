import type { OrderSummary } from '@rumfa/contract/orders/schemas';

export function formatOrderItems({ items }: OrderSummary): string {
  return items.map(({ qty, name }) => `${qty} × ${name}`).join(', ');
}
