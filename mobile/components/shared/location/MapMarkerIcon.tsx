import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type GlyphName, Icon } from '@/components/ui/Icon';

export function MapMarkerIcon({
  icon,
  fill,
}: {
  icon: GlyphName;
  fill: 'brand' | 'dark';
}): ReactNode {
  return (
    <View
      className={clsx(
        'h-10 w-10 items-center justify-center rounded-full border-2 border-paper',
        fill === 'brand' ? 'bg-brand' : 'bg-ink',
      )}
    >
      <Icon name={icon} size={18} color={fill === 'brand' ? 'ink' : 'brand'} />
    </View>
  );
}
