import { type Branch, type Business, CATEGORY_NAMES } from '@rumfa/contract/businesses/schemas';
import { countOf } from '@rumfa/contract/core/words';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Thumbnail } from '@/components/shared/media/Thumbnail';
import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import { useDisclosure } from '@/hooks/use-disclosure';
import { resolveMediaUri } from '@/lib/media-uri';
import { usePorts } from '@/lib/ports/ports-context';

export function ProfileHeader({
  business,
  branch,
}: {
  business: Business;
  branch: Branch;
}): ReactNode {
  const { backend, photos } = usePorts();
  const viewer = useDisclosure();
  const photoUris = branch.photos.map((url) => resolveMediaUri(backend, url));

  return (
    <View className="overflow-hidden rounded-24 bg-paper">
      {photoUris.length > 0 && (
        <Pressable
          role="button"
          aria-label="View photos full screen"
          onPress={viewer.open}
          className="h-48 items-end justify-end bg-edge p-3 active:opacity-70"
        >
          <Image accessibilityLabel="" source={photoUris[0]} style={StyleSheet.absoluteFill} />
          <Badge tone="neutral" label={countOf(photoUris.length, 'photo')} />
        </Pressable>
      )}
      <View className="gap-3 p-4">
        <View className="flex-row items-center gap-3">
          <Thumbnail uri={business.logoUrl} size={60} placeholderIcon="storefront-outline" />
          <View className="flex-1">
            <Text role="heading" variant="section">
              {business.name}
            </Text>
            <Text variant="caption">
              {CATEGORY_NAMES[business.category]} · {branch.name}
            </Text>
          </View>
        </View>
        {business.description ? <Text numberOfLines={4}>{business.description}</Text> : null}
      </View>
      {viewer.isOpen && <photos.Viewer uris={photoUris} initialIndex={0} onClose={viewer.close} />}
    </View>
  );
}
