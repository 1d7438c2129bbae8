import { lagosDate, lagosInstant, shiftDate } from '@rumfa/contract/core/lagos-time';

import { loadFolder } from '../load-folder';
import type { Stack } from '../stack';
import { foundWorld, type Story, type World } from './world';

const HISTORY_DAYS = 61;

/** Lives through two months of trade on a rewound clock, so that every figure comes from the rules. */
export async function addSampleData(stack: Stack, historyDays = HISTORY_DAYS): Promise<World> {
  const stories = await loadFolder<Story>(new URL('stories/', import.meta.url));
  const { clock } = stack;
  const present = clock.offsetMs;
  const today = lagosDate(clock.now());

  clock.set(lagosInstant(shiftDate(today, -historyDays), '08:00'));
  const world = await foundWorld(stack);
  for (const story of stories) await story.setUp?.(world);

  for (let daysAgo = historyDays; daysAgo > 0; daysAgo -= 1) {
    const date = shiftDate(today, -daysAgo);
    clock.set(lagosInstant(date, '10:00'));
    await stack.passTime(0);
    for (const story of stories) {
      clock.set(lagosInstant(date, '10:00'));
      await story.eachDay?.(world, { date, daysAgo });
    }
  }

  clock.offsetMs = present;
  await stack.passTime(0);
  for (const story of stories) await story.today?.(world);
  return world;
}
