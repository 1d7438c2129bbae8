import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Vibration } from 'react-native';

import { deviceAlarm } from '@/lib/device/alarm';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

let player;

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  player = {
    playing: false,
    play: jest.fn(() => (player.playing = true)),
    pause: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
    addListener: jest.fn(),
  };
  jest.mocked(createAudioPlayer).mockReturnValue(player);
  jest.mocked(setAudioModeAsync).mockResolvedValue();
});

afterEach(() => void jest.clearAllTimers());

function failNextPlay() {
  player.play.mockImplementationOnce(() => {
    throw new Error('Session activation failed');
  });
}

test('the ringtone waits for the audio mode', async () => {
  jest.mocked(setAudioModeAsync).mockReturnValue(new Promise(() => undefined));
  deviceAlarm.startRinging();
  await jest.advanceTimersByTimeAsync(0);

  expect(player.play).not.toHaveBeenCalled();
});

test('the phone vibrates when the audio session cannot be activated', async () => {
  failNextPlay();
  deviceAlarm.startRinging();
  await jest.advanceTimersByTimeAsync(0);

  expect(Vibration.vibrate).toHaveBeenCalledWith(expect.any(Array), true);
});

test('the ringtone starts once the audio session can be activated', async () => {
  failNextPlay();
  deviceAlarm.startRinging();
  await jest.advanceTimersByTimeAsync(2000);

  expect(player.playing).toBe(true);
});

test('the ringtone resumes after the system pauses it', async () => {
  deviceAlarm.startRinging();
  await jest.advanceTimersByTimeAsync(0);
  player.playing = false;
  await jest.advanceTimersByTimeAsync(2000);

  expect(player.playing).toBe(true);
});

test('a stopped alarm never plays its released player', async () => {
  const stopRinging = deviceAlarm.startRinging();
  stopRinging();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(player.play).not.toHaveBeenCalled();
});

test('a single ring releases its player when it ends', async () => {
  deviceAlarm.ringOnce();
  await jest.advanceTimersByTimeAsync(0);
  const [, handleStatus] = player.addListener.mock.calls[0];
  handleStatus({ didJustFinish: true });

  expect(player.play).toHaveBeenCalledTimes(1);
  expect(player.release).toHaveBeenCalledTimes(1);
});
