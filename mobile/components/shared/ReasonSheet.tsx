import { reasonSchema } from '@rumfa/contract/orders/schemas';
import { type ReactNode, useState } from 'react';

import { ChipGroup } from '@/components/ui/ChipGroup';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';

import { MutationButton } from './MutationButton';

interface ReasonSheetProps {
  title: string;
  message: string;
  suggestions: string[];
  confirmLabel: string;
  isLoading: boolean;
  children?: ReactNode;
  onConfirm(reason: string): void;
  onClose(): void;
}

/** Confirms a rejection, cancellation or refund, and collects the reason shown to the customer. */
export function ReasonSheet({
  title,
  message,
  suggestions,
  confirmLabel,
  isLoading,
  children,
  onConfirm,
  onClose,
}: ReasonSheetProps): ReactNode {
  const [reason, setReason] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const parsedReason = reasonSchema.safeParse(reason);

  function submitReason(): void {
    setIsSubmitted(true);
    if (parsedReason.success) onConfirm(parsedReason.data);
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <MutationButton
          label={confirmLabel}
          fill="danger"
          isLoading={isLoading}
          onPress={submitReason}
        />
      }
    >
      <Text className="text-center">{message}</Text>
      <ChipGroup
        label="Suggestions"
        options={suggestions.map((value) => ({ value, label: value }))}
        value={reason}
        onChange={setReason}
      />
      <TextField
        label="Reason"
        value={reason}
        onChangeText={setReason}
        error={isSubmitted ? parsedReason.error?.issues[0]?.message : undefined}
      />
      {children}
    </Sheet>
  );
}
