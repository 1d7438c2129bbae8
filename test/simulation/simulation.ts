import type { Outage } from '@rumfa/dev/stand-ins/outage';
import { mapValues } from 'es-toolkit';

import { type Action, isExpectedError } from './actions/action';
import { adActions } from './actions/ads';
import { bookingActions } from './actions/bookings';
import { orderActions } from './actions/orders';
import { paymentActions } from './actions/payments';
import { payoutActions } from './actions/payouts';
import { riderActions } from './actions/riders';
import { drainProviders } from './drain-providers';
import { capacityInvariants } from './invariants/capacity';
import { checkInvariants } from './invariants/invariant';
import { lifecycleInvariants } from './invariants/lifecycle';
import { moneyInvariants } from './invariants/money';
import { quiescentInvariants } from './invariants/quiescent';
import { calculateWalletTotals } from './model/money';
import { DAY_MS, getNextMidnight, MINUTE_MS } from './model/time';
import type { Random } from './random';
import { readSnapshot } from './snapshot';
import { updateModel } from './update-model';
import type { WebhookFault } from './webhook-network';
import type { World } from './world';

const ACTIONS: Record<string, Action> = {
  ...orderActions,
  ...riderActions,
  ...bookingActions,
  ...paymentActions,
  ...payoutActions,
  ...adActions,
};
const STEP_INVARIANTS = { ...lifecycleInvariants, ...capacityInvariants, ...moneyInvariants };

const OUTAGES: Outage[] = ['down', 'lose-requests', 'lose-answers', 'lose-answers'];
const WEBHOOK_FAULTS: WebhookFault[] = ['lose', 'duplicate', 'delay'];
/** These land on and just before the deadlines of 10, 15 and 30 minutes and of 24 hours. */
const CLOCK_JUMP_MINUTES = [1, 1, 2, 9, 10, 15, 30, 120, 1439, 1440];
const MAX_ACTIONS_PER_STEP = 8;
/** The weight of an action that has not succeeded yet, so that a short run covers rare actions. */
const UNCOVERED_ACTION_WEIGHT = 15;

/** Enough for a refund to be found failed, be retried and be processed. */
const DRAIN_ROUND_COUNT = 5;
/** Longer than the interval at which the server polls a payment, refund or transfer. */
const DRAIN_ROUND_MS = 4 * DAY_MS;

interface PlannedAction {
  name: string;
  target: unknown;
}

/** The clock is frozen within a step, so the model knows the time of everything that happens. */
export class Simulation {
  readonly successCounts = mapValues(ACTIONS, () => 0);
  readonly log: string[] = [];
  stepCount = 0;

  constructor(
    private readonly world: World,
    private readonly random: Random,
  ) {}

  listUncoveredActions(): string[] {
    return Object.keys(ACTIONS).filter((name) => this.successCounts[name] === 0);
  }

  async runStep(): Promise<void> {
    const { model, stack } = this.world;
    const random = this.random.createChild();
    const jumpTimes = [
      ...CLOCK_JUMP_MINUTES.map((minutes) => model.now + minutes * MINUTE_MS),
      getNextMidnight(model.now),
    ];
    this.startStep(random.getBoolean(0.25) ? random.pickItem(jumpTimes) : model.now);

    this.injectFaults(random);
    // Otherwise due jobs run late, after the requests.
    const areJobsConcurrent = random.getBoolean();
    const tasks = this.planActions(random).map((action) =>
      this.runAction(action, random.createChild()),
    );
    await Promise.all([...tasks, areJobsConcurrent && stack.server.jobs.catchUp()]);

    this.injectFaults(random);
    await this.finishStep();
  }

  /** Stops the faults, lets the providers finish, and checks the ledger against their records. */
  async checkQuiescentState(): Promise<void> {
    this.setFaults('none', 'none', 'none');
    for (let round = 0; round < DRAIN_ROUND_COUNT; round += 1) {
      this.startStep(this.world.model.now + DRAIN_ROUND_MS);
      await drainProviders(this.world);
      await this.finishStep();
    }
    await checkInvariants(this.world, quiescentInvariants);
  }

  private startStep(now: number): void {
    const { model, owners, stack } = this.world;
    this.world.previousTotals = owners.map((owner) => calculateWalletTotals(model, owner));
    this.stepCount += 1;
    model.now = now;
    stack.clock.freezeAt(new Date(now));
    this.log.push(`step ${this.stepCount} at ${new Date(now).toISOString()}`);
  }

  private async finishStep(): Promise<void> {
    await this.world.stack.server.jobs.catchUp();
    this.world.snapshot = await readSnapshot(this.world.stack);
    updateModel(this.world);
    await checkInvariants(this.world, STEP_INVARIANTS);
  }

  private injectFaults(random: Random): void {
    const pickOutage = () => (random.getBoolean(0.25) ? random.pickItem(OUTAGES) : 'none');
    this.setFaults(
      pickOutage(),
      pickOutage(),
      random.getBoolean() ? random.pickItem(WEBHOOK_FAULTS) : 'none',
    );
  }

  private setFaults(
    paystackOutage: Outage,
    courierOutage: Outage,
    webhookFault: WebhookFault,
  ): void {
    this.world.stack.paystack.outage = paystackOutage;
    this.world.courier.outage = courierOutage;
    this.world.network.fault = webhookFault;
    this.log.push(
      `  faults: paystack=${paystackOutage} courier=${courierOutage} webhooks=${webhookFault}`,
    );
  }

  /** Some actions reuse the previous action's target, so that they race for the same rows. */
  private planActions(random: Random): PlannedAction[] {
    const targetsByName = mapValues(ACTIONS, (action) => action.listTargets(this.world));
    const pickName = (isEligible: (targets: unknown[]) => boolean) =>
      random.pickWeightedItem(
        Object.keys(ACTIONS).filter((name) => isEligible(targetsByName[name])),
        (name) => (this.successCounts[name] === 0 ? UNCOVERED_ACTION_WEIGHT : ACTIONS[name].weight),
      );

    const actionCount = random.getInteger(1, MAX_ACTIONS_PER_STEP);
    const plan: PlannedAction[] = [];
    while (plan.length < actionCount) {
      const target = plan.at(-1)?.target;
      if (target && random.getBoolean(0.3)) {
        plan.push({ name: pickName((targets) => targets.includes(target)), target });
      } else {
        const name = pickName((targets) => targets.length > 0);
        plan.push({ name, target: random.pickItem(targetsByName[name]) });
      }
    }
    return plan;
  }

  private async runAction({ name, target }: PlannedAction, random: Random): Promise<void> {
    const { id, paymentRef, reference } = target as Record<string, string | undefined>;
    const label = `  ${name}(${id ?? paymentRef ?? reference ?? ''})`;
    try {
      await ACTIONS[name].run(this.world, target, random);
      this.successCounts[name] += 1;
      this.log.push(`${label}: ok`);
    } catch (error) {
      this.log.push(`${label}: ${(error as Error).message || 'skipped'}`);
      if (!isExpectedError(error)) throw error;
    }
  }
}
