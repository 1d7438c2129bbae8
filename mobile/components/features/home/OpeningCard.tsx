import type { Branch } from '@rumfa/contract/businesses/schemas';
import {
  addMinutes,
  DAY_MINUTES,
  describeMoment,
  lagosTime,
} from '@rumfa/contract/core/lagos-time';
import { countOf } from '@rumfa/contract/core/words';
import { tradingState, type TradingState } from '@rumfa/contract/opening/rules';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ConfirmSheet } from '@/components/shared/ConfirmSheet';
import type { GlyphName } from '@/components/ui/Icon';
import { IconDisc } from '@/components/ui/IconDisc';
import { Row } from '@/components/ui/Row';
import { Toggle } from '@/components/ui/Toggle';
import type { Tone } from '@/constants/theme';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useIsOnline } from '@/hooks/use-is-online';
import { useServerTime } from '@/hooks/use-server-time';
import { usePermission } from '@/hooks/use-workplace';
import { useBranchClose } from '@/lib/endpoints/opening';

const STATE_STYLES: Record<TradingState, { title: string; icon: GlyphName; tone: Tone }> = {
  open: { title: 'Open', icon: 'storefront', tone: 'good' },
  paused: { title: 'Paused', icon: 'pause', tone: 'caution' },
  closing: { title: 'Closing', icon: 'moon', tone: 'caution' },
  closed: { title: 'Closed', icon: 'storefront-outline', tone: 'neutral' },
};

function describeState(state: TradingState, closesAt: string | null, now: number): string {
  if (state === 'closing') return 'Closes when the last order is done';
  if (state !== 'open') return 'Not taking orders';
  if (!closesAt) return 'Taking orders day and night';
  const closesWithinDay = new Date(closesAt) < addMinutes(now, DAY_MINUTES);
  return `Taking orders until ${closesWithinDay ? lagosTime(closesAt) : describeMoment(closesAt, now)}`;
}

function describeClosedState(canOpen: boolean, hasServices: boolean): string {
  if (hasServices) return 'For orders only. Bookings still come in.';
  return canOpen ? 'Switch on to take orders' : 'Ask a manager to open for orders';
}

export function OpeningCard({
  branch,
  hasServices,
  activeOrderCount,
}: {
  branch: Branch;
  hasServices: boolean;
  activeOrderCount: number;
}): ReactNode {
  const isOnline = useIsOnline();
  const now = useServerTime();
  const canOpen = usePermission('opening');
  const branchClose = useBranchClose();
  const closeSheet = useDisclosure();
  const state = tradingState(branch, now);
  const { title, icon, tone } = STATE_STYLES[state];

  async function closeBranch(): Promise<void> {
    if (await branchClose.mutate({ branchId: branch.id })) closeSheet.close();
  }

  function toggleBranch(shouldOpen: boolean): void {
    if (shouldOpen) router.push('/readiness');
    else if (activeOrderCount > 0) closeSheet.open();
    else void closeBranch();
  }

  if (branch.archived) {
    return (
      <Row
        title="This business has closed"
        caption="Customers can no longer find it."
        leading={<IconDisc icon="archive-outline" tone="neutral" />}
      />
    );
  }
  return (
    <>
      <Row
        title={title}
        caption={
          state === 'closed'
            ? describeClosedState(canOpen, hasServices)
            : describeState(state, branch.closesAt, now)
        }
        leading={<IconDisc icon={icon} tone={tone} />}
        control={
          canOpen && (
            <Toggle
              label="Open for orders"
              value={branch.status === 'open'}
              disabled={!isOnline || branchClose.isPending}
              onChange={toggleBranch}
            />
          )
        }
      />
      {closeSheet.isOpen && (
        <ConfirmSheet
          icon="moon-outline"
          title="Close the branch?"
          message={`You still have ${countOf(activeOrderCount, 'active order')} to finish. No new orders will come in.`}
          confirmLabel="Close branch"
          cancelLabel="Stay open"
          isLoading={branchClose.isPending}
          onConfirm={closeBranch}
          onClose={closeSheet.close}
        />
      )}
    </>
  );
}
