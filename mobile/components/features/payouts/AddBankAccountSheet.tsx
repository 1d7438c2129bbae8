import {
  ACCOUNT_NUMBER_LENGTH,
  type Bank,
  bankAccountFields,
} from '@rumfa/contract/payouts/schemas';
import { type ReactNode, useState } from 'react';

import { MutationButton } from '@/components/shared/MutationButton';
import { RetryNotice } from '@/components/shared/RetryNotice';
import { Notice } from '@/components/ui/Notice';
import { PickerField } from '@/components/ui/PickerField';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { useRequestId } from '@/hooks/use-request-id';
import { useWorkplace } from '@/hooks/use-workplace';
import type { RequestError } from '@/lib/backend/request-errors';
import { useBankAccountCreate, useBankAccountResolve } from '@/lib/endpoints/payouts';
import { showRequestError } from '@/lib/store/define-mutation';
import type { QueryState } from '@/lib/store/define-query';
import { warnIfSavedEarlier } from '@/lib/warn-if-saved-earlier';

import { BankPicker } from './BankPicker';
import { CodeStep } from './CodeStep';

function AccountNameNotice({
  query: { data, error, isFetching, refetch },
}: {
  query: QueryState<{ accountName: string }>;
}): ReactNode {
  if (data) return <Notice tone="good" icon="checkmark-circle" message={data.accountName} />;
  if (error?.code === 'account_not_found')
    return <Notice tone="bad" icon="alert-circle-outline" message={error.message} />;
  if (!error || isFetching)
    return (
      <Notice tone="neutral" icon="search-outline" message="Checking the name with the bank…" />
    );
  return <RetryNotice message={error.message} onRetry={refetch} />;
}

interface AddBankAccountSheetProps {
  onSaved(bankAccountId: string): void;
  onClose(): void;
}

/** Three steps in one sheet: the bank, the account number, and a code if the server requires one. */
export function AddBankAccountSheet({ onSaved, onClose }: AddBankAccountSheetProps): ReactNode {
  const { businessId } = useWorkplace();
  const requestId = useRequestId();
  const bankAccountCreate = useBankAccountCreate();
  const [bank, setBank] = useState<Bank | null>(null);
  const [accountNumber, setAccountNumber] = useState('');
  const [isCodeRequired, setIsCodeRequired] = useState(false);
  const fields = bankAccountFields.safeParse({ bankCode: bank?.code, accountNumber }).data;
  const nameQuery = useBankAccountResolve(fields ? { businessId, body: fields } : null);

  function handleSaveError(error: RequestError): void {
    if (error.code === 'code_required') setIsCodeRequired(true);
    else showRequestError(error);
  }

  async function saveAccount(): Promise<void> {
    if (!fields) return;
    setIsCodeRequired(false);
    const account = await bankAccountCreate.mutate(
      { businessId, body: { ...fields, id: requestId } },
      handleSaveError,
    );
    if (!account) return;
    warnIfSavedEarlier(account, fields, `Account ${account.accountNumber} was already saved.`);
    onSaved(account.id);
    onClose();
  }

  if (!bank) {
    return (
      <Sheet title="Choose your bank" onClose={onClose}>
        <BankPicker onSelect={setBank} />
      </Sheet>
    );
  }
  if (isCodeRequired) {
    return (
      <Sheet title="Confirm that it is you" onClose={onClose}>
        <CodeStep onConfirmed={saveAccount} />
      </Sheet>
    );
  }
  return (
    <Sheet
      title="Add a bank account"
      onClose={onClose}
      footer={
        <MutationButton
          label="Use this account"
          disabled={!nameQuery.data}
          isLoading={bankAccountCreate.isPending}
          onPress={saveAccount}
        />
      }
    >
      <PickerField label="Bank" displayValue={bank.name} onPress={() => setBank(null)} />
      <TextField
        label="Account number"
        hint={`${ACCOUNT_NUMBER_LENGTH} digits. A phone number drops its first 0.`}
        inputMode="numeric"
        autoFocus
        value={accountNumber}
        onChangeText={(text) => setAccountNumber(text.replace(/\D/g, ''))}
      />
      {fields && <AccountNameNotice query={nameQuery} />}
    </Sheet>
  );
}
