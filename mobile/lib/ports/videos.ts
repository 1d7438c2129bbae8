import type { ComponentType } from 'react';

export interface VideoPlayerProps {
  uri: string;
  onError(): void;
}

export interface PickedVideo {
  uri: string;
  durationSeconds: number;
  sizeBytes: number;
}

export interface CompressionOptions {
  signal: AbortSignal;
  /** `fraction` runs from 0 to 1. */
  onProgress(fraction: number): void;
}

/** Every file that these methods return survives a restart. */
export interface Videos {
  /** Resolves with null when the user cancels. Rejects when the file is not a readable video. */
  pickVideo(): Promise<PickedVideo | 'denied' | null>;
  /** Returns the URI of one JPEG file for each entry of `timesSeconds`. */
  extractFrames(uri: string, timesSeconds: number[]): Promise<string[]>;
  /** Returns the URI of the file to upload, and keeps the source. Rejects when `signal` aborts. */
  compressVideo(uri: string, options: CompressionOptions): Promise<string>;
  /** Fills its parent and starts playing when mounted. */
  Player: ComponentType<VideoPlayerProps>;
}
