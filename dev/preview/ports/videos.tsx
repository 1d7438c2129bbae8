import { type ReactNode, useEffect, useState } from 'react';

import type { VideoPlayerProps, Videos } from '@/lib/ports/videos';

import { readFile, storeFile } from './file-store';
import { openFileDialog } from './open-file-dialog';

/** Frames are data URLs in the persisted draft, so they stay small. */
const MAX_FRAME_EDGE_PIXELS = 640;

/** A video element cannot read Cache Storage, so a picked file gets an object URL. */
async function resolvePlayableUrl(uri: string): Promise<string> {
  const storedFile = await caches.match(uri);
  return storedFile ? URL.createObjectURL(await storedFile.blob()) : uri;
}

function BrowserVideoPlayer({ uri, onError }: VideoPlayerProps): ReactNode {
  const [playableUrl, setPlayableUrl] = useState<string>();
  useEffect(() => {
    const urlPromise = resolvePlayableUrl(uri);
    void urlPromise.then(setPlayableUrl);
    return () => void urlPromise.then((url) => URL.revokeObjectURL(url));
  }, [uri]);
  return (
    <video
      autoPlay
      controls
      src={playableUrl}
      style={{ width: '100%', height: '100%' }}
      onError={() => onError()}
    />
  );
}

function waitForEvent(
  video: HTMLVideoElement,
  eventName: 'loadeddata' | 'seeked',
): Promise<unknown> {
  return new Promise((resolve, reject) => {
    video.addEventListener(eventName, resolve, { once: true });
    video.addEventListener(
      'error',
      () => reject(new Error(`Cannot decode the video: ${video.error?.message}`)),
      { once: true },
    );
  });
}

function seekVideo(video: HTMLVideoElement, timeSeconds: number): Promise<unknown> {
  video.currentTime = timeSeconds;
  return waitForEvent(video, 'seeked');
}

async function decodeVideo<Value>(
  file: Blob,
  readValue: (video: HTMLVideoElement) => Promise<Value>,
): Promise<Value> {
  const video = Object.assign(document.createElement('video'), {
    preload: 'auto',
    src: URL.createObjectURL(file),
  });
  try {
    await waitForEvent(video, 'loadeddata');
    return await readValue(video);
  } finally {
    URL.revokeObjectURL(video.src);
  }
}

async function measureDuration(video: HTMLVideoElement): Promise<number> {
  // A WebM screen recording declares no duration. Seeking past the end makes the browser find it.
  if (video.duration === Infinity) await seekVideo(video, Number.MAX_SAFE_INTEGER);
  return video.duration;
}

async function captureFrames(video: HTMLVideoElement, timesSeconds: number[]): Promise<string[]> {
  const scale = Math.min(1, MAX_FRAME_EDGE_PIXELS / Math.max(video.videoWidth, video.videoHeight));
  const canvas = Object.assign(document.createElement('canvas'), {
    width: video.videoWidth * scale,
    height: video.videoHeight * scale,
  });
  const frameUris: string[] = [];
  for (const timeSeconds of timesSeconds) {
    await seekVideo(video, timeSeconds);
    canvas.getContext('2d')?.drawImage(video, 0, 0, canvas.width, canvas.height);
    frameUris.push(canvas.toDataURL('image/jpeg', 0.8));
  }
  return frameUris;
}

export const browserVideos: Videos = {
  Player: BrowserVideoPlayer,

  async pickVideo() {
    const [file] = await openFileDialog({ accept: 'video/*' });
    if (!file) return null;
    const durationSeconds = await decodeVideo(file, measureDuration);
    return { uri: await storeFile(file), durationSeconds, sizeBytes: file.size };
  },

  async extractFrames(uri, timesSeconds) {
    return decodeVideo(await readFile(uri), (video) => captureFrames(video, timesSeconds));
  },

  // The compressor is native code, so the preview uploads the picked file unchanged.
  compressVideo: async (uri) => uri,
};
