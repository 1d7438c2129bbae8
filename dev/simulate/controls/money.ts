import { formatNaira, parseNaira } from '@rumfa/contract/core/money';
import { Argument, type Command, InvalidArgumentError } from 'commander';

import type { Stack } from '../../stack';
import {
  type HeldRefund,
  PENDING_TRANSFER_STATUSES,
  type TransferRecord,
} from '../../stand-ins/paystack/account';
import type { ControlDesk } from '../serve-controls';

const TRANSFER_STATUS_BY_ACTION = {
  settle: 'success',
  fail: 'failed',
  reverse: 'reversed',
  reject: 'rejected',
  hold: 'otp',
} satisfies Record<string, TransferRecord['status']>;

const REFUND_STATUS_BY_ACTION = {
  finish: 'processed',
  fail: 'failed',
  stall: 'needs-attention',
} satisfies Record<string, HeldRefund['status']>;

interface EventOptions {
  reference?: string;
  webhook: boolean;
  twice?: boolean;
}

function addEventCommand(program: Command, name: string, description: string): Command {
  return program
    .command(name)
    .description(description)
    .option('--reference <reference>', 'act on this one instead of the newest')
    .option('--no-webhook', 'send no webhook')
    .option('--twice', 'send each webhook twice');
}

/** Runs `change` with the webhook delivery that `options` select, then runs the jobs that became due. */
async function applyChange<Result>(
  stack: Stack,
  options: EventOptions,
  change: () => Promise<Result>,
): Promise<Result> {
  const { account } = stack.paystack;
  const previousCopies = account.webhookCopies;
  if (options.twice) account.webhookCopies = 2;
  if (!options.webhook) account.webhookCopies = 0;
  const result = await change().finally(() => {
    account.webhookCopies = previousCopies;
  });
  await stack.passTime(0);
  return result;
}

function parseAmount(text: string): number {
  const amountKobo = parseNaira(text);
  if (amountKobo === null || amountKobo <= 0)
    throw new InvalidArgumentError('Give naira, such as 2500.');
  return amountKobo;
}

function addTransferControl({ program, stack, say }: ControlDesk): void {
  const { account } = stack.paystack;
  addEventCommand(
    program,
    'transfer',
    "decide the newest payout's transfer; reverse also takes a settled one",
  )
    .addArgument(new Argument('<action>').choices(Object.keys(TRANSFER_STATUS_BY_ACTION)))
    .action(async (action: keyof typeof TRANSFER_STATUS_BY_ACTION, options: EventOptions) => {
      await stack.passTime(0);
      const eligibleStatuses = [
        ...PENDING_TRANSFER_STATUSES,
        ...(action === 'reverse' ? ['success'] : []),
      ];
      const transfer = account.records.transfers.findLast(({ reference, status }) =>
        options.reference ? reference === options.reference : eligibleStatuses.includes(status),
      );
      if (!transfer)
        throw new Error(`Paystack has no transfer to ${action}. Request a payout first.`);
      await applyChange(stack, options, () =>
        account.setTransferStatus(transfer.reference, TRANSFER_STATUS_BY_ACTION[action]),
      );
      say(
        `The transfer of ${formatNaira(transfer.amount)} (${transfer.reference}) is now: ${transfer.status}.`,
      );
    });
}

function addRefundControl({ program, stack, say }: ControlDesk): void {
  const { account } = stack.paystack;
  addEventCommand(program, 'refund', 'decide the newest unfinished refund')
    .addArgument(new Argument('<action>').choices(Object.keys(REFUND_STATUS_BY_ACTION)))
    .action(async (action: keyof typeof REFUND_STATUS_BY_ACTION, options: EventOptions) => {
      await stack.passTime(0);
      const refund = account.records.refunds.findLast(({ reference, status }) =>
        options.reference
          ? reference === options.reference
          : !['processed', 'failed'].includes(status),
      );
      if (!refund)
        throw new Error(`Paystack has no refund to ${action}. Reject or refund an order first.`);
      await applyChange(stack, options, () =>
        account.moveRefund(refund, REFUND_STATUS_BY_ACTION[action]),
      );
      say(`The refund of ${formatNaira(refund.amount)} is now: ${refund.status}.`);
    });
}

function addDisputeControl({ program, stack, say }: ControlDesk): void {
  const { account } = stack.paystack;
  addEventCommand(program, 'dispute', 'lose a dispute over the newest payment')
    .argument('[naira]', 'the amount lost; by default the whole payment', parseAmount)
    .action(async (amountKobo: number | undefined, options: EventOptions) => {
      const newestCharge = Object.values(account.records.charges)
        .filter(({ status }) => status === 'success')
        .sort((first, second) => second.id - first.id)[0];
      const reference = options.reference ?? newestCharge?.reference;
      if (!reference)
        throw new Error('Paystack has no payment to dispute. Pay for an order first.');
      const dispute = await applyChange(stack, options, () =>
        account.disputeCharge(reference, { refund_amount: amountKobo }),
      );
      say(`A dispute of ${formatNaira(dispute.refund_amount)} over ${reference} was lost.`);
    });
}

function addBalanceControl({ program, stack, say }: ControlDesk): void {
  program
    .command('paystack-balance')
    .description(
      "make Paystack refuse new transfers for the platform's low balance, or accept them again",
    )
    .addArgument(new Argument('<state>').choices(['low', 'funded']))
    .action((state: 'low' | 'funded') => {
      stack.paystack.account.hasLowBalance = state === 'low';
      say(`The platform's Paystack balance is now: ${state}.`);
    });
}

export default function addMoneyControls(context: ControlDesk): void {
  addTransferControl(context);
  addRefundControl(context);
  addDisputeControl(context);
  addBalanceControl(context);
}
