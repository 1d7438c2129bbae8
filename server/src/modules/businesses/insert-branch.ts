import { randomUUID } from 'node:crypto';

import type { DayHours } from '@rumfa/contract/businesses/hours';
import type { BranchLocation, Category } from '@rumfa/contract/businesses/schemas';
import { idTaken } from '@rumfa/contract/core/refusal';

import { json } from '../../platform/database';
import type { Tx } from '../../platform/runtime';
import type { BranchRow, BusinessRow } from './tables';

const USUAL_HOURS: Record<Category, DayHours> = {
  restaurant: { open: '08:00', close: '22:00', closed: false },
  salon: { open: '09:00', close: '19:00', closed: false },
  hotel: { open: '00:00', close: '00:00', closed: false },
  other: { open: '08:00', close: '18:00', closed: false },
};

const FIRST_CHECKLIST = ['Stock checked', 'Staff present', 'Payment device ready'];

export function insertBranch(
  tx: Tx,
  business: BusinessRow,
  { location, ...branch }: { id: string; name: string; phone: string; location: BranchLocation },
): Promise<BranchRow> {
  return tx.db
    .insertInto('branches')
    .values({
      ...branch,
      ...location,
      businessId: business.id,
      hours: json(Array.from({ length: 7 }, () => USUAL_HOURS[business.category])),
      exceptions: json([]),
      readinessItems: json(
        FIRST_CHECKLIST.map((label) => ({ id: randomUUID(), label, required: true })),
      ),
      createdAt: tx.now,
    })
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirstOrThrow(idTaken);
}
