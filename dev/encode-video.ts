import {
  BufferTarget,
  EncodedPacket,
  EncodedVideoPacketSource,
  Output,
  type OutputFormat,
  WebMOutputFormat,
} from 'mediabunny';
import type { Sharp } from 'sharp';

/** The RIFF header and the header of the single `VP8 ` chunk. */
const WEBP_HEADER_BYTES = 20;

export interface KeyFrame {
  data: Uint8Array;
  width: number;
  height: number;
}

/** An opaque lossy WebP image is one VP8 key frame, so sharp can serve as the video encoder. */
export async function encodeKeyFrame(image: Sharp): Promise<KeyFrame> {
  const { data, info } = await image
    .removeAlpha()
    .webp({ quality: 70, effort: 0 })
    .toBuffer({ resolveWithObject: true });
  return { data: data.subarray(WEBP_HEADER_BYTES), width: info.width, height: info.height };
}

/** Spreads `frames` evenly over `durationSeconds`. */
export async function muxVideo(
  frames: KeyFrame[],
  durationSeconds: number,
  format: OutputFormat = new WebMOutputFormat(),
): Promise<Buffer> {
  const output = new Output({ format, target: new BufferTarget() });
  const source = new EncodedVideoPacketSource('vp8');
  output.addVideoTrack(source);
  await output.start();
  const frameSeconds = durationSeconds / frames.length;
  for (const [index, { data, width, height }] of frames.entries()) {
    await source.add(new EncodedPacket(data, 'key', index * frameSeconds, frameSeconds), {
      decoderConfig: { codec: 'vp8', codedWidth: width, codedHeight: height },
    });
  }
  await output.finalize();
  return Buffer.from(output.target.buffer!);
}
