import { distanceKm } from '../addresses/distance';
import type { Point } from '../core/fields';

const ROAD_TO_STRAIGHT_LINE_RATIO = 1.4;
const RIDING_SPEED_KMH = 20;

/** A rough estimate for a motorbike in city traffic, from the straight-line distance. */
export function estimateRideMinutes(from: Point, to: Point): number {
  const roadKm = distanceKm(from, to) * ROAD_TO_STRAIGHT_LINE_RATIO;
  return Math.round((roadKm / RIDING_SPEED_KMH) * 60);
}
