import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { resolveMediaUri } from '@/lib/media-uri';
import { usePorts } from '@/lib/ports/ports-context';

/** Fills its parent. `uri` is a media URL or a local file URI. */
export function CoverImage({ uri }: { uri: string }): ReactNode {
  const { backend } = usePorts();
  return (
    <View aria-hidden className="absolute inset-0">
      <Image
        accessibilityLabel=""
        source={resolveMediaUri(backend, uri)}
        recyclingKey={uri}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
