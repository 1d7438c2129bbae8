import { type TimeBlock, timeBlockSchema } from '@rumfa/contract/bookings/schemas';
import { type ReactNode, useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { AffectedBookings } from '@/components/shared/bookings/AffectedBookings';
import { MutationButton } from '@/components/shared/MutationButton';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { useRequestId } from '@/hooks/use-request-id';
import { useWorkplace } from '@/hooks/use-workplace';
import { useTimeBlockCreate } from '@/lib/endpoints/bookings';
import { showToast } from '@/lib/toast';
import { warnIfSavedEarlier } from '@/lib/warn-if-saved-earlier';

import type { CalendarFilter } from '../calendar/calendar-filter';
import { describeBlockPeriod } from './describe-block';

export interface BlockSheetProps {
  initialDate: string;
  /** The calendar's current filter, which preselects what is blocked. */
  filter: CalendarFilter;
  onClose(): void;
}

interface NewBlockSheetProps {
  title: string;
  scope: Omit<TimeBlock, 'id' | 'reason'>;
  reasonHint: string;
  /** The fields that edit `scope`. */
  children: ReactNode;
  onClose(): void;
}

export function NewBlockSheet({
  title,
  scope,
  reasonHint,
  children,
  onClose,
}: NewBlockSheetProps): ReactNode {
  const { branchId } = useWorkplace();
  const id = useRequestId();
  const timeBlockCreate = useTimeBlockCreate();
  const [reason, setReason] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const reasonInputRef = useRef<TextInput>(null);
  const block = { ...scope, id, reason };
  const issues = timeBlockSchema.safeParse(block).error?.issues ?? [];
  const reasonError = issues.find(({ path }) => path[0] === 'reason')?.message;
  const scopeError = issues.find(({ path }) => path[0] !== 'reason')?.message;

  async function saveBlock(): Promise<void> {
    setIsSubmitted(true);
    const error = scopeError ?? reasonError;
    // The field can be below the fold, and focusing scrolls to it.
    if (reasonError && !scopeError) reasonInputRef.current?.focus();
    if (error) return showToast('bad', error);
    const savedBlock = await timeBlockCreate.mutate({ branchId, body: block });
    if (!savedBlock) return;
    const message = `A block for ${describeBlockPeriod(savedBlock)} was already saved.`;
    if (!warnIfSavedEarlier(savedBlock, scope, message)) showToast('good', 'The block is saved.');
    onClose();
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <MutationButton
          label="Save block"
          isLoading={timeBlockCreate.isPending}
          onPress={saveBlock}
        />
      }
    >
      {children}
      {scopeError ? (
        <Notice tone="bad" icon="alert-circle-outline" message={scopeError} />
      ) : (
        <AffectedBookings change={{ block: scope }} />
      )}
      <TextField
        ref={reasonInputRef}
        label="Reason"
        hint={reasonHint}
        value={reason}
        onChangeText={setReason}
        error={isSubmitted ? reasonError : undefined}
      />
    </Sheet>
  );
}
