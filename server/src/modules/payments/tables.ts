import type { PaymentPurpose, RefundStatus } from '@rumfa/contract/payments/schemas';
import type { Generated, Selectable } from 'kysely';

import type { Tables } from '../../platform/database';

declare module '../../platform/database' {
  interface Tables {
    payments: {
      reference: string;
      chargeRef: string;
      chargeId: string | null;
      purpose: PaymentPurpose;
      subjectId: string;
      businessId: string;
      branchId: string;
      payerName: string;
      payerEmail: string | null;
      amountKobo: number;
      refundedKobo: Generated<number>;
      status: Generated<'awaiting' | 'paid' | 'closed'>;
      checkoutUrl: string | null;
      createdAt: Date;
      expiresAt: Date;
      checkAt: Date | null;
      paidAt: Date | null;
      clearsAt: Date | null;
      cleared: Generated<boolean>;
    };
    refunds: {
      reference: string;
      kind: Generated<'refund' | 'dispute'>;
      paymentRef: string;
      chargeId: string;
      businessId: string;
      branchId: string;
      amountKobo: number;
      reason: string;
      status: Generated<RefundStatus>;
      stuck: Generated<boolean>;
      requestedBy: string | null;
      providerRef: string;
      queuedAt: Date;
      providerId: string | null;
      attempts: Generated<number>;
      checkAt: Date | null;
      createdAt: Date;
    };
  }
}

export type PaymentRow = Selectable<Tables['payments']>;
export type RefundRow = Selectable<Tables['refunds']>;
