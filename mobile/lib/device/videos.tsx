import { SECOND_MS } from '@rumfa/contract/core/lagos-time';
import { useEventListener } from 'expo';
import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import {
  createVideoPlayer,
  useVideoPlayer,
  type VideoPlayer,
  type VideoThumbnail,
  VideoView,
} from 'expo-video';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { VideoPlayerProps, Videos } from '@/lib/ports/videos';

import { moveToDraftsDirectory } from './local-files';
import { saveDraftJpeg } from './save-draft-jpeg';

const MAX_EDGE_PIXELS = 960;
const PROGRESS_STEP_PERCENT = 2;

function DeviceVideoPlayer({ uri, onError }: VideoPlayerProps): ReactNode {
  const player = useVideoPlayer(uri, (newPlayer) => newPlayer.play());
  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') onError();
  });
  // Android cannot clip the default SurfaceView to rounded corners.
  return (
    <VideoView
      player={player}
      style={StyleSheet.absoluteFill}
      contentFit="contain"
      surfaceType="textureView"
    />
  );
}

/** On iOS `replaceAsync` resolves before the player has its item, and until then it has no thumbnails. */
function loadSource(player: VideoPlayer, uri: string): Promise<void> {
  return new Promise((resolve, reject) => {
    player.addListener('statusChange', ({ status, error }) => {
      if (status === 'readyToPlay') resolve();
      if (status === 'error') reject(new Error(`Cannot load ${uri}: ${error?.message}`));
    });
    player.replaceAsync(uri).catch(reject);
  });
}

async function saveFrame(frame: VideoThumbnail): Promise<string> {
  const frameUri = await saveDraftJpeg(ImageManipulator.manipulate(frame));
  frame.release();
  return frameUri;
}

export const deviceVideos: Videos = {
  Player: DeviceVideoPlayer,

  async pickVideo() {
    if (!(await ImagePicker.requestMediaLibraryPermissionsAsync()).granted) return 'denied';
    const { assets } = await ImagePicker.launchImageLibraryAsync({
      mediaTypes: 'videos',
      shouldDownloadFromNetwork: true,
    });
    const asset = assets?.[0];
    if (!asset) return null;
    if (!asset.duration) throw new Error(`The picked file ${asset.uri} has no duration.`);
    const uri = await moveToDraftsDirectory(asset.uri);
    return { uri, durationSeconds: asset.duration / SECOND_MS, sizeBytes: new File(uri).size };
  },

  async extractFrames(uri, timesSeconds) {
    const player = createVideoPlayer(null);
    try {
      await loadSource(player, uri);
      const frames = await player.generateThumbnailsAsync(timesSeconds, {
        maxWidth: MAX_EDGE_PIXELS,
        maxHeight: MAX_EDGE_PIXELS,
      });
      return await Promise.all(frames.map(saveFrame));
    } finally {
      player.release();
    }
  },

  async compressVideo(uri, { signal, onProgress }) {
    // Loaded on first use, because importing the package initialises its native module.
    const { Video } = await import('react-native-compressor');
    const outputUri = await Video.compress(
      uri,
      {
        maxSize: MAX_EDGE_PIXELS,
        progressDivider: PROGRESS_STEP_PERCENT,
        getCancellationId: (cancellationId) =>
          signal.addEventListener('abort', () => Video.cancelCompression(cancellationId)),
      },
      onProgress,
    );
    // When an export fails on iOS, the compressor returns the source file.
    return outputUri === uri ? uri : moveToDraftsDirectory(outputUri);
  },
};
