import type { BankAccount } from '@rumfa/contract/payouts/schemas';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { ConfirmSheet } from '@/components/shared/ConfirmSheet';
import { MutationButton } from '@/components/shared/MutationButton';
import { Card } from '@/components/ui/Card';
import { CheckRow } from '@/components/ui/CheckRow';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useWorkplace } from '@/hooks/use-workplace';
import { useBankAccountDelete } from '@/lib/endpoints/payouts';

interface BankAccountsCardProps {
  accounts: BankAccount[];
  selectedId: string | undefined;
  onSelect(bankAccountId: string): void;
  onAdd(): void;
}

export function BankAccountsCard({
  accounts,
  selectedId,
  onSelect,
  onAdd,
}: BankAccountsCardProps): ReactNode {
  const { businessId } = useWorkplace();
  const bankAccountDelete = useBankAccountDelete();
  const [accountToRemove, setAccountToRemove] = useState<BankAccount | null>(null);

  async function removeAccount({ id: bankAccountId }: BankAccount): Promise<void> {
    await bankAccountDelete.mutate({ businessId, bankAccountId });
    setAccountToRemove(null);
  }

  return (
    <>
      <Card title="Pay to">
        {accounts.length === 0 && (
          <Text color="ink-quiet">Add your account once, and we remember it for next time.</Text>
        )}
        {accounts.map((account) => (
          <View key={account.id} className="flex-row items-center gap-2">
            <View className="flex-1">
              <CheckRow
                role="radio"
                label={account.accountName}
                caption={`${account.bankName} · ${account.accountNumber}`}
                isChecked={account.id === selectedId}
                onPress={() => onSelect(account.id)}
              />
            </View>
            <IconButton
              icon="trash-outline"
              label={`Remove ${account.bankName} ${account.accountNumber}`}
              onPress={() => setAccountToRemove(account)}
            />
          </View>
        ))}
        <MutationButton
          label="Add a bank account"
          icon="add"
          shape="compact"
          fill="grey"
          onPress={onAdd}
        />
      </Card>
      {accountToRemove && (
        <ConfirmSheet
          icon="trash-outline"
          title="Remove this account?"
          message={`${accountToRemove.bankName} ${accountToRemove.accountNumber} leaves your list. Past payouts are kept.`}
          confirmLabel="Remove account"
          isDestructive
          isLoading={bankAccountDelete.isPending}
          onConfirm={() => removeAccount(accountToRemove)}
          onClose={() => setAccountToRemove(null)}
        />
      )}
    </>
  );
}
