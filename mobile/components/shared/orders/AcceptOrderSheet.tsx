import { addMinutes, lagosTime } from '@rumfa/contract/core/lagos-time';
import { type OrderSummary, PREP_MINUTES, prepMinutesSchema } from '@rumfa/contract/orders/schemas';
import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { type ReactNode, useState } from 'react';

import { MutationButton } from '@/components/shared/MutationButton';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Sheet } from '@/components/ui/Sheet';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { useServerTime } from '@/hooks/use-server-time';
import { useOtherWorkplace } from '@/hooks/use-workplace';
import { useOrderAccept } from '@/lib/endpoints/orders';
import { updatePreferences } from '@/lib/store/preferences-slice';
import { useAppDispatch, useAppSelector } from '@/lib/store/store-hooks';
import { showToast } from '@/lib/toast';

import { OrderLines } from './OrderLines';

const PRESET_OPTIONS = [10, 15, 20, 30, 45].map((value) => ({ value, label: String(value) }));

export function AcceptOrderSheet({
  order,
  onClose,
}: {
  order: OrderSummary;
  onClose(): void;
}): ReactNode {
  const dispatch = useAppDispatch();
  const now = useServerTime();
  const orderAccept = useOrderAccept();
  const otherWorkplace = useOtherWorkplace(order.branchId);
  const orderName = otherWorkplace
    ? `${otherWorkplace.branchName} order #${order.number}`
    : `Order #${order.number}`;
  const lastPrepMinutes = useAppSelector((state) => state.preferences.lastPrepMinutes);
  const [prepMinutes, setPrepMinutes] = useState(lastPrepMinutes);
  const validationError = prepMinutesSchema.safeParse(prepMinutes).error?.issues[0]?.message;

  async function acceptOrder(): Promise<void> {
    if (validationError) return;
    const acceptedOrder = await orderAccept.mutate({
      branchId: order.branchId,
      orderId: order.id,
      body: { prepMinutes },
    });
    if (!acceptedOrder) return;
    dispatch(updatePreferences({ lastPrepMinutes: prepMinutes }));
    void notificationAsync(NotificationFeedbackType.Success);
    showToast('good', `${orderName} is now in Preparing.`);
    onClose();
  }

  return (
    <Sheet
      title="Preparation time"
      onClose={onClose}
      footer={
        <MutationButton
          label="Accept order"
          isLoading={orderAccept.isPending}
          onPress={acceptOrder}
        />
      }
    >
      <OrderLines order={order} />
      <Stepper
        label="Minutes"
        unit="min"
        step={5}
        {...PREP_MINUTES}
        value={prepMinutes}
        onChange={setPrepMinutes}
      />
      <ChipGroup
        label="Usual times"
        className="justify-center"
        options={PRESET_OPTIONS}
        value={prepMinutes}
        onChange={setPrepMinutes}
      />
      {validationError ? (
        <Text role="alert" color="bad" className="text-center">
          {validationError}
        </Text>
      ) : (
        <Text color="ink-quiet" className="text-center">
          {orderName} will be ready at about {lagosTime(addMinutes(now, prepMinutes))}
        </Text>
      )}
    </Sheet>
  );
}
