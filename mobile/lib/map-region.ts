import type { Point } from '@rumfa/contract/core/fields';

/** About 900 m, so that a single marker shows its street. */
const MIN_SPAN_DEGREES = 0.008;
const PADDING_FACTOR = 1.6;

export interface MapRegion {
  latitude: number;
  longitude: number;
  latitudeDelta: number;
  longitudeDelta: number;
}

function measureRange(values: number[]): { centre: number; span: number } {
  const min = Math.min(...values);
  const max = Math.max(...values);
  return {
    centre: (min + max) / 2,
    span: Math.max((max - min) * PADDING_FACTOR, MIN_SPAN_DEGREES),
  };
}

export function getBoundingRegion(positions: Point[]): MapRegion {
  const latitudes = measureRange(positions.map(({ lat }) => lat));
  const longitudes = measureRange(positions.map(({ lng }) => lng));
  return {
    latitude: latitudes.centre,
    longitude: longitudes.centre,
    latitudeDelta: latitudes.span,
    longitudeDelta: longitudes.span,
  };
}
