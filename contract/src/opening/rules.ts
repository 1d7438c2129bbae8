import type { Branch, ReadinessItem } from '../businesses/schemas';
import type { Moment } from '../core/lagos-time';
import { defineRefusals } from '../core/refusal';

export const PAUSE_MINUTES = [15, 30, 60] as const;

/** This many lapsed orders in a row pause the branch. */
export const MISSED_ORDER_LIMIT = 3;

export const openingRefusal = defineRefusals({ not_ready: 409, branch_closed: 409 });

export function missingReadiness(items: ReadinessItem[], tickedIds: string[]): ReadinessItem[] {
  return items.filter((item) => item.required && !tickedIds.includes(item.id));
}

/** Only `open` takes new orders. `closing` is past the closing hour with orders still active. */
export type TradingState = 'open' | 'paused' | 'closing' | 'closed';

interface Opening extends Pick<Branch, 'status' | 'pauseReason'> {
  closesAt: Moment | null;
  pausedUntil: Moment | null;
}

export function tradingState(branch: Opening, now: Moment): TradingState {
  const hasPassed = (moment: Moment | null): boolean =>
    moment !== null && new Date(moment) <= new Date(now);
  if (branch.status === 'closed') return 'closed';
  if (hasPassed(branch.closesAt)) return 'closing';
  return branch.pauseReason && !hasPassed(branch.pausedUntil) ? 'paused' : 'open';
}
