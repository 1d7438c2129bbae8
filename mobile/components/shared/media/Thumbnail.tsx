import { getThumbnailUrl, isMediaUrl } from '@rumfa/contract/media/schemas';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type GlyphName, Icon } from '@/components/ui/Icon';
import { resolveMediaUri } from '@/lib/media-uri';
import { usePorts } from '@/lib/ports/ports-context';

interface ThumbnailProps {
  /** A photo's media URL or local file URI. */
  uri: string | null | undefined;
  size: number;
  placeholderIcon?: GlyphName;
}

/** A decorative square picture. The placeholder shows when there is no photo and while it loads. */
export function Thumbnail({
  uri,
  size,
  placeholderIcon = 'image-outline',
}: ThumbnailProps): ReactNode {
  const { backend } = usePorts();
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-16 bg-canvas"
      style={{ width: size, height: size }}
    >
      <Icon name={placeholderIcon} size={size / 3} color="ink-quiet" />
      {uri ? (
        <Image
          accessibilityLabel=""
          source={resolveMediaUri(backend, isMediaUrl(uri) ? getThumbnailUrl(uri) : uri)}
          recyclingKey={uri}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}
