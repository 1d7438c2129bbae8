import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { QueryFallback } from '@/components/shared/QueryFallback';
import { StackPage } from '@/components/shared/StackPage';
import { LinkRow } from '@/components/ui/LinkRow';
import { PageScroll } from '@/components/ui/PageScroll';
import { useWorkplace } from '@/hooks/use-workplace';
import { useBranchPageLink } from '@/lib/endpoints/public-pages';
import { openLink } from '@/lib/links';

import { BranchQrCode } from './BranchQrCode';

export function QrCodePage(): ReactNode {
  const { branchId } = useWorkplace();
  const linkQuery = useBranchPageLink({ branchId });
  const url = linkQuery.data?.url;

  return (
    <StackPage title="QR code">
      {url ? (
        <PageScroll>
          <BranchQrCode url={url} />
          <LinkRow
            icon="globe-outline"
            title="View your page"
            caption="What customers see when they scan"
            onPress={() => openLink(url)}
          />
          <LinkRow
            icon="cash-outline"
            title="Payments"
            caption="Check who has paid"
            onPress={() => router.navigate('/collections')}
          />
        </PageScroll>
      ) : (
        <QueryFallback query={linkQuery} />
      )}
    </StackPage>
  );
}
