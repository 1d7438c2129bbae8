import { MAX_PHOTO_EDGE_PIXELS } from '@rumfa/contract/media/schemas';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import ImageViewing from 'react-native-image-viewing';

import type { Photos, PhotoViewerProps } from '@/lib/ports/photos';

import { saveDraftJpeg } from './save-draft-jpeg';

const ANDROID_10_API_LEVEL = 29;

/** Before Android 10, `launchCameraAsync` also requires the storage permission. */
async function requestCameraPermissions(): Promise<{ granted: boolean }> {
  const cameraPermission = await ImagePicker.requestCameraPermissionsAsync();
  const requiresStorage = Platform.OS === 'android' && Platform.Version < ANDROID_10_API_LEVEL;
  return cameraPermission.granted && requiresStorage
    ? ImagePicker.requestMediaLibraryPermissionsAsync()
    : cameraPermission;
}

const PICKERS = {
  camera: {
    requestPermission: requestCameraPermissions,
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
  return saveDraftJpeg(context);
}

function DevicePhotoViewer({ uris, initialIndex, onClose }: PhotoViewerProps): ReactNode {
  return (
    <ImageViewing
      visible
      // Hides Android's status bar, which would cover the close button in an edge-to-edge window.
      presentationStyle="overFullScreen"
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
