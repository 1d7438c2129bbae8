export interface Alarm {
  /** Loops the ringtone and vibration until the returned function is called. */
  startRinging(): () => void;
}
