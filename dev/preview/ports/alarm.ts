import { Asset } from 'expo-asset';

import ringtone from '@/assets/sounds/new-order.wav';
import type { Alarm } from '@/lib/ports/alarm';

export const browserAlarm: Alarm = {
  startRinging() {
    const audio = Object.assign(new Audio(Asset.fromModule(ringtone).uri), {
      id: 'order-alarm',
      loop: true,
      autoplay: true,
    });
    document.body.append(audio);
    return () => audio.remove();
  },

  ringOnce() {
    Object.assign(new Audio(Asset.fromModule(ringtone).uri), { autoplay: true });
  },
};
