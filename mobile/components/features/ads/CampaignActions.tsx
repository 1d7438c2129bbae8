import type { Campaign } from '@rumfa/contract/ads/schemas';
import { isActionAllowed } from '@rumfa/contract/ads/status';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ConfirmSheet } from '@/components/shared/ConfirmSheet';
import { MutationButton } from '@/components/shared/MutationButton';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useCampaignEnd, useCampaignPause, useCampaignResume } from '@/lib/endpoints/ads';

/** The buttons of a campaign that has started and not ended. */
export function CampaignActions({ campaign }: { campaign: Campaign }): ReactNode {
  const campaignPause = useCampaignPause();
  const campaignResume = useCampaignResume();
  const campaignEnd = useCampaignEnd();
  const endSheet = useDisclosure();
  const input = { branchId: campaign.branchId, campaignId: campaign.id };

  return (
    <View className="flex-row gap-2">
      <MutationButton
        label="End"
        shape="block"
        fill="grey"
        className="flex-1"
        onPress={endSheet.open}
      />
      {isActionAllowed(campaign.status, 'pause') && (
        <MutationButton
          label="Pause"
          shape="block"
          fill="dark"
          className="flex-[2]"
          isLoading={campaignPause.isPending}
          onPress={() => campaignPause.mutate(input)}
        />
      )}
      {isActionAllowed(campaign.status, 'resume') && (
        <MutationButton
          label="Resume"
          shape="block"
          className="flex-[2]"
          isLoading={campaignResume.isPending}
          onPress={() => campaignResume.mutate(input)}
        />
      )}
      {endSheet.isOpen && (
        <ConfirmSheet
          icon="stop-circle-outline"
          title="End this ad?"
          message="It stops now and cannot be started again. If nobody has seen it today, today costs nothing."
          confirmLabel="End ad"
          isDestructive
          isLoading={campaignEnd.isPending}
          onConfirm={() => campaignEnd.mutate(input)}
          onClose={endSheet.close}
        />
      )}
    </View>
  );
}
