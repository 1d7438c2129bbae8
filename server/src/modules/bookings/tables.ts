import type { BlockScope } from '@rumfa/contract/bookings/schemas';
import type { BookingStatus, BookingTab } from '@rumfa/contract/bookings/status';
import type { TimelineEntry } from '@rumfa/contract/orders/schemas';
import type { PricingType } from '@rumfa/contract/services/schemas';
import type { Generated, GeneratedAlways, Selectable } from 'kysely';

import type { Json, Tables } from '../../platform/database';
import type { SearchTerm } from '../../platform/search-terms';

declare module '../../platform/database' {
  interface Tables {
    bookings: {
      id: string;
      businessId: string;
      branchId: string;
      version: Generated<number>;
      serviceId: string;
      serviceName: string;
      pricingType: PricingType;
      rateKobo: number;
      cancelWindowHr: number;
      resourceId: string | null;
      customerId: string | null;
      customerName: string;
      customerPhone: string | null;
      note: string | null;
      start: Date;
      end: Date;
      occupiedUntil: Date;
      status: BookingStatus;
      wasMoved: Generated<boolean>;
      requestedAt: Date | null;
      respondBy: Date | null;
      roomNumber: string | null;
      priceKobo: number;
      paidKobo: Generated<number>;
      venuePaidKobo: Generated<number>;
      balanceKobo: GeneratedAlways<number>;
      paymentRef: string | null;
      endReason: string | null;
      timeline: Json<TimelineEntry[]>;
      createdAt: Date;
      tab: GeneratedAlways<BookingTab>;
    };
    bookingSearchTerms: SearchTerm & {
      branchId: string;
      sequence: GeneratedAlways<number>;
      bookingId: string;
    };
    timeBlocks: BlockScope & { id: string; branchId: string; reason: string };
  }
}

export type BookingRow = Selectable<Tables['bookings']>;
export type TimeBlockRow = Selectable<Tables['timeBlocks']>;
