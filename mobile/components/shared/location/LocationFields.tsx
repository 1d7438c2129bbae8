import type { Place } from '@rumfa/contract/addresses/endpoints';
import type { BranchLocation } from '@rumfa/contract/businesses/schemas';
import { type ReactNode, useState } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { View } from 'react-native';

import { FieldFrame } from '@/components/ui/FieldFrame';
import { TextField } from '@/components/ui/TextField';
import { usePorts } from '@/lib/ports/ports-context';

import { CurrentLocationButton } from './CurrentLocationButton';
import { MapMarkerIcon } from './MapMarkerIcon';
import { PlaceSuggestions } from './PlaceSuggestions';

interface LocationFieldsProps {
  value: Partial<BranchLocation>;
  errors?: Pick<FieldErrors<BranchLocation>, 'area' | 'address' | 'lat'>;
  onChange(value: Partial<BranchLocation>): void;
}

/** Address entry: an area with autocomplete, the street, and a movable pin. */
export function LocationFields({ value, errors, onChange }: LocationFieldsProps): ReactNode {
  const { MapView } = usePorts();
  const { area = '', address = '', lat, lng } = value;
  const [isSearching, setIsSearching] = useState(false);
  const missingPinError =
    errors?.lat && 'Choose one of the suggested places, or use your location.';

  function changeArea(text: string): void {
    setIsSearching(text.trim() !== '');
    onChange({ ...value, area: text });
  }

  function selectPlace(place: Place): void {
    setIsSearching(false);
    onChange({ ...value, area: `${place.name}, ${place.region}`, lat: place.lat, lng: place.lng });
  }

  return (
    <View className="gap-3">
      <TextField
        label="Town or area"
        icon="search-outline"
        placeholder="Lekki, Wuse 2, Kano…"
        autoCorrect={false}
        value={area}
        onChangeText={changeArea}
        error={errors?.area?.message ?? missingPinError}
      />
      {isSearching && <PlaceSuggestions search={area} onSelect={selectPlace} />}
      <CurrentLocationButton onLocate={selectPlace} />
      <TextField
        label="Street and landmark"
        autoComplete="street-address"
        value={address}
        onChangeText={(text) => onChange({ ...value, address: text })}
        error={errors?.address?.message}
      />
      {lat !== undefined && lng !== undefined && (
        <FieldFrame
          label="Pin on the map"
          hint="Tap the map to move the pin to the door. Riders go there."
        >
          <View className="h-48 overflow-hidden rounded-16">
            <MapView
              markers={[
                {
                  id: 'pin',
                  position: { lat, lng },
                  label: 'Pin',
                  icon: <MapMarkerIcon icon="location" fill="dark" />,
                },
              ]}
              onSelectPosition={(position) => onChange({ ...value, ...position })}
            />
          </View>
        </FieldFrame>
      )}
    </View>
  );
}
