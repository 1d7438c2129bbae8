import type { Point } from '@rumfa/contract/core/fields';
import { type MouseEvent, type ReactNode, useId, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { COLORS } from '@/constants/theme';
import { getBoundingRegion } from '@/lib/map-region';
import type { MapViewProps } from '@/lib/ports/maps';

const METRES_PER_DEGREE = 111_200;
const GRID_SPACINGS_METRES = [100, 250, 500, 1000, 2500, 5000, 25_000];
const MAX_GRID_SPACING_METRES = 250_000;
const MIN_GRID_SPACING_PIXELS = 40;

/** Draws the markers to scale on a metre grid. The preview loads no map tiles. */
export function SchematicMapView({ markers, onSelectPosition }: MapViewProps): ReactNode {
  const patternId = useId();
  const [{ width, height }, setSize] = useState({ width: 320, height: 200 });
  const region = getBoundingRegion(markers.map(({ position }) => position));
  // Near the equator a degree of longitude is within 3% of a degree of latitude.
  const pixelsPerDegree = Math.min(width / region.longitudeDelta, height / region.latitudeDelta);
  const pixelsPerMetre = pixelsPerDegree / METRES_PER_DEGREE;
  const gridMetres =
    GRID_SPACINGS_METRES.find((metres) => metres * pixelsPerMetre >= MIN_GRID_SPACING_PIXELS) ??
    MAX_GRID_SPACING_METRES;
  const gridPixels = gridMetres * pixelsPerMetre;

  function projectPoint({ lat, lng }: Point): { left: number; top: number } {
    return {
      left: width / 2 + (lng - region.longitude) * pixelsPerDegree,
      top: height / 2 - (lat - region.latitude) * pixelsPerDegree,
    };
  }

  function reportClick({ clientX, clientY, currentTarget }: MouseEvent): void {
    const { left, top } = currentTarget.getBoundingClientRect();
    onSelectPosition?.({
      lat: region.latitude - (clientY - top - height / 2) / pixelsPerDegree,
      lng: region.longitude + (clientX - left - width / 2) / pixelsPerDegree,
    });
  }

  const origin = projectPoint({ lat: 0, lng: 0 });
  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
    >
      <svg
        role="img"
        aria-label="Map"
        width="100%"
        height="100%"
        onClick={reportClick}
        style={{ background: COLORS.paper }}
      >
        <pattern
          id={patternId}
          patternUnits="userSpaceOnUse"
          viewBox="0 0 120 120"
          x={origin.left % (gridPixels * 3)}
          y={origin.top % (gridPixels * 3)}
          width={gridPixels * 3}
          height={gridPixels * 3}
        >
          {Array.from({ length: 9 }, (_, index) => (
            <rect
              key={index}
              x={(index % 3) * 40 + 2}
              y={Math.floor(index / 3) * 40 + 2}
              width={36}
              height={36}
              rx={4}
              fill={index === 4 ? COLORS['good-soft'] : COLORS.rule}
            />
          ))}
        </pattern>
        <rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </svg>
      {markers.map(({ id, position, label, icon }) => (
        <div
          key={id}
          role="img"
          aria-label={label}
          style={{
            position: 'absolute',
            ...projectPoint(position),
            translate: '-50% -50%',
            transition: 'left 0.4s, top 0.4s',
            pointerEvents: 'none',
          }}
        >
          {icon}
        </div>
      ))}
      <View style={{ position: 'absolute', left: 12, bottom: 10, pointerEvents: 'none' }}>
        <Text variant="tabLabel" color="ink">
          {gridMetres < 1000 ? `${gridMetres} m` : `${gridMetres / 1000} km`}
        </Text>
        <View style={{ width: gridPixels, height: 2, backgroundColor: COLORS.ink }} />
      </View>
    </View>
  );
}
