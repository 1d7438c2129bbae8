import { useVideoPlayer, VideoView } from 'expo-video';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { VideoPlayerProps, Videos } from '@/lib/ports/videos';

function DeviceVideoPlayer({ uri }: VideoPlayerProps): ReactNode {
  const player = useVideoPlayer(uri);
  return <VideoView player={player} style={StyleSheet.absoluteFill} contentFit="contain" />;
}

export const deviceVideos: Videos = { Player: DeviceVideoPlayer };
