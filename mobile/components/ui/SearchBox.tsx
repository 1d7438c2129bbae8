import { clsx } from 'clsx';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { BareInput } from './BareInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

const MAX_SEARCH_LENGTH = 80;

interface SearchBoxProps {
  label: string;
  value: string;
  autoFocus?: boolean;
  onChange(text: string): void;
}

export function SearchBox({ label, value, autoFocus, onChange }: SearchBoxProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      className={clsx(
        'min-h-[56px] flex-row items-center gap-2 rounded-18 border-2 bg-paper pl-4 pr-1',
        isFocused ? 'border-brand' : 'border-rule',
      )}
    >
      <Icon name="search-outline" color="ink-quiet" />
      <BareInput
        aria-label={label}
        placeholder={label}
        autoFocus={autoFocus}
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_SEARCH_LENGTH}
        value={value}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        className="min-h-[52px] flex-1 font-400 text-[16px]"
      />
      {value !== '' && (
        <IconButton icon="close" label="Clear search" fill="grey" onPress={() => onChange('')} />
      )}
    </View>
  );
}
