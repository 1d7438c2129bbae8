import type { Module } from '../platform/module';
import { accountDeletion } from './account-deletion/module';
import { addresses } from './addresses/module';
import { ads } from './ads/module';
import { bookings } from './bookings/module';
import { branches } from './branches/module';
import { businesses } from './businesses/module';
import { chat } from './chat/module';
import { collections } from './collections/module';
import { dispatch } from './dispatch/module';
import { explore } from './explore/module';
import { home } from './home/module';
import { identity } from './identity/module';
import { marketplace } from './marketplace/module';
import { media } from './media/module';
import { notifications } from './notifications/module';
import { opening } from './opening/module';
import { operations } from './operations/module';
import { orders } from './orders/module';
import { payments } from './payments/module';
import { payouts } from './payouts/module';
import { products } from './products/module';
import { publicPages } from './public-pages/module';
import { reels } from './reels/module';
import { refunds } from './refunds/module';
import { reports } from './reports/module';
import { reviews } from './reviews/module';
import { services } from './services/module';
import { staff } from './staff/module';
import { wallet } from './wallet/module';
import { webhooks } from './webhooks/module';

export const modules: Module[] = [
  accountDeletion,
  addresses,
  ads,
  bookings,
  branches,
  businesses,
  chat,
  collections,
  dispatch,
  explore,
  home,
  identity,
  marketplace,
  media,
  notifications,
  opening,
  operations,
  orders,
  payments,
  payouts,
  products,
  publicPages,
  reels,
  refunds,
  reports,
  reviews,
  services,
  staff,
  wallet,
  webhooks,
];
