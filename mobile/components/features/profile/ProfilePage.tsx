import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { QueryFallback } from '@/components/shared/QueryFallback';
import { StackPage } from '@/components/shared/StackPage';
import { LinkRow } from '@/components/ui/LinkRow';
import { PageScroll } from '@/components/ui/PageScroll';
import { usePermission, useWorkplace } from '@/hooks/use-workplace';
import { useBranchDetail, useBusinessDetail } from '@/lib/endpoints/businesses';

import { BranchProfileLinks } from './BranchProfileLinks';
import { ProfileHeader } from './ProfileHeader';

export function ProfilePage(): ReactNode {
  const { businessId, branchId } = useWorkplace();
  const canEditBusiness = usePermission('branches');
  const businessQuery = useBusinessDetail({ businessId });
  const branchQuery = useBranchDetail({ branchId });
  const business = businessQuery.data;
  const branch = branchQuery.data;

  return (
    <StackPage title="Profile">
      {business && branch ? (
        <PageScroll onRefresh={() => Promise.all([businessQuery.refetch(), branchQuery.refetch()])}>
          <ProfileHeader business={business} branch={branch} />
          {canEditBusiness && (
            <LinkRow
              icon="storefront-outline"
              title="Business details"
              caption="Logo, name and description"
              onPress={() => router.push('/profile/details')}
            />
          )}
          <BranchProfileLinks branch={branch} />
        </PageScroll>
      ) : (
        <QueryFallback query={business ? branchQuery : businessQuery} />
      )}
    </StackPage>
  );
}
