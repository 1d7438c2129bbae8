import { getDurationError, getSizeError } from '@rumfa/contract/reels/limits';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import type { Ports } from '@/lib/ports/ports';
import { usePorts } from '@/lib/ports/ports-context';
import type { PickedVideo, Videos } from '@/lib/ports/videos';

import type { DraftVideo } from './use-reel-draft';

/** Where the candidate cover frames are, as fractions of the duration. */
const FRAME_POSITIONS = [0.05, 0.35, 0.65, 0.95];

type PickerState =
  | { status: 'idle' | 'picking' | 'denied' }
  | { status: 'refused'; reason: string }
  | { status: 'picked'; video: DraftVideo };

const UNREADABLE_FILE: PickerState = {
  status: 'refused',
  reason: 'That file is not a video that Rumfa can play. Choose another one.',
};

export interface VideoPicker {
  state: PickerState;
  pickVideo(): Promise<void>;
  resetState(): void;
}

async function prepareVideo(
  videos: Videos,
  { uri, durationSeconds, sizeBytes }: PickedVideo,
): Promise<PickerState> {
  const reason = getDurationError(durationSeconds) ?? getSizeError(sizeBytes);
  if (reason) return { status: 'refused', reason };
  const timesSeconds = FRAME_POSITIONS.map((position) => position * durationSeconds);
  const frameUris = await videos.extractFrames(uri, timesSeconds).catch(() => []);
  const [coverUri] = frameUris;
  if (!coverUri) return UNREADABLE_FILE;
  return { status: 'picked', video: { reelId: randomUUID(), uri, frameUris, coverUri } };
}

async function pickFromLibrary({ videos, localFiles }: Ports): Promise<PickerState> {
  const pickedVideo = await videos.pickVideo();
  if (pickedVideo === null) return { status: 'idle' };
  if (pickedVideo === 'denied') return { status: 'denied' };
  const state = await prepareVideo(videos, pickedVideo);
  if (state.status === 'refused') await localFiles.deleteFile(pickedVideo.uri);
  return state;
}

/** Calls `onPick` only with a video that is readable and within the limits. */
export function useVideoPicker(onPick: (video: DraftVideo) => void): VideoPicker {
  const ports = usePorts();
  const [state, setState] = useState<PickerState>({ status: 'idle' });

  async function pickVideo(): Promise<void> {
    setState({ status: 'picking' });
    const newState = await pickFromLibrary(ports).catch(() => UNREADABLE_FILE);
    setState(newState);
    if (newState.status === 'picked') onPick(newState.video);
  }

  return { state, pickVideo, resetState: () => setState({ status: 'idle' }) };
}
