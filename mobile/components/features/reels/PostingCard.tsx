import { useKeepAwake } from 'expo-keep-awake';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';

import { CoverImage } from './CoverImage';
import type { StepProgress } from './upload-draft-video';

export function PostingCard({
  coverUri,
  progress,
}: {
  coverUri: string;
  progress: StepProgress;
}): ReactNode {
  // A locked screen suspends the app, which stops the compression and the upload.
  useKeepAwake('reel-posting', { suppressDeactivateWarnings: true });

  return (
    <Card>
      <View className="my-2 h-60 w-40 self-center overflow-hidden rounded-22 bg-night">
        <CoverImage uri={coverUri} />
      </View>
      <ProgressBar {...progress} />
      <Text variant="caption" className="text-center">
        Stay on this page until it finishes. If it stops, your draft is kept.
      </Text>
    </Card>
  );
}
