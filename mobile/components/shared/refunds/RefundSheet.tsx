import { zodResolver } from '@hookform/resolvers/zod';
import { formatNaira } from '@rumfa/contract/core/money';
import { type RefundFields, refundFields } from '@rumfa/contract/refunds/schemas';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { FormNumber } from '@/components/shared/form/FormNumber';
import { FormText } from '@/components/shared/form/FormText';
import { MutationButton } from '@/components/shared/MutationButton';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useWorkplace } from '@/hooks/use-workplace';
import { useRefundCreate } from '@/lib/endpoints/refunds';
import { showToast } from '@/lib/toast';
import { warnIfSavedEarlier } from '@/lib/warn-if-saved-earlier';

interface RefundSheetProps {
  requestId: string;
  paymentRef: string;
  refundableKobo: number;
  onRefunded(): void;
  onClose(): void;
}

export function RefundSheet({
  requestId,
  paymentRef,
  refundableKobo,
  onRefunded,
  onClose,
}: RefundSheetProps): ReactNode {
  const { branchId } = useWorkplace();
  const refundCreate = useRefundCreate();
  const limitMessage = `You can refund up to ${formatNaira(refundableKobo)}.`;
  const { control, handleSubmit } = useForm<RefundFields>({
    resolver: zodResolver(
      refundFields.extend({
        amountKobo: refundFields.shape.amountKobo.max(refundableKobo, limitMessage),
      }),
    ),
    defaultValues: { amountKobo: refundableKobo, reason: '' },
  });
  const amountKobo = useWatch({ control, name: 'amountKobo' });

  async function createRefund(fields: RefundFields): Promise<void> {
    const refund = await refundCreate.mutate({
      branchId,
      paymentRef,
      body: { ...fields, id: requestId },
    });
    if (!refund) return;
    const amount = formatNaira(refund.amountKobo);
    if (!warnIfSavedEarlier(refund, fields, `A refund of ${amount} was already sent.`))
      showToast('good', `${amount} is on its way back to the customer.`);
    onRefunded();
    onClose();
  }

  return (
    <Sheet
      title="Refund the customer"
      onClose={onClose}
      footer={
        <MutationButton
          label={amountKobo > 0 ? `Refund ${formatNaira(amountKobo)}` : 'Refund'}
          fill="danger"
          isLoading={refundCreate.isPending}
          onPress={handleSubmit(createRefund)}
        />
      }
    >
      <Text className="text-center">
        The money leaves the wallet, and its service fee comes back. This cannot be undone.
      </Text>
      <FormNumber
        control={control}
        name="amountKobo"
        format="naira"
        label="Amount"
        hint={limitMessage}
      />
      <FormText control={control} name="reason" label="Reason" />
    </Sheet>
  );
}
