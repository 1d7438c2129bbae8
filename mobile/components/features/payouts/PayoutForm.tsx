import { zodResolver } from '@hookform/resolvers/zod';
import { formatNaira, koboAmount } from '@rumfa/contract/core/money';
import { type BankAccount, getMinPayoutKobo } from '@rumfa/contract/payouts/schemas';
import type { WalletSummary } from '@rumfa/contract/wallet/schemas';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { z } from 'zod';

import { FormNumber } from '@/components/shared/form/FormNumber';
import { MutationButton } from '@/components/shared/MutationButton';
import { StackPage } from '@/components/shared/StackPage';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FeatureCard } from '@/components/ui/FeatureCard';
import { Notice } from '@/components/ui/Notice';
import { PageScroll } from '@/components/ui/PageScroll';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useRequestId } from '@/hooks/use-request-id';

import { AddBankAccountSheet } from './AddBankAccountSheet';
import { BankAccountsCard } from './BankAccountsCard';
import { ConfirmPayoutSheet } from './ConfirmPayoutSheet';

interface PayoutFormProps {
  title: string;
  summary: WalletSummary;
  accounts: BankAccount[];
  isClosing: boolean;
}

function getBlockedReason(
  { availableKobo, pendingKobo }: WalletSummary,
  isClosing: boolean,
): string | undefined {
  if (isClosing && pendingKobo !== 0) {
    return `${formatNaira(pendingKobo)} is still pending. Take your closing payout when it has cleared.`;
  }
  const minKobo = getMinPayoutKobo(isClosing);
  return availableKobo < minKobo
    ? `You need at least ${formatNaira(minKobo)} available for a payout.`
    : undefined;
}

export function PayoutForm({ title, summary, accounts, isClosing }: PayoutFormProps): ReactNode {
  const { availableKobo } = summary;
  const requestId = useRequestId();
  const accountSheet = useDisclosure();
  const [selectedAccountId, setSelectedAccountId] = useState<string>();
  const [amountToConfirm, setAmountToConfirm] = useState<number | null>(null);
  const account = accounts.find(({ id }) => id === selectedAccountId) ?? accounts[0];
  const blockedReason = getBlockedReason(summary, isClosing);

  const minKobo = getMinPayoutKobo(isClosing);
  const amountSchema = koboAmount(minKobo).max(
    availableKobo,
    `You have only ${formatNaira(availableKobo)} available.`,
  );
  const { control, handleSubmit, setValue } = useForm<{ amountKobo: number }>({
    resolver: zodResolver(z.object({ amountKobo: amountSchema })),
    values: isClosing ? { amountKobo: availableKobo } : undefined,
  });

  function reviewPayout({ amountKobo }: { amountKobo: number }): void {
    Keyboard.dismiss();
    if (account) setAmountToConfirm(amountKobo);
    else accountSheet.open();
  }

  return (
    <StackPage
      title={title}
      footer={
        <MutationButton
          label="Review payout"
          shape="block"
          disabled={blockedReason !== undefined}
          onPress={handleSubmit(reviewPayout)}
        />
      }
    >
      <PageScroll>
        <FeatureCard
          label="Available balance"
          amount={formatNaira(availableKobo)}
          caption={
            isClosing
              ? 'All of it is paid out, and your business stops trading.'
              : 'Payouts to your bank are free.'
          }
        />
        {blockedReason !== undefined && <Notice message={blockedReason} />}
        {!isClosing && blockedReason === undefined && (
          <Card>
            <FormNumber
              control={control}
              name="amountKobo"
              format="naira"
              label="Amount"
              hint={`At least ${formatNaira(minKobo)}.`}
            />
            <Button
              label="Withdraw all"
              shape="compact"
              fill="grey"
              onPress={() => setValue('amountKobo', availableKobo, { shouldValidate: true })}
            />
          </Card>
        )}
        <BankAccountsCard
          accounts={accounts}
          selectedId={account?.id}
          onSelect={setSelectedAccountId}
          onAdd={accountSheet.open}
        />
      </PageScroll>
      {accountSheet.isOpen && (
        <AddBankAccountSheet onSaved={setSelectedAccountId} onClose={accountSheet.close} />
      )}
      {account && amountToConfirm !== null && (
        <ConfirmPayoutSheet
          request={{
            id: requestId,
            bankAccountId: account.id,
            amountKobo: amountToConfirm,
            closing: isClosing,
          }}
          account={account}
          availableKobo={availableKobo}
          onClose={() => setAmountToConfirm(null)}
        />
      )}
    </StackPage>
  );
}
