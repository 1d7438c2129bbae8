export interface Difference {
  /** Names the record, such as `Paystack transfer payout-…` or `wallet of business …`. */
  subject: string;
  ledgerKobo: number;
  /** The amount at Paystack, or in the table that is derived from the ledger. */
  actualKobo: number;
}
