import type { TimeRange } from '@rumfa/contract/core/lagos-time';
import type { RefundStatus } from '@rumfa/contract/payments/schemas';

/** Money that Paystack took from a customer. */
export interface Charge {
  id: string;
  reference: string;
  currency: string;
  /** What was asked for, leaving out any fees that the customer bore on top. */
  amountKobo: number;
}

export interface ProviderRefund {
  id: string;
  reference: string | null;
  chargeId: string;
  amountKobo: number;
  status: Exclude<RefundStatus, 'requested'>;
}

/** A dispute that ended with money returned to the customer. */
export interface LostDispute {
  id: string;
  chargeRef: string;
  /** Null when the event names no amount, which means the whole charge. */
  amountKobo: number | null;
}

export interface ChargeGateway {
  /** The checkout's address; null when the reference has been used before. */
  openCheckout(request: {
    reference: string;
    amountKobo: number;
    email: string;
    callbackUrl?: string;
  }): Promise<string | null>;
  /** Null unless the money has been taken. */
  findCharge(reference: string): Promise<Charge | null>;
  refund(request: {
    chargeId: string;
    amountKobo: number;
    reference: string;
  }): Promise<ProviderRefund>;
  readRefund(id: string): Promise<ProviderRefund>;
  /** The refunds under our reference, then all those of the charge. */
  findRefunds(search: { reference: string; chargeId: string }): Promise<ProviderRefund[]>;
}

export interface BankAccount {
  bankCode: string;
  accountNumber: string;
}

/** `declined` means that Paystack never released the transfer to the bank. */
export type TransferStatus = 'pending' | 'paid' | 'failed' | 'reversed' | 'declined';

export interface TransferGateway {
  listBanks(): Promise<{ code: string; name: string }[]>;
  /** The holder's name; null when the bank knows no such account. */
  resolveAccount(account: BankAccount): Promise<string | null>;
  saveRecipient(account: BankAccount & { accountName: string }): Promise<string>;
  /** Throws a `ProviderFault` when the result is unknown. */
  sendTransfer(request: {
    reference: string;
    recipientCode: string;
    amountKobo: number;
  }): Promise<TransferStatus>;
  /** Null when Paystack has never seen the reference. */
  findTransferStatus(reference: string): Promise<TransferStatus | null>;
}

export const MOVEMENT_KINDS = ['charge', 'refund', 'dispute', 'transfer'] as const;
export type MovementKind = (typeof MOVEMENT_KINDS)[number];

/** A paid charge, a refund that has not failed, a lost dispute or a transfer. */
export interface Movement {
  /** Paystack's id, or for a transfer its reference. */
  id: string;
  reference: string | null;
  /** 0 for a transfer that failed or was reversed. */
  amountKobo: number;
}

export interface MovementGateway {
  /** `range` applies to the time at which Paystack created the record. */
  listMovements(kind: MovementKind, range: TimeRange): Promise<Movement[]>;
  findMovement(kind: MovementKind, id: string): Promise<Movement | null>;
}
