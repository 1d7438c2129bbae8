import type { Branch } from '@rumfa/contract/businesses/schemas';
import { daysBetween, describeMoment, lagosDate, lagosTime } from '@rumfa/contract/core/lagos-time';
import { countOf } from '@rumfa/contract/core/words';
import { tradingState, type TradingState } from '@rumfa/contract/opening/rules';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ConfirmSheet } from '@/components/shared/ConfirmSheet';
import { TRADING_STATE_STYLES } from '@/components/shared/opening/trading-state-styles';
import { IconDisc } from '@/components/ui/IconDisc';
import { Row } from '@/components/ui/Row';
import { Toggle } from '@/components/ui/Toggle';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useIsOnline } from '@/hooks/use-is-online';
import { useServerTime } from '@/hooks/use-server-time';
import { usePermission } from '@/hooks/use-workplace';
import { useBranchClose } from '@/lib/endpoints/opening';

/** `22:00`, `midnight`, `03:00 tomorrow` or `3 Mar, 22:00`. */
function describeClosingTime(closesAt: string, now: number): string {
  const isTomorrow = daysBetween(lagosDate(now), lagosDate(closesAt)) === 1;
  if (!isTomorrow) return describeMoment(closesAt, now);
  const time = lagosTime(closesAt);
  return time === '00:00' ? 'midnight' : `${time} tomorrow`;
}

function describeOpenState(state: TradingState, closesAt: string | null, now: number): string {
  if (state === 'paused') return 'Not taking orders';
  if (!closesAt) return 'Taking orders day and night';
  return `Taking orders until ${describeClosingTime(closesAt, now)}`;
}

function describeClosedState(state: TradingState, canOpen: boolean, hasServices: boolean): string {
  const openingHint = canOpen ? 'Switch on to take orders' : 'Ask a manager to open for orders';
  if (state === 'closing') return `Past closing time. ${openingHint}.`;
  return hasServices ? 'For orders only. Bookings still come in.' : openingHint;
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
  const { title, icon, tone } = TRADING_STATE_STYLES[state];
  const isSwitchedOn = state === 'open' || state === 'paused';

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
          isSwitchedOn
            ? describeOpenState(state, branch.closesAt, now)
            : describeClosedState(state, canOpen, hasServices)
        }
        leading={<IconDisc icon={icon} tone={tone} />}
        control={
          canOpen && (
            <Toggle
              label="Open for orders"
              value={isSwitchedOn}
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
