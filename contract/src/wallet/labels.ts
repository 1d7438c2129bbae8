import { formatDate } from '../core/lagos-time';
import { formatNaira } from '../core/money';
import type { PaymentPurpose } from '../payments/schemas';
import type { TxnReason, TxnStatus } from './ledger';
import type { StatementPeriod, WalletTxn } from './schemas';

export const TXN_REASON_LABELS: Record<TxnReason, string> = {
  order: 'Sale',
  booking: 'Sale',
  qr: 'Sale',
  service_fee: 'Service fee',
  rider: 'Rider charge',
  refund: 'Refund',
  dispute: 'Lost dispute',
  fee_reversal: 'Fee returned',
  payout: 'Payout',
  payout_restored: 'Payout returned',
  ad_day: 'Ad spend',
  ad_day_unused: 'Ad day returned',
  forfeit: 'Balance given up',
};

export const TXN_STATUS_LABELS: Record<TxnStatus, string> = {
  pending: 'Pending',
  available: 'Available',
  failed: 'Failed',
};

export const PURPOSE_LABELS: Record<PaymentPurpose, string> = {
  order: 'Order',
  booking: 'Booking',
  qr: 'Payment',
};

/** `Order #1042 · Tunde Bakare`. Empty for a row that belongs to no sale. */
export function describeSale({
  purpose,
  orderNumber,
  payerName,
}: Pick<WalletTxn, 'purpose' | 'orderNumber' | 'payerName'>): string {
  if (!purpose) return '';
  const subject = orderNumber === null ? PURPOSE_LABELS[purpose] : `Order #${orderNumber}`;
  return payerName ? `${subject} · ${payerName}` : subject;
}

export function formatSignedNaira(amountKobo: number): string {
  return `${amountKobo > 0 ? '+' : ''}${formatNaira(amountKobo)}`;
}

export function describePeriod({ firstDate, lastDate }: StatementPeriod): string {
  return `${formatDate(firstDate, 'D MMM YYYY')} to ${formatDate(lastDate, 'D MMM YYYY')}`;
}

export function getStatementFileName(
  { firstDate, lastDate }: StatementPeriod,
  extension: 'csv' | 'pdf',
): string {
  return `rumfa-statement-${firstDate}-to-${lastDate}.${extension}`;
}
