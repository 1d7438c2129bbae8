import { lagosDate, shiftDate } from '@rumfa/contract/core/lagos-time';

import { addBranch, createWeeklyHours, updateBranch } from '../../actors/profile';
import { hire, inviteMember } from '../../actors/team';
import { SAMPLE_LOGINS } from '../logins';
import type { Story } from '../world';

const branchesAndStaff: Story = {
  async setUp({ stack, restaurant, restaurantBranches, stall }) {
    const secondBranch = await addBranch(restaurant);
    restaurantBranches.push(secondBranch);

    // The salon (09:00–19:00) and the hotel (24 hours) keep the default hours of their category.
    await updateBranch(secondBranch, { hours: createWeeklyHours('09:00', '21:00') });
    await updateBranch(stall, { hours: createWeeklyHours('18:00', '03:00') });
    await updateBranch(restaurant, {
      whatsapp: '0803 555 0100',
      email: 'orders@atakitchen.example',
    });

    for (const role of ['manager', 'staff'] as const) {
      const { phone, name } = SAMPLE_LOGINS[role];
      await hire(stack, restaurant, { role, name, contact: { phone } });
    }
    await hire(stack, secondBranch, {
      role: 'manager',
      name: 'Ngozi Umeh',
      contact: { email: 'ngozi@atakitchen.example' },
    });
  },

  async today({ stack, restaurant }) {
    const date = shiftDate(lagosDate(stack.clock.now()), 20);
    await updateBranch(restaurant, {
      exceptions: [
        { date, label: 'Kitchen deep clean', open: '14:00', close: '22:00', closed: false },
      ],
    });
    await inviteMember(restaurant, {
      role: 'staff',
      contact: { phone: SAMPLE_LOGINS.invitee.phone },
    });
  },
};
export default branchesAndStaff;
