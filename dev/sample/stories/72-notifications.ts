import { notificationEndpoints } from '@rumfa/contract/notifications/endpoints';

import type { Story } from '../world';

const notifications: Story = {
  async eachDay({ restaurant, salon, hotel, stall }, { daysAgo }) {
    if (daysAgo > 1) return;
    for (const owner of [restaurant, salon, hotel, stall])
      await owner.call(notificationEndpoints.notificationMarkAllRead, {});
  },
};
export default notifications;
