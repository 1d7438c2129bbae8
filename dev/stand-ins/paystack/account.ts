import { createHmac } from 'node:crypto';

import { LOCAL_SECRETS } from '../../local-settings';

export interface HeldCharge {
  id: number;
  reference: string;
  status: 'abandoned' | 'success';
  currency: string;
  amount: number;
  requested_amount: number;
  callback_url?: string;
}

export interface HeldRefund {
  id: number;
  reference?: string;
  transaction: number;
  transaction_reference: string;
  amount: number;
  status: 'pending' | 'processing' | 'processed' | 'failed' | 'needs-attention';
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
  };
  webhookUrl = '';
  /** How many times each event is delivered: 0 loses it, 2 doubles it. */
  webhookCopies = 1;
  /** Accounts on Paystack's older refund API drop the reference that we send. */
  keepsRefundReferences = true;

  nextId(): number {
    return (this.records.lastId += 1);
  }

  async announce(event: string, data: object): Promise<void> {
    const deliver = async (): Promise<string> =>
      (await fetch(this.webhookUrl, signedWebhook(event, data))).text();
    await Promise.allSettled(Array.from({ length: this.webhookCopies }, deliver));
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
      amount: String(amount),
    });
  }
}
