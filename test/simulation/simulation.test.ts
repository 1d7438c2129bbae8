import { startScratchStack } from '@rumfa/dev/stack';
import { sum } from 'es-toolkit';
import { expect, test } from 'vitest';

import { START } from '../server/harness';
import { Random } from './random';
import { Simulation } from './simulation';
import { createWorld } from './world';

const SEEDS = process.env.SIMULATION_SEED?.split(',') ?? ['1', '2'];
const MIN_STEP_COUNT = Number(process.env.SIMULATION_STEPS ?? 150);
if (!Number.isInteger(MIN_STEP_COUNT) || MIN_STEP_COUNT < 1)
  throw new Error('SIMULATION_STEPS must be a positive integer.');

/** Races make coverage vary, so a run continues up to this count until every action has succeeded. */
const MAX_STEP_COUNT = MIN_STEP_COUNT + 500;
const TIMEOUT_MS = MAX_STEP_COUNT * 1000;
const FAILURE_LOG_LINE_COUNT = 30;

test.for(SEEDS)(
  'seed %s keeps every invariant',
  { timeout: TIMEOUT_MS },
  async (seed, { annotate, onTestFinished }) => {
    const stack = await startScratchStack();
    onTestFinished(() => stack.stop());
    stack.clock.freezeAt(START);
    const simulation = new Simulation(await createWorld(stack), new Random(seed));

    try {
      while (simulation.stepCount < MIN_STEP_COUNT) await simulation.runStep();
      while (simulation.stepCount < MAX_STEP_COUNT && simulation.listUncoveredActions().length > 0)
        await simulation.runStep();
      expect(simulation.listUncoveredActions()).toEqual([]);
      await simulation.checkQuiescentState();
    } catch (error) {
      const lines = [
        `Seed ${seed} failed at step ${simulation.stepCount}. ${(error as Error).message}`,
        `Rerun: SIMULATION_SEED=${seed} SIMULATION_STEPS=${MIN_STEP_COUNT} npm run test:server -- test/simulation`,
        ...simulation.log.slice(-FAILURE_LOG_LINE_COUNT),
      ];
      throw new Error(lines.join('\n'), { cause: error });
    }

    const { stepCount, successCounts } = simulation;
    await annotate(
      `${stepCount} steps, ${sum(Object.values(successCounts))} successful actions: ${JSON.stringify(successCounts)}`,
    );
  },
);
