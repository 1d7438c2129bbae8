import { BYTES_PER_MEGABYTE, MAX_VIDEO_MEGABYTES } from '../media/schemas';

export const MAX_REEL_SECONDS = 60;

/** Rounds to the nearest second, because an encoder pads a 60-second clip by a few frames. */
export function getDurationError(durationSeconds: number): string | null {
  const roundedSeconds = Math.round(durationSeconds);
  if (roundedSeconds <= MAX_REEL_SECONDS) return null;
  return `This video is ${roundedSeconds} seconds long. Trim it to ${MAX_REEL_SECONDS} seconds or less.`;
}

export function getSizeError(sizeBytes: number): string | null {
  const megabytes = Math.ceil(sizeBytes / BYTES_PER_MEGABYTE);
  if (megabytes <= MAX_VIDEO_MEGABYTES) return null;
  return `This video is ${megabytes} MB. Choose one of ${MAX_VIDEO_MEGABYTES} MB or less.`;
}
