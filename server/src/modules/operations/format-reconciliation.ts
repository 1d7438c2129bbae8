import { formatLagos } from '@rumfa/contract/core/lagos-time';
import { formatNaira } from '@rumfa/contract/core/money';

import type { Reconciliation } from './reconcile-ledger';

function formatTime(time: Date): string {
  return formatLagos(time, 'YYYY-MM-DD HH:mm');
}

function formatSection<Item>(
  title: string,
  items: Item[],
  formatItem: (item: Item) => string,
): string {
  return [`${title}: ${items.length}`, ...items.map((item) => `  ${formatItem(item)}`)].join('\n');
}

export function formatReconciliation({
  stuckPayouts,
  stuckRefunds,
  failedJobs,
  debts,
  differences,
}: Reconciliation): string {
  return [
    formatSection(
      'Stuck payouts',
      stuckPayouts,
      ({ reference, businessId, amountKobo, createdAt }) =>
        `${reference}: ${formatNaira(amountKobo)} for business ${businessId}, requested ${formatTime(createdAt)}`,
    ),
    formatSection(
      'Stuck refunds',
      stuckRefunds,
      ({ reference, chargeId, amountKobo, status, createdAt }) =>
        `${reference}: ${formatNaira(amountKobo)} of charge ${chargeId}, status ${status}, created ${formatTime(createdAt)}`,
    ),
    formatSection(
      'Failed jobs',
      failedJobs,
      ({ name, lastError, createdAt }) => `${name}, queued ${formatTime(createdAt)}: ${lastError}`,
    ),
    formatSection(
      'Debts of deleted businesses',
      debts,
      ({ businessId, businessName, debtKobo }) =>
        `${businessName} (${businessId}): ${formatNaira(debtKobo)}`,
    ),
    formatSection(
      'Differences',
      differences,
      ({ subject, ledgerKobo, actualKobo }) =>
        `${subject}: ${formatNaira(actualKobo)}, but ${formatNaira(ledgerKobo)} in the ledger`,
    ),
  ].join('\n');
}
