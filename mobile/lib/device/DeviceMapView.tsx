import type { Point } from '@rumfa/contract/core/fields';
import { type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { type LatLng, Marker, Polyline } from 'react-native-maps';

import { COLORS } from '@/constants/theme';
import { getBoundingRegion } from '@/lib/map-region';
import type { MapViewProps } from '@/lib/ports/maps';

const CENTRE_ANCHOR = { x: 0.5, y: 0.5 };
const DASH_PATTERN = [6, 8];

function toLatLng({ lat, lng }: Point): LatLng {
  return { latitude: lat, longitude: lng };
}

export function DeviceMapView({ markers, path, onSelectPosition }: MapViewProps): ReactNode {
  const mapRef = useRef<MapView>(null);
  const isFollowingMarkersRef = useRef(true);
  const region = getBoundingRegion(markers.map(({ position }) => position));
  const { latitude, longitude, latitudeDelta, longitudeDelta } = region;

  useEffect(() => {
    if (isFollowingMarkersRef.current)
      mapRef.current?.animateToRegion({ latitude, longitude, latitudeDelta, longitudeDelta });
  }, [latitude, longitude, latitudeDelta, longitudeDelta]);

  /** A marker that moves by itself must not undo the user's pan. A pin that the user moves is still followed. */
  function handlePanDrag(): void {
    if (!onSelectPosition) isFollowingMarkersRef.current = false;
  }

  function reportPosition({
    nativeEvent: { coordinate },
  }: {
    nativeEvent: { coordinate: LatLng };
  }): void {
    onSelectPosition?.({ lat: coordinate.latitude, lng: coordinate.longitude });
  }

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={region}
      toolbarEnabled={false}
      onPanDrag={handlePanDrag}
      onPress={reportPosition}
    >
      {path && (
        <Polyline
          coordinates={path.map(toLatLng)}
          strokeColor={COLORS.ink}
          strokeWidth={3}
          lineDashPattern={DASH_PATTERN}
        />
      )}
      {markers.map(({ id, position, label, icon }, index) => (
        <Marker
          key={id}
          title={label}
          zIndex={index}
          anchor={CENTRE_ANCHOR}
          coordinate={toLatLng(position)}
          draggable={onSelectPosition !== undefined}
          onDragEnd={reportPosition}
        >
          {icon}
        </Marker>
      ))}
    </MapView>
  );
}
