import type { Module } from '../platform/module';
import { addresses } from './addresses/module';
import { businesses } from './businesses/module';
import { home } from './home/module';
import { identity } from './identity/module';
import { marketplace } from './marketplace/module';
import { opening } from './opening/module';
import { orders } from './orders/module';
import { payments } from './payments/module';
import { products } from './products/module';
import { webhooks } from './webhooks/module';

export const modules: Module[] = [
  addresses,
  businesses,
  home,
  identity,
  marketplace,
  opening,
  orders,
  payments,
  products,
  webhooks,
];
