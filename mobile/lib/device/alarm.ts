import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Vibration } from 'react-native';

import ringtone from '@/assets/sounds/new-order.wav';
import type { Alarm } from '@/lib/ports/alarm';

const VIBRATION_PATTERN_MS = [0, 600, 1400];

export const deviceAlarm: Alarm = {
  startRinging() {
    // Any other mode requests Android's audio focus, and a player that loses the focus stays paused.
    void setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
    const player = createAudioPlayer(ringtone);
    player.loop = true;
    player.play();
    Vibration.vibrate(VIBRATION_PATTERN_MS, true);
    return () => {
      Vibration.cancel();
      player.pause();
      // remove() only unregisters the player. release() frees its native decoder.
      player.remove();
      player.release();
    };
  },
};
