import { formatLagos } from '@rumfa/contract/core/lagos-time';
import type { CatalogueItem } from '@rumfa/contract/reels/schemas';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TargetRow } from '@/components/shared/ads/TargetRow';
import { ConfirmSheet } from '@/components/shared/ConfirmSheet';
import { FallbackPage } from '@/components/shared/FallbackPage';
import { formatViews } from '@/components/shared/reels/format-views';
import { StackPage } from '@/components/shared/StackPage';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { PageScroll } from '@/components/ui/PageScroll';
import { Text } from '@/components/ui/Text';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useLeavePage } from '@/hooks/use-leave-page';
import { usePermission, useWorkplace } from '@/hooks/use-workplace';
import { useReelDetail, useReelRemove } from '@/lib/endpoints/reels';
import { showToast } from '@/lib/toast';

import { REEL_BADGES } from './reel-badges';
import { ReelPlayer } from './ReelPlayer';

function describeLink({ type, priceLabel, availability }: CatalogueItem): string {
  if (availability === 'available') return `Linked ${type} · ${priceLabel}`;
  return `Customers do not see this link, because the ${type} is not available.`;
}

export function ReelDetailPage({ reelId }: { reelId: string }): ReactNode {
  const { branchId } = useWorkplace();
  const canPromote = usePermission('ads');
  const leavePage = useLeavePage();
  const reelQuery = useReelDetail({ branchId, reelId });
  const reelRemove = useReelRemove();
  const removeSheet = useDisclosure();
  const reel = reelQuery.data;

  async function removeReel(): Promise<void> {
    if (!(await reelRemove.mutate({ branchId, reelId }))) return;
    showToast('good', 'The reel is removed.');
    leavePage(() => router.dismissTo('/reels'));
  }

  if (!reel) {
    return <FallbackPage title="Reel" query={reelQuery} />;
  }
  return (
    <StackPage
      title="Reel"
      action={<IconButton icon="trash-outline" label="Remove" onPress={removeSheet.open} />}
      footer={
        canPromote &&
        reel.status === 'live' && (
          <Button
            label="Promote this reel"
            shape="block"
            icon="megaphone-outline"
            onPress={() => router.push({ pathname: '/ads/new', params: { reelId } })}
          />
        )
      }
    >
      <PageScroll onRefresh={reelQuery.refetch}>
        {reel.rejectReason !== null && (
          <Notice tone="bad" icon="alert-circle-outline" message={reel.rejectReason} />
        )}
        <ReelPlayer videoUri={reel.videoUrl} coverUri={reel.thumbUrl} aspectRatio={7 / 8} />
        <Card>
          <View className="flex-row items-start gap-3">
            <View className="flex-1">
              <Text variant="section">{formatViews(reel.views)}</Text>
              <Text variant="caption">Posted {formatLagos(reel.createdAt, 'D MMMM YYYY')}</Text>
            </View>
            <Badge {...REEL_BADGES[reel.status]} />
          </View>
          {reel.caption !== '' && <Text>{reel.caption}</Text>}
        </Card>
        {reel.linkedItem && (
          <TargetRow target={reel.linkedItem} caption={describeLink(reel.linkedItem)} />
        )}
      </PageScroll>
      {removeSheet.isOpen && (
        <ConfirmSheet
          icon="trash-outline"
          title="Remove this reel?"
          message="It leaves Explore for good, and any ad for it stops."
          confirmLabel="Remove reel"
          isDestructive
          isLoading={reelRemove.isPending}
          onConfirm={removeReel}
          onClose={removeSheet.close}
        />
      )}
    </StackPage>
  );
}
