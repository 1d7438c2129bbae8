import { describeMoment, lagosDate, lagosTime } from '@rumfa/contract/core/lagos-time';
import { formatNaira } from '@rumfa/contract/core/money';
import { CLEARING_HOURS } from '@rumfa/contract/wallet/ledger';
import type { WalletSummary } from '@rumfa/contract/wallet/schemas';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FeatureCard } from '@/components/ui/FeatureCard';
import { LinkRow } from '@/components/ui/LinkRow';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { Totals } from '@/components/ui/Totals';
import { usePayoutInProgress } from '@/hooks/use-payout-in-progress';
import { useServerTime } from '@/hooks/use-server-time';

function describeClearingTime(
  { firstAt, lastAt }: WalletSummary['clearing'][number],
  now: number,
): string {
  if (!firstAt || !lastAt) return 'Not completed yet';
  const isToday = lagosDate(firstAt) === lagosDate(now);
  const start = isToday ? `Today, ${lagosTime(firstAt)}` : describeMoment(firstAt, now);
  return lagosTime(firstAt) === lagosTime(lastAt) ? start : `${start}–${lagosTime(lastAt)}`;
}

export function WalletOverview({
  summary: { availableKobo, pendingKobo, clearing },
}: {
  summary: WalletSummary;
}): ReactNode {
  const now = useServerTime();
  const payout = usePayoutInProgress();

  return (
    <>
      <FeatureCard
        label="Available balance"
        amount={formatNaira(availableKobo)}
        caption={`${formatNaira(pendingKobo)} pending`}
        action={
          <Button
            label="Request payout"
            shape="compactPill"
            onPress={() => router.push('/payouts/new')}
          />
        }
      />
      {availableKobo < 0 && (
        <Notice
          tone="bad"
          message="Your balance is below zero, so payouts and ads are on hold. Keep selling: new sales pay it off."
        />
      )}
      {payout && (
        <LinkRow
          icon="time-outline"
          tone="caution"
          title="Payout processing"
          caption={`${formatNaira(payout.amountKobo)} to ${payout.bankName}`}
          onPress={() => router.push(`/payouts/${payout.id}`)}
        />
      )}
      {clearing.length > 0 && (
        <Card title="What clears when">
          <Totals
            lines={clearing.map((group) => ({
              label: describeClearingTime(group, now),
              value: formatNaira(group.amountKobo),
            }))}
          />
          <Text variant="caption">Sales clear {CLEARING_HOURS} hours after completion.</Text>
        </Card>
      )}
      <View className="flex-row flex-wrap gap-2">
        <Button
          label="Payout history"
          icon="time-outline"
          shape="compact"
          fill="white"
          className="grow"
          onPress={() => router.push('/payouts')}
        />
        <Button
          label="Statements"
          icon="document-text-outline"
          shape="compact"
          fill="white"
          className="grow"
          onPress={() => router.push('/statements')}
        />
      </View>
    </>
  );
}
