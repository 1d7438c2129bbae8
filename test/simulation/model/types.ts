/**
 * The model imports nothing from the server or the contract. It takes from the server only which
 * requests succeeded and which events it has recorded, and calculates every amount itself.
 * Times are epoch milliseconds, and dates are Lagos dates.
 */
export interface Model {
  now: number;
  menuItems: MenuItem[];
  services: Service[];
  sales: Sale[];
  orders: Order[];
  deliveries: Delivery[];
  bookings: Booking[];
  collections: Collection[];
  payouts: Payout[];
  campaigns: Campaign[];
}

export interface Shop {
  businessId: string;
  branchId: string;
}

/** One variation of a product. Variations that draw on their product share one `stock` object. */
export interface MenuItem {
  shop: Shop;
  productId: string;
  variationId: string;
  priceKobo: number;
  stock: { count: number };
}

export interface Service {
  shop: Shop;
  id: string;
  pricingType: 'fixed' | 'from' | 'per_hour' | 'per_night';
  priceKobo: number;
  durationMin: number;
  bufferMin: number;
  capacity: number;
  cancelWindowHr: number;
  autoConfirm: boolean;
}

export interface Sale {
  shop: Shop;
  paymentRef: string;
  amountKobo: number;
  createdAt: number;
  /** True for a QR payment and for the balance of a completed booking. */
  finishesWhenPaid: boolean;
  /** The Paystack reference of the checkout that the customer has open. */
  checkoutRef?: string;
  /** The Paystack reference under which the customer paid `amountKobo`. */
  chargeRef?: string;
  /** When the server recorded the charge. */
  paidAt?: number;
  /** When the 24 hours of clearing started. */
  finishedAt?: number;
  /** True when the purchase will not be served, so that any payment is refunded in full. */
  isVoid: boolean;
  partialRefundsKobo: number;
  dispute?: { amountKobo: number; isRecorded: boolean };
}

export interface Purchase {
  shop: Shop;
  id: string;
  /** The status after the last step. It is not updated once it is final. */
  status: string;
  /** The status in every successful response. */
  acknowledgedStatuses: string[];
  endedAt?: number;
}

export interface Order extends Purchase {
  sale: Sale;
  isDelivery: boolean;
  acceptTimes: number[];
}

export interface Delivery {
  id: string;
  order: Order;
  quoteKobo: number;
  isLive: boolean;
  /** The partner's bill, once the server has recorded it. */
  billKobo?: number;
}

export interface Booking extends Purchase {
  service: Service;
  /** From the successful response with the highest version. */
  period: { version: number; start: number; end: number; resourceId: string | null };
  /** Undefined for a booking that staff entered. */
  advanceSale?: Sale;
  balanceSale?: Sale;
  finalPriceKobo?: number;
  wasMoved: boolean;
  wasCancelledByMerchant: boolean;
  wasPaidAtVenue: boolean;
  customerCancellation?: { wasPaid: boolean };
}

export interface Collection {
  id: string;
  sale: Sale;
}

export interface Payout {
  shop: Shop;
  reference: string;
  amountKobo: number;
  createdAt: number;
  status: string;
}

export interface Campaign {
  shop: Shop;
  id: string;
  dailyBudgetKobo: number;
  startDate: string;
  endDate: string;
  status: string;
  /** The dates on which it was started and not paused at some time. */
  runningDates: Set<string>;
  impressionDates: Set<string>;
  chargedDates: string[];
}
