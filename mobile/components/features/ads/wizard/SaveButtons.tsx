import type { CampaignFields } from '@rumfa/contract/ads/schemas';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { MutationButton } from '@/components/shared/MutationButton';
import { useWorkplace } from '@/hooks/use-workplace';
import { useCampaignCreate, useCampaignUpdate } from '@/lib/endpoints/ads';
import { warnIfSavedEarlier } from '@/lib/warn-if-saved-earlier';

interface SaveButtonsProps {
  campaignId: string;
  isNew: boolean;
  fields: Omit<CampaignFields, 'status'>;
  onSaved(): void;
}

export function SaveButtons({ campaignId, isNew, fields, onSaved }: SaveButtonsProps): ReactNode {
  const { branchId } = useWorkplace();
  const campaignCreate = useCampaignCreate();
  const campaignUpdate = useCampaignUpdate();
  const [pendingStatus, setPendingStatus] = useState<CampaignFields['status'] | null>(null);

  async function saveCampaign(status: CampaignFields['status']): Promise<void> {
    setPendingStatus(status);
    const campaign = isNew
      ? await campaignCreate.mutate({ branchId, body: { ...fields, status, id: campaignId } })
      : await campaignUpdate.mutate({ branchId, campaignId, body: { ...fields, status } });
    setPendingStatus(null);
    if (!campaign) return;
    // The server moves a start date that has passed, and a started ad can have any other status.
    warnIfSavedEarlier(
      { ...campaign, isDraft: campaign.status === 'draft' },
      { ...fields, startDate: undefined, isDraft: status === 'draft' },
      'This ad was already saved.',
    );
    onSaved();
  }

  return (
    <View className="flex-row gap-2">
      <MutationButton
        label="Save draft"
        shape="block"
        fill="grey"
        className="flex-1"
        isLoading={pendingStatus === 'draft'}
        disabled={pendingStatus === 'active'}
        onPress={() => saveCampaign('draft')}
      />
      <MutationButton
        label="Start ad"
        shape="block"
        className="flex-1"
        isLoading={pendingStatus === 'active'}
        disabled={pendingStatus === 'draft'}
        onPress={() => saveCampaign('active')}
      />
    </View>
  );
}
