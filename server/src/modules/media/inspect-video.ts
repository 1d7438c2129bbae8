import type { Input } from 'mediabunny';

const EXTENSIONS_BY_MIME_TYPE: Record<string, string> = {
  'video/mp4': 'mp4',
  'video/quicktime': 'mov',
  'video/webm': 'webm',
};

function isFileSystemError(error: unknown): boolean {
  return error instanceof Error && 'syscall' in error;
}

/** Reads only the byte ranges that `readValue` needs. Returns null when the content cannot be parsed. */
async function parseVideo<Value>(
  path: string,
  readValue: (input: Input) => Promise<Value | null>,
): Promise<Value | null> {
  // Loaded on first use, to keep the memory of an idle process low.
  const { FilePathSource, Input, MP4, QTFF, WEBM } = await import('mediabunny');
  // Without this handler, a failed read-ahead would be an unhandled rejection.
  const source = new FilePathSource(path, { handleUnhandledError: () => undefined });
  const input = new Input({ source, formats: [MP4, QTFF, WEBM] });
  try {
    return await readValue(input);
  } catch (error) {
    if (isFileSystemError(error)) throw error;
    return null;
  } finally {
    input.dispose();
  }
}

/** Returns null unless the content is an MP4, QuickTime or WebM container with a video track. */
export function detectVideoExtension(path: string): Promise<string | null> {
  return parseVideo(path, async (input) => {
    if (!(await input.getPrimaryVideoTrack())) return null;
    const { mimeType } = await input.getFormat();
    return EXTENSIONS_BY_MIME_TYPE[mimeType] ?? null;
  });
}

/** Measures the packets and ignores the declared duration. Returns null when no frame is readable. */
export function readVideoDurationSeconds(path: string): Promise<number | null> {
  return parseVideo(path, async (input) => {
    const { EncodedPacketSink } = await import('mediabunny');
    const track = await input.getPrimaryVideoTrack();
    const firstFrame = track && (await new EncodedPacketSink(track).getFirstPacket());
    return firstFrame ? input.computeDuration() : null;
  });
}
