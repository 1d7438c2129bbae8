import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Vibration } from 'react-native';

import ringtone from '@/assets/sounds/new-order.wav';
import type { Alarm } from '@/lib/ports/alarm';

const VIBRATION_PATTERN_MS = [0, 600, 1400];
const PLAY_RETRY_INTERVAL_MS = 2000;

/** Any other mode requests Android's audio focus, and a player that loses the focus stays paused. */
function setAudioMode(): Promise<void> {
  return setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
}

function releasePlayer(player: AudioPlayer): void {
  player.pause();
  // remove() only unregisters the player. release() frees its native decoder.
  player.remove();
  player.release();
}

export const deviceAlarm: Alarm = {
  startRinging() {
    Vibration.vibrate(VIBRATION_PATTERN_MS, true);
    const player = createAudioPlayer(ringtone);
    player.loop = true;
    let isStopped = false;

    async function playIfPaused(): Promise<void> {
      if (player.playing) return;
      try {
        await setAudioMode();
        if (!isStopped) player.play();
      } catch {
        // iOS cannot activate the audio session during a call. The next interval tries again.
      }
    }

    void playIfPaused();
    // iOS also pauses the player when headphones are unplugged, and does not resume it.
    const retryTimer = setInterval(playIfPaused, PLAY_RETRY_INTERVAL_MS);
    return () => {
      isStopped = true;
      clearInterval(retryTimer);
      Vibration.cancel();
      releasePlayer(player);
    };
  },

  ringOnce() {
    Vibration.vibrate();
    const player = createAudioPlayer(ringtone);
    player.addListener('playbackStatusUpdate', ({ didJustFinish }) => {
      if (didJustFinish) releasePlayer(player);
    });
    setAudioMode()
      .then(() => player.play())
      .catch(() => releasePlayer(player));
  },
};
