import { closingTime } from '@rumfa/contract/businesses/hours';
import { describeMoment } from '@rumfa/contract/core/lagos-time';
import { countOf } from '@rumfa/contract/core/words';
import { missingReadiness } from '@rumfa/contract/opening/rules';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { FallbackPage } from '@/components/shared/FallbackPage';
import { MutationButton } from '@/components/shared/MutationButton';
import { StackPage } from '@/components/shared/StackPage';
import { Card } from '@/components/ui/Card';
import { CheckRow } from '@/components/ui/CheckRow';
import { IconDisc } from '@/components/ui/IconDisc';
import { LinkRow } from '@/components/ui/LinkRow';
import { PageScroll } from '@/components/ui/PageScroll';
import { Row } from '@/components/ui/Row';
import { useLeavePage } from '@/hooks/use-leave-page';
import { useServerTime } from '@/hooks/use-server-time';
import { useWorkplace } from '@/hooks/use-workplace';
import { useBranchDetail } from '@/lib/endpoints/businesses';
import { useBranchOpen } from '@/lib/endpoints/opening';

const TITLE = 'Readiness check';

export function ReadinessPage(): ReactNode {
  const { branchId, branchName } = useWorkplace();
  const now = useServerTime();
  const leavePage = useLeavePage();
  const branchQuery = useBranchDetail({ branchId });
  const branchOpen = useBranchOpen();
  const [tickedIds, setTickedIds] = useState<string[]>([]);

  if (!branchQuery.data) {
    return <FallbackPage title={TITLE} query={branchQuery} />;
  }
  const { readinessItems } = branchQuery.data;
  const missingCount = missingReadiness(readinessItems, tickedIds).length;
  const isReady = missingCount === 0;
  const closesAt = closingTime(branchQuery.data, new Date(now));

  function toggleItem(itemId: string): void {
    setTickedIds((ids) =>
      ids.includes(itemId) ? ids.filter((id) => id !== itemId) : [...ids, itemId],
    );
  }

  async function openBranch(): Promise<void> {
    if (await branchOpen.mutate({ branchId, body: { tickedIds } })) leavePage();
  }

  return (
    <StackPage
      title={TITLE}
      footer={
        <MutationButton
          label="Open"
          shape="block"
          disabled={!isReady}
          isLoading={branchOpen.isPending}
          onPress={openBranch}
        />
      }
    >
      <PageScroll>
        <Row
          leading={
            <IconDisc
              icon={isReady ? 'checkmark-done' : 'clipboard-outline'}
              tone={isReady ? 'good' : 'brand'}
            />
          }
          title={isReady ? 'Ready to open' : `${countOf(missingCount, 'check')} to go`}
          caption={
            isReady
              ? `Tap Open and ${branchName} starts taking orders.`
              : `Tick each required item before ${branchName} takes orders.`
          }
        />
        {readinessItems.length > 0 && (
          <Card>
            {readinessItems.map(({ id, label, required }) => (
              <CheckRow
                key={id}
                label={label}
                caption={required ? 'Required' : 'Optional'}
                isChecked={tickedIds.includes(id)}
                onPress={() => toggleItem(id)}
              />
            ))}
          </Card>
        )}
        <LinkRow
          icon="time-outline"
          tone="neutral"
          title={closesAt ? `Closes: ${describeMoment(closesAt, now)}` : 'Stays open day and night'}
          caption="Change your opening hours"
          onPress={() => router.push('/profile/hours')}
        />
      </PageScroll>
    </StackPage>
  );
}
