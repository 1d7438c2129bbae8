import type { DeliveryStatus } from '@rumfa/contract/deliveries/status';
import type { TimelineEntry } from '@rumfa/contract/orders/schemas';
import type { Fulfilment, OrderStatus, OrderTab } from '@rumfa/contract/orders/status';
import type { PricedLine } from '@rumfa/contract/products/schemas';
import type { Generated, GeneratedAlways, Selectable } from 'kysely';

import type { Json, Tables } from '../../platform/database';

declare module '../../platform/database' {
  interface Tables {
    orderCounters: { branchId: string; lastNumber: number };
    orderSearchTerms: {
      branchId: string;
      term: string;
      negatedNumber: number;
      previousTerm: string;
      orderId: string;
    };
    orders: {
      id: string;
      businessId: string;
      branchId: string;
      number: number;
      version: Generated<number>;
      customerId: string;
      customerName: string;
      customerPhone: string | null;
      items: Json<PricedLine[]>;
      note: string | null;
      subtotalKobo: number;
      deliveryFeeKobo: number;
      totalKobo: GeneratedAlways<number>;
      fulfilment: Fulfilment;
      address: string | null;
      addressLat: number | null;
      addressLng: number | null;
      instructions: string | null;
      status: Generated<OrderStatus>;
      /** Maintained by a trigger on `deliveries`. */
      deliveryStatus: GeneratedAlways<DeliveryStatus | null>;
      paymentRef: string;
      paid: Generated<boolean>;
      acceptBy: Date | null;
      escalateAt: Date | null;
      acceptedAt: Date | null;
      prepMinutes: number | null;
      readyBy: Date | null;
      endedAt: Date | null;
      rejectReason: string | null;
      timeline: Json<TimelineEntry[]>;
      createdAt: Date;
      tab: GeneratedAlways<OrderTab>;
      sortAt: GeneratedAlways<Date>;
    };
  }
}

/** Leaves out the columns that only order the lists. */
export type OrderRow = Omit<Selectable<Tables['orders']>, 'tab' | 'sortAt'>;
