import { formatNaira } from '@rumfa/contract/core/money';
import type { BankAccount, NewPayout } from '@rumfa/contract/payouts/schemas';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { MutationButton } from '@/components/shared/MutationButton';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Totals } from '@/components/ui/Totals';
import { useLeavePage } from '@/hooks/use-leave-page';
import { useWorkplace } from '@/hooks/use-workplace';
import { useAdFunding } from '@/lib/endpoints/ads';
import { usePayoutCreate } from '@/lib/endpoints/payouts';
import { warnIfSavedEarlier } from '@/lib/warn-if-saved-earlier';

import { getBankAccountLines } from './payout-labels';

interface ConfirmPayoutSheetProps {
  request: NewPayout;
  account: BankAccount;
  availableKobo: number;
  onClose(): void;
}

export function ConfirmPayoutSheet({
  request,
  account,
  availableKobo,
  onClose,
}: ConfirmPayoutSheetProps): ReactNode {
  const { businessId } = useWorkplace();
  const leavePage = useLeavePage();
  const payoutCreate = usePayoutCreate();
  const adFundingQuery = useAdFunding({ businessId });
  const dailyBudgetKobo = adFundingQuery.data?.dailyBudgetKobo ?? 0;
  const remainingKobo = availableKobo - request.amountKobo;
  const stopsAnAd = dailyBudgetKobo > 0 && remainingKobo < dailyBudgetKobo;

  async function createPayout(): Promise<void> {
    const payout = await payoutCreate.mutate({ businessId, body: request });
    if (!payout) return;
    warnIfSavedEarlier(
      payout,
      {
        amountKobo: request.amountKobo,
        bankCode: account.bankCode,
        accountNumber: account.accountNumber,
      },
      `A payout of ${formatNaira(payout.amountKobo)} to ${payout.bankName} was already requested.`,
    );
    void notificationAsync(NotificationFeedbackType.Success);
    onClose();
    leavePage(() => router.dismissTo('/wallet'));
  }

  const footer = (
    <>
      <MutationButton
        label={request.closing ? 'Pay out and stop trading' : 'Send to my bank'}
        fill={request.closing ? 'danger' : 'brand'}
        // The ad warning must be able to appear before the owner confirms.
        disabled={!adFundingQuery.data && adFundingQuery.isFetching}
        isLoading={payoutCreate.isPending}
        onPress={createPayout}
      />
      <Button label="Go back" fill="grey" onPress={onClose} />
    </>
  );
  return (
    <Sheet title="Confirm payout" footer={footer} onClose={onClose}>
      <Text variant="amount" numberOfLines={1} adjustsFontSizeToFit className="text-center">
        {formatNaira(request.amountKobo)}
      </Text>
      {request.closing && (
        <Notice
          tone="bad"
          icon="warning-outline"
          message="Every branch closes for good, and customers can no longer order, book or pay. This cannot be undone."
        />
      )}
      {stopsAnAd && (
        <Notice
          icon="megaphone-outline"
          message={`Your ads need ${formatNaira(dailyBudgetKobo)} at midnight. After this payout an ad will pause, unless more money clears first.`}
        />
      )}
      <Totals
        lines={[
          ...getBankAccountLines(account),
          { label: 'Left in wallet', value: formatNaira(remainingKobo) },
        ]}
      />
    </Sheet>
  );
}
