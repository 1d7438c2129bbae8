import { lagosInstant, shiftDate } from '@rumfa/contract/core/lagos-time';
import { expect, test } from 'vitest';

import { groupStays } from './stay-groups';

const TODAY = '2027-03-10';

test.each([
  ['a guest due today', 0, 2, null, 'Arrivals'],
  ['a guest due yesterday who has not come', -1, 2, null, 'Arrivals'],
  ['a guest who checked in today', 0, 2, '12', 'In-house'],
  ['a guest who leaves today', -2, 0, '12', 'Departures'],
  ['a guest who should have left yesterday', -3, -1, '12', 'Departures'],
])(
  'the front desk lists %s in one group',
  (_, checkInOffset, checkOutOffset, roomNumber, expectedTitle) => {
    const stay = {
      status: 'confirmed' as const,
      start: lagosInstant(shiftDate(TODAY, checkInOffset), '14:00').toISOString(),
      end: lagosInstant(shiftDate(TODAY, checkOutOffset), '12:00').toISOString(),
      roomNumber,
    };
    expect(groupStays([stay], TODAY, TODAY).filter(({ stays }) => stays.length > 0)).toMatchObject([
      { title: expectedTitle },
    ]);
  },
);
