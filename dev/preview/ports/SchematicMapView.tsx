import type { Point } from '@rumfa/contract/core/fields';
import { type MouseEvent, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { COLORS } from '@/constants/theme';
import { getBoundingRegion } from '@/lib/map-region';
import type { MapViewProps } from '@/lib/ports/maps';

import { StreetPattern } from './StreetPattern';

const METRES_PER_DEGREE = 111_200;
const SCALE_STEPS_METRES = [100, 250, 500, 1000, 2500, 5000, 10_000, 25_000, 50_000, 100_000];
const MAX_SCALE_METRES = 250_000;
const MIN_SCALE_PIXELS = 36;
const SCALE_BARS_PER_TILE = 4;

function ScaleBar({ metres, pixels }: { metres: number; pixels: number }): ReactNode {
  return (
    <View style={styles.scaleBar}>
      <View
        style={{
          width: pixels,
          height: 5,
          borderWidth: 1.5,
          borderTopWidth: 0,
          borderColor: COLORS.ink,
        }}
      />
      <Text variant="tabLabel" color="ink">
        {metres < 1000 ? `${metres} m` : `${metres / 1000} km`}
      </Text>
    </View>
  );
}

/** Draws the markers and the path to scale. The preview loads no map tiles. */
export function SchematicMapView({
  markers,
  path = [],
  onSelectPosition,
}: MapViewProps): ReactNode {
  const [{ width, height }, setSize] = useState({ width: 320, height: 200 });
  const region = getBoundingRegion(markers.map(({ position }) => position));
  const [initialCentre] = useState({ lat: region.latitude, lng: region.longitude });
  // Near the equator a degree of longitude is within 3% of a degree of latitude.
  const pixelsPerDegree = Math.min(width / region.longitudeDelta, height / region.latitudeDelta);
  const pixelsPerMetre = pixelsPerDegree / METRES_PER_DEGREE;
  const scaleMetres =
    SCALE_STEPS_METRES.find((metres) => metres * pixelsPerMetre >= MIN_SCALE_PIXELS) ??
    MAX_SCALE_METRES;
  const scalePixels = scaleMetres * pixelsPerMetre;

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

  const pathPoints = path.map(projectPoint).map(({ left, top }) => `${left},${top}`);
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
        <StreetPattern
          tilePixels={scalePixels * SCALE_BARS_PER_TILE}
          origin={projectPoint(initialCentre)}
        />
        <polyline
          points={pathPoints.join(' ')}
          fill="none"
          stroke={COLORS.ink}
          strokeWidth={3}
          strokeDasharray="5 8"
          strokeLinecap="round"
        />
      </svg>
      <ScaleBar metres={scaleMetres} pixels={scalePixels} />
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
    </View>
  );
}

const styles = StyleSheet.create({
  scaleBar: {
    position: 'absolute',
    left: 12,
    bottom: 12,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: 12,
    backgroundColor: COLORS.paper,
    pointerEvents: 'none',
  },
});
