const ROUND_MULTIPLIERS = [1, 1.5, 2, 2.5, 3, 4, 5, 6, 8];

/** Three evenly spaced round integers from 0 to at least `maxValue`; only 0 when that is 0. */
export function getAxisTicks(maxValue: number): number[] {
  if (maxValue <= 0) return [0];
  const minStep = maxValue / 2;
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const multiplier = ROUND_MULTIPLIERS.find((candidate) => candidate * magnitude >= minStep) ?? 10;
  const step = Math.ceil(multiplier * magnitude);
  return [0, step, 2 * step];
}
