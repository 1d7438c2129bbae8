import type { PayoutStatus } from '@rumfa/contract/payouts/schemas';
import type { Generated, Selectable } from 'kysely';

import type { Tables } from '../../platform/database';

export interface BankDetails {
  bankCode: string;
  bankName: string;
  accountNumber: string;
  accountName: string;
  recipientCode: string;
}

declare module '../../platform/database' {
  interface Tables {
    bankAccounts: BankDetails & { id: string; businessId: string; lastUsedAt: Date };
    payouts: BankDetails & {
      id: string;
      reference: string;
      businessId: string;
      amountKobo: number;
      closing: boolean;
      status: PayoutStatus;
      failureReason: string | null;
      attempts: Generated<number>;
      checkAt: Date | null;
      createdAt: Date;
      paidAt: Date | null;
      failedAt: Date | null;
    };
  }
}

export type BankAccountRow = Selectable<Tables['bankAccounts']>;
export type PayoutRow = Selectable<Tables['payouts']>;
