import { parseArgs } from 'node:util';

import { lagosDate, lagosInstant, shiftDate } from '@rumfa/contract/core/lagos-time';
import { z } from 'zod';

import { createPaystackClient } from './adapters/paystack/client';
import { createMovementGateway } from './adapters/paystack/movements';
import { formatReconciliation } from './modules/operations/format-reconciliation';
import { reconcileLedger } from './modules/operations/reconcile-ledger';
import { openDatabase, openPool } from './platform/database';
import { readSettings } from './platform/settings';

const DEFAULT_DAY_COUNT = 7;
const EXIT_CODES = { reconciled: 0, differenceFound: 1, notCompleted: 2 };

/** Returns Lagos dates, both inclusive. The default ends yesterday, since today's money is in flight. */
function parseDateArguments(): { from: string; to: string } {
  const today = lagosDate(new Date());
  const { from, to } = parseArgs({
    options: {
      from: { type: 'string', default: shiftDate(today, -DEFAULT_DAY_COUNT) },
      to: { type: 'string', default: shiftDate(today, -1) },
    },
  }).values;
  if (!z.array(z.iso.date()).safeParse([from, to]).success || from > to)
    throw new Error(
      `--from (${from}) and --to (${to}) must be YYYY-MM-DD dates in ascending order.`,
    );
  return { from, to };
}

/** Prints the report and returns the exit code. */
async function runReconciliation(): Promise<number> {
  const { from, to } = parseDateArguments();
  const range = { start: lagosInstant(from), end: lagosInstant(shiftDate(to, 1)) };
  const settings = readSettings(process.env);
  const paystack = createMovementGateway(
    createPaystackClient(settings.PAYSTACK_BASE_URL, settings.PAYSTACK_SECRET_KEY),
  );
  const db = openDatabase(openPool(settings.DATABASE_URL, 1, console));
  try {
    console.log(`Reconciling ${from} to ${to}, Lagos time`);
    const reconciliation = await reconcileLedger({ db }, paystack, range, new Date());
    console.log(formatReconciliation(reconciliation));
    return reconciliation.differences.length > 0
      ? EXIT_CODES.differenceFound
      : EXIT_CODES.reconciled;
  } finally {
    await db.destroy();
  }
}

try {
  process.exitCode = await runReconciliation();
} catch (error) {
  console.error((error instanceof Error && error.message) || error);
  process.exitCode = EXIT_CODES.notCompleted;
}
