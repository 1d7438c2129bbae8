export interface Alarm {
  /** Loops the ringtone and vibration until the returned function is called. */
  startRinging(): () => void;
  /** Plays the ringtone once. It ends without JavaScript, so it is safe in the background. */
  ringOnce(): void;
}
