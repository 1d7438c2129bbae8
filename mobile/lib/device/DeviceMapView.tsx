import { type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { type LatLng, Marker } from 'react-native-maps';

import { getBoundingRegion } from '@/lib/map-region';
import type { MapViewProps } from '@/lib/ports/maps';

const CENTRE_ANCHOR = { x: 0.5, y: 0.5 };

export function DeviceMapView({ markers, onSelectPosition }: MapViewProps): ReactNode {
  const mapRef = useRef<MapView>(null);
  const region = getBoundingRegion(markers.map(({ position }) => position));
  const { latitude, longitude, latitudeDelta, longitudeDelta } = region;

  useEffect(() => {
    mapRef.current?.animateToRegion({ latitude, longitude, latitudeDelta, longitudeDelta });
  }, [latitude, longitude, latitudeDelta, longitudeDelta]);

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
      onPress={reportPosition}
    >
      {markers.map(({ id, position, label, icon }) => (
        <Marker
          key={id}
          title={label}
          anchor={CENTRE_ANCHOR}
          coordinate={{ latitude: position.lat, longitude: position.lng }}
          draggable={onSelectPosition !== undefined}
          onDragEnd={reportPosition}
        >
          {icon}
        </Marker>
      ))}
    </MapView>
  );
}
