import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

import { CoverImage } from './CoverImage';

interface CoverPickerProps {
  frameUris: string[];
  value: string;
  onChange(frameUri: string): void;
}

export function CoverPicker({ frameUris, value, onChange }: CoverPickerProps): ReactNode {
  const selectedIndex = frameUris.indexOf(value);
  return (
    <View className="flex-1 gap-1">
      <Text variant="label" className="px-1">
        Cover
      </Text>
      <View role="radiogroup" aria-label="Cover" className="flex-row flex-wrap">
        {frameUris.map((frameUri, index) => (
          <Pressable
            key={index}
            role="radio"
            aria-label={`Cover ${index + 1}`}
            aria-checked={index === selectedIndex}
            onPress={() => onChange(frameUri)}
            className="w-1/2 p-1 active:opacity-70"
          >
            <View className="aspect-[2/3] overflow-hidden rounded-12 bg-canvas">
              <CoverImage uri={frameUri} />
              {index === selectedIndex && (
                <View className="flex-1 items-end rounded-12 border-2 border-ink p-1">
                  <View className="h-6 w-6 items-center justify-center rounded-full bg-ink">
                    <Icon name="checkmark" size={16} color="brand" />
                  </View>
                </View>
              )}
            </View>
          </Pressable>
        ))}
      </View>
    </View>
  );
}
