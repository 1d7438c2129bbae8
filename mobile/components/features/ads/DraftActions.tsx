import type { Campaign } from '@rumfa/contract/ads/schemas';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ConfirmSheet } from '@/components/shared/ConfirmSheet';
import { MutationButton } from '@/components/shared/MutationButton';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useLeavePage } from '@/hooks/use-leave-page';
import { useCampaignDelete, useCampaignStart } from '@/lib/endpoints/ads';

export function DraftActions({ campaign }: { campaign: Campaign }): ReactNode {
  const leavePage = useLeavePage();
  const campaignStart = useCampaignStart();
  const campaignDelete = useCampaignDelete();
  const deleteSheet = useDisclosure();
  const input = { branchId: campaign.branchId, campaignId: campaign.id };

  async function deleteDraft(): Promise<void> {
    if (await campaignDelete.mutate(input)) leavePage(() => router.dismissTo('/ads'));
  }

  return (
    <View className="flex-row gap-2">
      <MutationButton
        label="Delete"
        shape="block"
        fill="grey"
        className="flex-1"
        onPress={deleteSheet.open}
      />
      <MutationButton
        label="Start ad"
        shape="block"
        className="flex-[2]"
        isLoading={campaignStart.isPending}
        onPress={() => campaignStart.mutate(input)}
      />
      {deleteSheet.isOpen && (
        <ConfirmSheet
          icon="trash-outline"
          title="Delete this draft?"
          message="It never ran, so it has cost you nothing."
          confirmLabel="Delete draft"
          isDestructive
          isLoading={campaignDelete.isPending}
          onConfirm={deleteDraft}
          onClose={deleteSheet.close}
        />
      )}
    </View>
  );
}
