import type { Place } from '@rumfa/contract/addresses/endpoints';
import type { BranchLocation } from '@rumfa/contract/businesses/schemas';
import { type ReactNode, useState } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { View } from 'react-native';

import { TextField } from '@/components/ui/TextField';

import { CurrentLocationButton } from './CurrentLocationButton';
import { PinField } from './PinField';
import { PlaceSuggestions } from './PlaceSuggestions';

interface LocationFieldsProps {
  value: Partial<BranchLocation>;
  errors?: Pick<FieldErrors<BranchLocation>, 'area' | 'address' | 'lat'>;
  onChange(value: Partial<BranchLocation>): void;
}

/** Address entry: an area with autocomplete, the street, and a movable pin. */
export function LocationFields({ value, errors, onChange }: LocationFieldsProps): ReactNode {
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
        <PinField
          position={{ lat, lng }}
          onChange={(position) => onChange({ ...value, ...position })}
        />
      )}
    </View>
  );
}
