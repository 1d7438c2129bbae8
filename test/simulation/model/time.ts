export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const LAGOS_OFFSET_MS = HOUR_MS;

/** The count of Lagos days since the epoch. */
export function getDayIndex(time: number): number {
  return Math.floor((time + LAGOS_OFFSET_MS) / DAY_MS);
}

export function getLagosDate(time: number): string {
  return new Date(time + LAGOS_OFFSET_MS).toISOString().slice(0, 10);
}

export function getNextMidnight(time: number): number {
  return (getDayIndex(time) + 1) * DAY_MS - LAGOS_OFFSET_MS;
}
