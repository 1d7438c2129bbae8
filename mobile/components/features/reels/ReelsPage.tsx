import type { Reel } from '@rumfa/contract/reels/schemas';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Thumbnail } from '@/components/shared/media/Thumbnail';
import { PagedList } from '@/components/shared/PagedList';
import { StackPage } from '@/components/shared/StackPage';
import { Badge } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import type { StatusMessageProps } from '@/components/ui/StatusMessage';
import { useWorkplace } from '@/hooks/use-workplace';
import { useReelList } from '@/lib/endpoints/reels';

import { ReelTile } from './ReelTile';
import { useReelDraft } from './use-reel-draft';

interface GridRow {
  id: string;
  left: Reel;
  right: Reel | undefined;
}

function openReelEditor(): void {
  router.push('/reels/new');
}

const NO_REELS: StatusMessageProps = {
  icon: 'videocam-outline',
  title: 'No reels yet',
  message: 'Show customers what you do in a short video. Reels appear in Explore for free.',
  action: { label: 'Post your first reel', onPress: openReelEditor },
};

function groupIntoRows(reels: Reel[]): GridRow[] {
  return reels.flatMap((reel, index) =>
    index % 2 === 0 ? [{ id: reel.id, left: reel, right: reels[index + 1] }] : [],
  );
}

export function ReelsPage(): ReactNode {
  const { branchId } = useWorkplace();
  const reelsQuery = useReelList({ branchId, query: {} });
  const { draft } = useReelDraft();

  return (
    <StackPage
      title="Reels"
      action={<IconButton icon="add" label="New reel" fill="brand" onPress={openReelEditor} />}
    >
      <PagedList
        query={{ ...reelsQuery, data: reelsQuery.data && groupIntoRows(reelsQuery.data) }}
        emptyState={NO_REELS}
        header={
          draft.video && (
            <Row
              leading={<Thumbnail uri={draft.video.coverUri} size={56} />}
              title="Finish your reel"
              caption="Saved on this phone"
              trailing={<Badge label="Draft" tone="caution" />}
              onPress={openReelEditor}
            />
          )
        }
        renderItem={({ left, right }) => (
          <View className="flex-row gap-3">
            <ReelTile reel={left} />
            {right ? <ReelTile reel={right} /> : <View className="flex-1" />}
          </View>
        )}
      />
    </StackPage>
  );
}
