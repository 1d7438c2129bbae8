import type { Point } from '@rumfa/contract/core/fields';
import type { DeliveryStatus } from '@rumfa/contract/deliveries/status';

interface TripStop extends Point {
  address: string;
}

export interface TripContact extends TripStop {
  name: string;
  phone: string | null;
  instructions: string | null;
}

/** A quote needs no names or phone numbers, so only the chosen partner receives those. */
export interface QuoteRequest {
  pickup: TripStop;
  dropoff: TripStop;
}

export interface Trip {
  orderNumber: number;
  readyAt: Date;
  pickup: TripContact;
  dropoff: TripContact;
}

export interface PartnerQuote {
  quoteId: string;
  feeKobo: number;
  pickupEtaMin: number | null;
  expiresAt: Date;
}

/** The whole state of a delivery at its partner, from a response or an event. */
export interface PartnerReport {
  reference: string;
  id: string;
  /** Increases with every change. */
  version: number;
  status: DeliveryStatus;
  rider: { name: string; phone: string | null } | null;
  position: (Point & { etaMin: number | null; recordedAt: Date }) | null;
  trackingUrl: string | null;
  failureReason: string | null;
  /** Null until the partner has billed the delivery. */
  billedKobo: number | null;
}

/** A call throws `ProviderRefusal` when the partner declines, and `ProviderFault` when the outcome is unknown. */
export interface DeliveryPartner {
  id: string;
  name: string;
  getQuote(request: QuoteRequest): Promise<PartnerQuote>;
  createDelivery(request: Trip & { reference: string; quoteId: string }): Promise<PartnerReport>;
  /** Resolves with null when the partner does not know `reference`. */
  findDelivery(reference: string): Promise<PartnerReport | null>;
  /** Resolves with null when the partner does not know `reference`. */
  cancelDelivery(reference: string): Promise<PartnerReport | null>;
  isEventSigned(event: { headers: Record<string, unknown>; body: Buffer }): boolean;
  parseEvent(body: Buffer): PartnerReport;
}
