import type { OrderSummary } from '@rumfa/contract/orders/schemas';
import { type ReactNode, useState } from 'react';

import { PagedList } from '@/components/shared/PagedList';
import type { StatusMessageProps } from '@/components/ui/StatusMessage';
import type { PagedQueryState } from '@/lib/store/define-paged-query';

import { type ActionSheetName, OrderActions, OrderActionSheet } from './OrderActions';
import { OrderCard } from './OrderCard';

interface OrderListProps {
  query: PagedQueryState<OrderSummary>;
  emptyState: StatusMessageProps;
  header?: ReactNode;
}

export function OrderList(listProps: OrderListProps): ReactNode {
  const [openSheet, setOpenSheet] = useState<{ name: ActionSheetName; order: OrderSummary } | null>(
    null,
  );
  return (
    <>
      <PagedList
        {...listProps}
        renderItem={(order) => (
          <OrderCard order={order}>
            <OrderActions
              key={order.id}
              order={order}
              shape="compact"
              announcesMove
              onOpenSheet={(name) => setOpenSheet({ name, order })}
            />
          </OrderCard>
        )}
      />
      {openSheet && <OrderActionSheet {...openSheet} onClose={() => setOpenSheet(null)} />}
    </>
  );
}
