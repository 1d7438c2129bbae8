import { test as browserTest } from '../browser/fixtures';
import { AppDriver } from './app-driver';
import { createRouteSample, SAMPLE_TIME } from './route-sample';

interface WorkerFixtures {
  historyDays: number | undefined;
  sample: Awaited<ReturnType<typeof createRouteSample>>;
}

/** Playwright starts separate workers for these fixtures, so other tests never see the sample data. */
export const test = browserTest.extend<{ app: AppDriver }, WorkerFixtures>({
  historyDays: [undefined, { scope: 'worker', option: true }],

  sample: [
    async ({ stack, historyDays }, provide) => provide(await createRouteSample(stack, historyDays)),
    { scope: 'worker', auto: true },
  ],

  async app({ page, stack }, provide) {
    stack.clock.set(SAMPLE_TIME);
    await provide(new AppDriver(page));
  },
});
