import { addMinutes } from '@rumfa/contract/core/lagos-time';
import type { OrderSummary } from '@rumfa/contract/orders/schemas';

import { NOW, WORKPLACE } from './workplace-fixtures';

export const NEW_ORDER: OrderSummary = {
  id: '00000000-0000-4000-8000-000000000010',
  branchId: WORKPLACE.branchId,
  number: 1042,
  version: 2,
  status: 'new',
  fulfilment: 'pickup',
  deliveryStatus: null,
  paid: true,
  customerName: 'Tunde Bakare',
  items: [{ name: 'Party jollof', qty: 2, choices: ['Large', 'Plantain'], note: 'No groundnut' }],
  note: 'My son has an allergy',
  totalKobo: 700_000,
  acceptBy: addMinutes(NOW, 8).toISOString(),
  readyBy: null,
  createdAt: NOW.toISOString(),
};

export const ORDER_NOTIFICATION = {
  id: '00000000-0000-4000-8000-000000000012',
  type: 'order',
  businessId: WORKPLACE.businessId,
  branchId: WORKPLACE.branchId,
  targetId: NEW_ORDER.id,
  title: 'New order #1042',
} as const;
