import { useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback, useState } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { resolveMediaUri } from '@/lib/media-uri';
import { usePorts } from '@/lib/ports/ports-context';
import { showToast } from '@/lib/toast';

import { CoverImage } from './CoverImage';

interface ReelPlayerProps {
  videoUri: string;
  coverUri: string;
  aspectRatio: number;
}

/** Shows the cover until it is tapped, so that no mobile data is spent on an unwatched video. */
export function ReelPlayer({ videoUri, coverUri, aspectRatio }: ReelPlayerProps): ReactNode {
  const { backend, videos } = usePorts();
  const [isPlaying, setIsPlaying] = useState(false);
  // The page stays mounted under a pushed page, where its sound would go on.
  useFocusEffect(useCallback(() => () => setIsPlaying(false), []));

  function handleError(): void {
    setIsPlaying(false);
    showToast('bad', 'The video did not play. Check your connection and try again.');
  }

  return (
    <View className="overflow-hidden rounded-22 bg-night" style={{ aspectRatio }}>
      {isPlaying ? (
        <videos.Player uri={resolveMediaUri(backend, videoUri)} onError={handleError} />
      ) : (
        <Pressable
          role="button"
          aria-label="Play video"
          onPress={() => setIsPlaying(true)}
          className="flex-1 items-center justify-center active:opacity-70"
        >
          <CoverImage uri={coverUri} />
          <View className="h-14 w-14 items-center justify-center rounded-full bg-paper pl-1">
            <Icon name="play" size={26} />
          </View>
        </Pressable>
      )}
    </View>
  );
}
