import { createHmac } from 'node:crypto';

import { LOCAL_SECRETS } from '../../local-settings';
import type { MovableClock } from '../clock';

export interface HeldCharge {
  id: number;
  reference: string;
  status: 'abandoned' | 'success';
  currency: string;
  amount: number;
  requested_amount: number;
  callback_url?: string;
  createdAt: string;
}

export interface HeldRefund {
  id: number;
  reference?: string;
  transaction: number;
  transaction_reference: string;
  amount: number;
  status: 'pending' | 'processing' | 'processed' | 'failed' | 'needs-attention';
  createdAt: string;
}

interface RecipientRecord {
  id: number;
  recipient_code: string;
  name: string;
  bank_code: string;
  account_number: string;
}

export const PENDING_TRANSFER_STATUSES = ['pending', 'otp', 'received'] as const;
/** Paystack sends no event for the other statuses. */
const TRANSFER_EVENT_STATUSES = ['success', 'failed', 'reversed'];

export interface TransferRecord {
  id: number;
  reference: string;
  amount: number;
  /** The narration that the sender gave. It never says why a transfer failed. */
  reason?: string;
  recipient: RecipientRecord;
  status:
    | (typeof PENDING_TRANSFER_STATUSES)[number]
    | 'success'
    | 'failed'
    | 'reversed'
    | 'abandoned'
    | 'blocked'
    | 'rejected';
  createdAt: string;
}

interface DisputeRecord {
  id: number;
  transaction_reference: string;
  refund_amount: number;
  resolution: 'merchant-accepted' | 'declined';
  createdAt: string;
}

export function serializeTransfer(transfer: TransferRecord): object {
  return { ...transfer, currency: 'NGN', failures: null, transferred_at: null };
}

export function signedWebhook(
  event: string,
  data: object,
): { method: string; headers: Record<string, string>; body: string } {
  const body = JSON.stringify({ event, data });
  const signature = createHmac('sha512', LOCAL_SECRETS.PAYSTACK_SECRET_KEY)
    .update(body)
    .digest('hex');
  return {
    method: 'POST',
    headers: { 'content-type': 'application/json', 'x-paystack-signature': signature },
    body,
  };
}

/** A charge as Paystack words it, with the empty values that it really sends. */
export function describeCharge(charge: HeldCharge): object {
  return { ...charge, metadata: [0, '', null][charge.id % 3], fees: null };
}

/** What the pretend Paystack holds, and the things that happen on its side. */
export class PaystackAccount {
  records = {
    lastId: 4_000_000_000,
    charges: {} as Record<string, HeldCharge>,
    refunds: [] as HeldRefund[],
    disputes: [] as DisputeRecord[],
    recipients: [] as RecipientRecord[],
    transfers: [] as TransferRecord[],
  };
  webhookUrl = '';
  /** How many times each event is delivered: 0 loses it, 2 doubles it. */
  webhookCopies = 1;
  /** Accounts on Paystack's older refund API drop the reference that we send. */
  keepsRefundReferences = true;
  /** When false, the refund list ignores its undocumented `transaction` filter. */
  filtersRefundsByCharge = true;
  /** When true, new transfers are refused because the platform's own balance is too low. */
  hasLowBalance = false;
  /** When true, every API call is answered with 429. */
  isRateLimited = false;

  /** Makes one attempt. Replace it to add Paystack's retries. */
  deliverWebhook = async (request: RequestInit): Promise<unknown> =>
    (await fetch(this.webhookUrl, request)).text();

  constructor(private readonly clock: MovableClock) {}

  getTimestamp(): string {
    return this.clock.now().toISOString();
  }

  nextId(): number {
    return (this.records.lastId += 1);
  }

  async announce(event: string, data: object): Promise<void> {
    const request = signedWebhook(event, data);
    await Promise.allSettled(
      Array.from({ length: this.webhookCopies }, () => this.deliverWebhook(request)),
    );
  }

  /** The customer pays. `actual` makes them pay another amount or currency than was asked. */
  async pay(reference: string, actual: Partial<HeldCharge> = {}): Promise<void> {
    const charge = this.records.charges[reference];
    if (!charge) throw new Error(`Paystack has no checkout for ${reference}`);
    Object.assign(charge, { status: 'success' }, actual);
    await this.announce('charge.success', describeCharge(charge));
  }

  async moveRefund(refund: HeldRefund, status: HeldRefund['status']): Promise<void> {
    refund.status = status;
    const { transaction_reference, amount } = refund;
    await this.announce(`refund.${status}`, {
      status,
      transaction_reference,
      amount: refund.id % 2 === 0 ? amount : String(amount),
    });
  }

  findTransfer(reference: string): TransferRecord | undefined {
    return this.records.transfers.find((transfer) => transfer.reference === reference);
  }

  async setTransferStatus(reference: string, status: TransferRecord['status']): Promise<void> {
    const transfer = this.findTransfer(reference);
    if (!transfer) throw new Error(`Paystack has no transfer with reference ${reference}.`);
    transfer.status = status;
    if (TRANSFER_EVENT_STATUSES.includes(status))
      await this.announce(`transfer.${status}`, serializeTransfer(transfer));
  }

  serializeDispute(dispute: DisputeRecord): object {
    const charge = this.records.charges[dispute.transaction_reference];
    return {
      ...dispute,
      status: 'resolved',
      transaction_reference: null,
      transaction: charge && describeCharge(charge),
    };
  }

  /** Opens a dispute on the charge `reference` and resolves it. By default the whole charge is lost. */
  async disputeCharge(
    reference: string,
    outcome: Partial<Pick<DisputeRecord, 'refund_amount' | 'resolution'>> = {},
  ): Promise<DisputeRecord> {
    const charge = this.records.charges[reference];
    if (charge?.status !== 'success')
      throw new Error(`Paystack has no paid charge with reference ${reference}.`);
    const { refund_amount = charge.amount, resolution = 'merchant-accepted' } = outcome;
    const dispute = {
      id: this.nextId(),
      transaction_reference: reference,
      refund_amount,
      resolution,
      createdAt: this.getTimestamp(),
    };
    this.records.disputes.push(dispute);

    const eventData = this.serializeDispute(dispute);
    const unresolvedData = { ...eventData, status: 'awaiting-merchant-feedback', resolution: null };
    await this.announce('charge.dispute.create', unresolvedData);
    await this.announce('charge.dispute.remind', unresolvedData);
    await this.announce('charge.dispute.resolve', eventData);
    return dispute;
  }
}
