import { type ReactNode, useId } from 'react';

import { COLORS } from '@/constants/theme';

const TILE_UNITS = 360;
const ROTATION_DEGREES = -14;

const STREETS =
  'M0 0H360M0 360H360M0 52H360M0 176H360M0 232H240M0 300H360M0 0V360M360 0V360M56 0V176M56 232V360M170 52V300M240 0V360M304 0V112M304 176V360M240 254H360M112 330H240M204 0V52M0 144H112';
const AVENUES = 'M0 112H360M112 0V360';
const PARKS = [
  { x: 247, y: 122, width: 106, height: 47 },
  { x: 7, y: 183, width: 95, height: 42 },
];

interface StreetPatternProps {
  tilePixels: number;
  /** The screen position of a fixed point on the ground, so that the pattern pans with the map. */
  origin: { left: number; top: number };
}

/** Decorative streets that fill the parent `svg`. They match no real place. */
export function StreetPattern({ tilePixels, origin }: StreetPatternProps): ReactNode {
  const patternId = useId();
  return (
    <>
      <pattern
        id={patternId}
        patternUnits="userSpaceOnUse"
        patternTransform={`translate(${origin.left} ${origin.top}) rotate(${ROTATION_DEGREES})`}
        viewBox={`0 0 ${TILE_UNITS} ${TILE_UNITS}`}
        width={tilePixels}
        height={tilePixels}
      >
        {PARKS.map((park) => (
          <rect key={park.x} {...park} rx={6} fill={COLORS.good} opacity={0.16} />
        ))}
        <path d={STREETS} stroke={COLORS.paper} strokeWidth={5} />
        <path d={AVENUES} stroke={COLORS.paper} strokeWidth={12} />
        <path d={AVENUES} stroke={COLORS['brand-soft']} strokeWidth={8} />
        <circle
          cx={112}
          cy={112}
          r={13}
          fill={COLORS['brand-soft']}
          stroke={COLORS.paper}
          strokeWidth={2}
        />
        <circle cx={112} cy={112} r={5} fill={COLORS.good} opacity={0.25} />
      </pattern>
      <rect width="100%" height="100%" fill={COLORS.edge} />
      <rect width="100%" height="100%" fill={`url(#${patternId})`} />
    </>
  );
}
