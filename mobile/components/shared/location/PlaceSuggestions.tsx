import type { Place } from '@rumfa/contract/addresses/endpoints';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CheckRow } from '@/components/ui/CheckRow';
import { Loader } from '@/components/ui/Loader';
import { Notice } from '@/components/ui/Notice';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { usePlaceSearch } from '@/lib/endpoints/addresses';

const MAX_SUGGESTIONS = 4;

interface PlaceSuggestionsProps {
  search: string;
  onSelect(place: Place): void;
}

export function PlaceSuggestions({ search, onSelect }: PlaceSuggestionsProps): ReactNode {
  const { data, error } = usePlaceSearch({ query: { search: useDebouncedValue(search) } });

  if (!data) return error ? <Notice tone="bad" message={error.message} /> : <Loader />;
  if (data.places.length === 0) {
    return (
      <Notice message="We do not know that place. Choose the nearest town, then move the pin." />
    );
  }
  return (
    <View role="radiogroup" aria-label="Suggested places">
      {data.places.slice(0, MAX_SUGGESTIONS).map((place) => (
        <CheckRow
          key={`${place.name}, ${place.region}`}
          role="radio"
          label={place.name}
          caption={place.region}
          isChecked={false}
          onPress={() => onSelect(place)}
        />
      ))}
    </View>
  );
}
