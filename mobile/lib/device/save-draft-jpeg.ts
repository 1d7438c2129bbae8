import { type ImageManipulatorContext, SaveFormat } from 'expo-image-manipulator';

import { moveToDraftsDirectory } from './local-files';

const JPEG_QUALITY = 0.8;

/** Renders `context` to a file in the drafts directory, releases it, and returns the file's URI. */
export async function saveDraftJpeg(context: ImageManipulatorContext): Promise<string> {
  const image = await context.renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  image.release();
  context.release();
  return moveToDraftsDirectory(uri);
}
