import { MAX_VIDEO_MEGABYTES } from '@rumfa/contract/media/schemas';
import { MAX_REEL_SECONDS } from '@rumfa/contract/reels/limits';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/IconDisc';
import { Notice } from '@/components/ui/Notice';
import { PermissionPanel } from '@/components/ui/PermissionPanel';
import { Text } from '@/components/ui/Text';
import { usePorts } from '@/lib/ports/ports-context';

import { CoverPicker } from './CoverPicker';
import { ReelPlayer } from './ReelPlayer';
import { useReelDraft } from './use-reel-draft';
import { useVideoPicker } from './use-video-picker';

export function VideoUploadArea(): ReactNode {
  const { openSettings } = usePorts();
  const { draft, updateVideo, replaceVideo } = useReelDraft();
  const { state, pickVideo, resetState } = useVideoPicker(replaceVideo);
  const { video } = draft;

  if (state.status === 'denied') {
    return (
      <PermissionPanel
        icon="images-outline"
        title="Rumfa needs access to your videos"
        message="Open Settings, allow Photos and videos for Rumfa, then come back here."
        alternative={{ label: 'Not now', onPress: resetState }}
        onOpenSettings={() => {
          resetState();
          openSettings();
        }}
      />
    );
  }
  return (
    <Card>
      {video ? (
        <View className="flex-row gap-3">
          <View className="flex-1">
            <ReelPlayer
              key={video.uri + video.coverUri}
              videoUri={video.uri}
              coverUri={video.coverUri}
              aspectRatio={5 / 8}
            />
          </View>
          <CoverPicker
            frameUris={video.frameUris}
            value={video.coverUri}
            onChange={(coverUri) => updateVideo({ ...video, coverUri })}
          />
        </View>
      ) : (
        <View className="items-center gap-2 py-3">
          <IconDisc icon="videocam-outline" size={64} />
          <Text color="ink-quiet" className="text-center">
            Up to {MAX_REEL_SECONDS} seconds and {MAX_VIDEO_MEGABYTES} MB. Upright videos look best.
          </Text>
        </View>
      )}
      {state.status === 'refused' && (
        <Notice tone="bad" icon="alert-circle-outline" message={state.reason} />
      )}
      <Button
        label={video ? 'Choose another video' : 'Choose a video'}
        shape="compact"
        fill={video ? 'grey' : 'brand'}
        isLoading={state.status === 'picking'}
        onPress={pickVideo}
      />
    </Card>
  );
}
