import { can, type Permission } from '@rumfa/contract/core/roles';
import { canEditAddress, canRemoveItem } from '@rumfa/contract/orders/edit-rules';
import { type Order, PREP_MINUTES } from '@rumfa/contract/orders/schemas';
import { canMove } from '@rumfa/contract/orders/status';
import { type ComponentType, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { MutationButton } from '@/components/shared/MutationButton';
import type { GlyphName } from '@/components/ui/Icon';
import { useWorkplace } from '@/hooks/use-workplace';

import { AddTimeSheet } from './AddTimeSheet';
import { CancelOrderSheet } from './CancelOrderSheet';
import { EditAddressSheet } from './EditAddressSheet';
import { RemoveItemSheet } from './RemoveItemSheet';

interface OrderEdit {
  label: string;
  icon: GlyphName;
  permission: Permission;
  isAllowed(order: Order): boolean;
  Sheet: ComponentType<{ order: Order; onClose(): void }>;
}

const ORDER_EDITS: OrderEdit[] = [
  {
    label: 'Add time',
    icon: 'timer-outline',
    permission: 'orders',
    isAllowed: ({ status, prepMinutes }) =>
      status === 'preparing' && prepMinutes !== PREP_MINUTES.max,
    Sheet: AddTimeSheet,
  },
  {
    label: 'Edit address',
    icon: 'location-outline',
    permission: 'deliveryChange',
    isAllowed: canEditAddress,
    Sheet: EditAddressSheet,
  },
  {
    label: 'Remove item',
    icon: 'remove-circle-outline',
    permission: 'refund',
    isAllowed: canRemoveItem,
    Sheet: RemoveItemSheet,
  },
  {
    label: 'Cancel order',
    icon: 'close-circle-outline',
    permission: 'refund',
    isAllowed: (order) => canMove(order, 'cancel'),
    Sheet: CancelOrderSheet,
  },
];

export function OrderEditButtons({ order }: { order: Order }): ReactNode {
  const { role } = useWorkplace();
  const [openEdit, setOpenEdit] = useState<OrderEdit | null>(null);
  const allowedEdits = ORDER_EDITS.filter(
    ({ permission, isAllowed }) => can(role, permission) && isAllowed(order),
  );

  if (allowedEdits.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-2">
      {allowedEdits.map((edit) => (
        <MutationButton
          key={edit.label}
          label={edit.label}
          icon={edit.icon}
          shape="compact"
          fill="white"
          className="grow basis-[45%]"
          onPress={() => setOpenEdit(edit)}
        />
      ))}
      {openEdit && <openEdit.Sheet order={order} onClose={() => setOpenEdit(null)} />}
    </View>
  );
}
