import type { PurchaseKey } from '@rumfa/contract/marketplace/purchase';
import { type Command, Option } from 'commander';

export interface PurchaseOptions {
  order?: string;
  booking?: string;
}

export function addPurchaseOptions(command: Command): Command {
  return command
    .option('--order <id>', 'the order that it is about')
    .addOption(new Option('--booking <id>', 'the booking that it is about').conflicts('order'));
}

export function parsePurchaseKey({ order, booking }: PurchaseOptions): PurchaseKey | undefined {
  if (order) return { type: 'order', id: order };
  return booking ? { type: 'booking', id: booking } : undefined;
}
