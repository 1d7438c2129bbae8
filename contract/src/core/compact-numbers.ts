const SCALES = [
  { size: 1_000_000_000, suffix: 'bn' },
  { size: 1_000_000, suffix: 'm' },
  { size: 1000, suffix: 'k' },
];

/** `950`, `200k` or `1.5m`: a non-negative `value` shortened for a chart axis. */
export function formatCompactNumber(value: number): string {
  const { size = 1, suffix = '' } = SCALES.find((scale) => value >= scale.size) ?? {};
  return `${Number((value / size).toFixed(2))}${suffix}`;
}

export function formatCompactNaira(kobo: number): string {
  return `₦${formatCompactNumber(kobo / 100)}`;
}
