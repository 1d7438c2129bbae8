import type { bookingEndpoints } from '@rumfa/contract/bookings/endpoints';
import type { AnswerOf } from '@rumfa/contract/core/endpoint';
import { lagosDate, lagosInstant, shiftDate } from '@rumfa/contract/core/lagos-time';

import type { Runtime } from '../../platform/runtime';
import { selectServices } from '../services/queries';
import { IS_ON_CALENDAR } from './queries';

type Summary = AnswerOf<typeof bookingEndpoints.bookingSummary>;

export function readBookingSummary(runtime: Runtime, branchId: string): Promise<Summary> {
  const now = runtime.now();
  const today = lagosDate(now);
  const bookingCount = runtime.db
    .selectFrom('bookings')
    .select((eb) => eb.fn.countAll().as('count'))
    .where('branchId', '=', branchId);
  return runtime.db
    .selectNoFrom((eb) => [
      bookingCount
        .where('start', '>=', lagosInstant(today))
        .where('start', '<', lagosInstant(shiftDate(today, 1)))
        .where(IS_ON_CALENDAR)
        .as('todayCount'),
      bookingCount
        .where('tab', '=', 'requests')
        .where('respondBy', 'is not', null)
        .as('pendingCount'),
      bookingCount
        .where('tab', '=', 'confirmed')
        .where('start', '<', now)
        .where('end', '<=', now)
        .as('overdueCount'),
      eb.exists(selectServices(runtime, branchId)).as('hasServices'),
    ])
    .$castTo<Summary>()
    .executeTakeFirstOrThrow();
}
