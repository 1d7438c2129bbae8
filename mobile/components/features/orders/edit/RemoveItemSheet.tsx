import { formatNaira } from '@rumfa/contract/core/money';
import { countUnits } from '@rumfa/contract/orders/edit-rules';
import type { Order } from '@rumfa/contract/orders/schemas';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { MutationButton } from '@/components/shared/MutationButton';
import { CheckRow } from '@/components/ui/CheckRow';
import { Sheet } from '@/components/ui/Sheet';
import { Stepper } from '@/components/ui/Stepper';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { useOrderItemRemove } from '@/lib/endpoints/orders';

export function RemoveItemSheet({
  order: latestOrder,
  onClose,
}: {
  order: Order;
  onClose(): void;
}): ReactNode {
  const orderItemRemove = useOrderItemRemove();
  // Fixed at opening, so that itemIndex and version always describe the same list.
  const [{ id: orderId, branchId, version, items, acceptedAt }] = useState(latestOrder);
  const [{ itemIndex, qty }, setSelection] = useState({ itemIndex: 0, qty: 1 });
  const [restock, setRestock] = useState(false);
  const { qty: orderedQty = 0, unitKobo = 0 } = items[itemIndex] ?? {};
  const maxQty = Math.min(orderedQty, countUnits(items) - 1);

  async function removeItem(): Promise<void> {
    await orderItemRemove.mutate({ branchId, orderId, body: { version, itemIndex, qty, restock } });
    onClose();
  }

  return (
    <Sheet
      title="Remove an item"
      onClose={onClose}
      footer={
        <MutationButton
          label={`Remove and refund ${formatNaira(qty * unitKobo)}`}
          fill="danger"
          disabled={qty < 1 || qty > maxQty}
          isLoading={orderItemRemove.isPending}
          onPress={removeItem}
        />
      }
    >
      <View role="radiogroup" aria-label="Item to remove">
        {items.map((item, index) => (
          <CheckRow
            key={index}
            role="radio"
            label={`${item.qty} × ${item.name}`}
            caption={[...item.choices, `${formatNaira(item.unitKobo)} each`].join(' · ')}
            isChecked={index === itemIndex}
            onPress={() => setSelection({ itemIndex: index, qty: 1 })}
          />
        ))}
      </View>
      {maxQty > 1 && (
        <Stepper
          label="Number to remove"
          min={1}
          max={maxQty}
          value={qty}
          onChange={(newQty) => setSelection({ itemIndex, qty: newQty })}
        />
      )}
      {acceptedAt !== null && (
        <ToggleRow
          label="Put it back in stock"
          caption="Only if it can still be sold."
          value={restock}
          onChange={setRestock}
        />
      )}
    </Sheet>
  );
}
