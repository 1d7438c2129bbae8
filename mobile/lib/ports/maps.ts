import type { Point } from '@rumfa/contract/core/fields';
import type { ReactNode } from 'react';

export interface Geolocation {
  /** Requests the permission when needed. `unavailable` means that the device got no fix. */
  getCurrentPosition(): Promise<Point | 'denied' | 'unavailable'>;
}

export interface MapMarker {
  id: string;
  position: Point;
  label: string;
  /** Drawn centred on `position`. */
  icon: ReactNode;
}

/** The map fills its parent and keeps every marker in view. */
export interface MapViewProps {
  /** Later markers are drawn above earlier ones. */
  markers: MapMarker[];
  /** Points to join with a dashed line. It shows direction and does not follow roads. */
  path?: Point[];
  /** When set, a tap on the map or a drag of a marker reports the new position. */
  onSelectPosition?(position: Point): void;
}
