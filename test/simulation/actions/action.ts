import { Refusal } from '@rumfa/contract/core/refusal';

import type { Random } from '../random';
import type { World } from '../world';

export interface Action<Target = unknown> {
  weight: number;
  /** The order, booking, owner or other object to act on. Actions that share a target can race. */
  listTargets(world: World): Target[];
  /** Sends the requests and records their effect in the model. A refused request throws. */
  run(world: World, target: Target, random: Random): Promise<unknown>;
}

export function defineAction<Target>(action: Action<Target>): Action<Target> {
  return action;
}

/** Thrown when a concurrent action has left nothing to do. */
export class ActionSkipped extends Error {}

/** Every request is well formed, so only a conflict or a provider outage can refuse it. */
export function isExpectedError(error: unknown): boolean {
  if (error instanceof ActionSkipped) return true;
  return (
    error instanceof Refusal && (error.status === 409 || error.code === 'provider_unreachable')
  );
}

/** Sends an idempotent request, and sometimes a concurrent duplicate, as a retrying client does. */
export async function sendWithDuplicate<Result>(
  random: Random,
  sendRequest: () => Promise<Result>,
): Promise<Result> {
  if (!random.getBoolean(0.2)) return sendRequest();
  const results = await Promise.allSettled([sendRequest(), sendRequest()]);
  const errors = results
    .filter((result) => result.status === 'rejected')
    .map(({ reason }) => reason);
  const unexpectedError = errors.find((error) => !isExpectedError(error));
  const success = results.find((result) => result.status === 'fulfilled');
  if (unexpectedError || !success) throw unexpectedError ?? errors[0];
  return success.value;
}
