import type { TxnReason, TxnStatus, TxnType } from '@rumfa/contract/wallet/ledger';
import type { Generated, GeneratedAlways } from 'kysely';

declare module '../../platform/database' {
  interface Tables {
    walletTxns: {
      id: GeneratedAlways<number>;
      businessId: string;
      branchId: string | null;
      type: TxnType;
      reason: TxnReason;
      amountKobo: number;
      status: TxnStatus;
      ref: string;
      paymentRef: string | null;
      targetId: string;
      createdAt: Date;
      availableAt: Date | null;
    };
    wallets: { businessId: string; availableKobo: Generated<number> };
    revenueDays: {
      branchId: string;
      day: string;
      businessId: string;
      sales: number;
      grossKobo: number;
      serviceFeesKobo: number;
      riderChargesKobo: number;
      refundsKobo: number;
    };
    ledgerDays: {
      businessId: string;
      day: string;
      salesKobo: number;
      feesKobo: number;
      refundsKobo: number;
      adsKobo: number;
      payoutsKobo: number;
    };
  }
}
