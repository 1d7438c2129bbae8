import type { Point } from '@rumfa/contract/core/fields';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FieldFrame } from '@/components/ui/FieldFrame';
import { usePorts } from '@/lib/ports/ports-context';

import { MapMarkerIcon } from './MapMarkerIcon';

export function PinField({
  position,
  onChange,
}: {
  position: Point;
  onChange(position: Point): void;
}): ReactNode {
  const { MapView } = usePorts();
  const pin = {
    id: 'pin',
    position,
    label: 'Pin',
    icon: <MapMarkerIcon icon="location" fill="dark" />,
  };
  return (
    <FieldFrame label="Pin on the map" hint="Tap the map to move the pin to the door.">
      <View className="h-48 overflow-hidden rounded-16">
        <MapView markers={[pin]} onSelectPosition={onChange} />
      </View>
    </FieldFrame>
  );
}
