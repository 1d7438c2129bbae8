import type { Place } from '@rumfa/contract/addresses/endpoints';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { PermissionPanel } from '@/components/ui/PermissionPanel';
import { usePlaceNearest } from '@/lib/endpoints/addresses';
import { usePorts } from '@/lib/ports/ports-context';
import { showToast } from '@/lib/toast';

/** Calls `onLocate` with the device's coordinates and the name of the nearest known place. */
export function CurrentLocationButton({ onLocate }: { onLocate(place: Place): void }): ReactNode {
  const { geolocation, openSettings } = usePorts();
  const placeNearest = usePlaceNearest();
  const [status, setStatus] = useState<'idle' | 'locating' | 'denied'>('idle');

  async function locateDevice(): Promise<void> {
    setStatus('locating');
    const position = await geolocation.getCurrentPosition();
    if (position === 'denied') return setStatus('denied');
    if (position === 'unavailable') {
      showToast('caution', 'Your phone could not find where you are. Type the area instead.');
    } else {
      const place = await placeNearest.mutate({ query: position }, ({ message }) =>
        showToast('bad', message),
      );
      if (place) onLocate({ ...place, ...position });
    }
    setStatus('idle');
  }

  if (status === 'denied') {
    return (
      <PermissionPanel
        icon="location-outline"
        title="Location is off for Rumfa"
        message="Allow location in Settings to drop the pin where you stand, or type the address yourself."
        alternative={{ label: 'Type the address', onPress: () => setStatus('idle') }}
        onOpenSettings={openSettings}
      />
    );
  }
  return (
    <Button
      label="Use my location"
      icon="navigate-outline"
      shape="compact"
      fill="grey"
      isLoading={status === 'locating'}
      onPress={locateDevice}
    />
  );
}
