import { addMinutes, lagosTime } from '@rumfa/contract/core/lagos-time';
import { type Order, PREP_MINUTES } from '@rumfa/contract/orders/schemas';
import { type ReactNode, useState } from 'react';

import { MutationButton } from '@/components/shared/MutationButton';
import { Sheet } from '@/components/ui/Sheet';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { useOrderExtend } from '@/lib/endpoints/orders';

const STEP_MINUTES = 5;

export function AddTimeSheet({
  order: latestOrder,
  onClose,
}: {
  order: Order;
  onClose(): void;
}): ReactNode {
  const orderExtend = useOrderExtend();
  // Fixed at opening, so that a retry after a timeout sends the same total.
  const [order] = useState(latestOrder);
  const currentMinutes = order.prepMinutes ?? 0;
  const maxAddedMinutes = PREP_MINUTES.max - currentMinutes;
  const [addedMinutes, setAddedMinutes] = useState(Math.min(2 * STEP_MINUTES, maxAddedMinutes));
  const isValid = addedMinutes > 0 && addedMinutes <= maxAddedMinutes;

  async function addTime(): Promise<void> {
    const body = { prepMinutes: currentMinutes + addedMinutes };
    if (await orderExtend.mutate({ branchId: order.branchId, orderId: order.id, body })) onClose();
  }

  return (
    <Sheet
      title="Add time"
      onClose={onClose}
      footer={
        <MutationButton
          label={`Add ${addedMinutes} minutes`}
          disabled={!isValid}
          isLoading={orderExtend.isPending}
          onPress={addTime}
        />
      }
    >
      <Stepper
        label="Extra minutes"
        unit="min"
        min={Math.min(STEP_MINUTES, maxAddedMinutes)}
        max={maxAddedMinutes}
        step={STEP_MINUTES}
        value={addedMinutes}
        onChange={setAddedMinutes}
      />
      <Text color={isValid ? 'ink-quiet' : 'bad'} className="text-center">
        {isValid && order.readyBy
          ? `The customer will be told ${lagosTime(addMinutes(order.readyBy, addedMinutes))}.`
          : `You can add 1 to ${maxAddedMinutes} minutes.`}
      </Text>
    </Sheet>
  );
}
