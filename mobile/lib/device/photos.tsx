import { MAX_PHOTO_EDGE_PIXELS } from '@rumfa/contract/media/schemas';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import type { ReactNode } from 'react';
import ImageViewing from 'react-native-image-viewing';

import type { Photos, PhotoViewerProps } from '@/lib/ports/photos';

import { moveToDraftsDirectory } from './local-files';

const JPEG_QUALITY = 0.8;

const PICKERS = {
  camera: {
    requestPermission: ImagePicker.requestCameraPermissionsAsync,
    launchPicker: ImagePicker.launchCameraAsync,
  },
  library: {
    requestPermission: ImagePicker.requestMediaLibraryPermissionsAsync,
    launchPicker: ImagePicker.launchImageLibraryAsync,
  },
};

/** Always re-encodes as JPEG, because the server cannot decode HEIC. */
async function downscalePhoto({
  uri,
  width,
  height,
}: ImagePicker.ImagePickerAsset): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_PHOTO_EDGE_PIXELS) {
    context.resize(
      width > height ? { width: MAX_PHOTO_EDGE_PIXELS } : { height: MAX_PHOTO_EDGE_PIXELS },
    );
  }
  const image = await context.renderAsync();
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  image.release();
  context.release();
  return moveToDraftsDirectory(saved.uri);
}

function DevicePhotoViewer({ uris, initialIndex, onClose }: PhotoViewerProps): ReactNode {
  return (
    <ImageViewing
      visible
      images={uris.map((uri) => ({ uri }))}
      imageIndex={initialIndex}
      onRequestClose={onClose}
    />
  );
}

export const devicePhotos: Photos = {
  Viewer: DevicePhotoViewer,

  async pickPhotos(source, maxCount) {
    const { requestPermission, launchPicker } = PICKERS[source];
    if (!(await requestPermission()).granted) return 'denied';
    const { assets } = await launchPicker({
      mediaTypes: 'images',
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
    });
    const uris: string[] = [];
    // Sequential, because a low-end phone cannot hold several decoded photos in memory.
    for (const asset of assets?.slice(0, maxCount) ?? []) uris.push(await downscalePhoto(asset));
    return uris;
  },
};
