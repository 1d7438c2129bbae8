import { MAX_PHOTO_EDGE_PIXELS } from '@rumfa/contract/media/schemas';
import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { Modal, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { COLORS } from '@/constants/theme';
import type { Photos, PhotoViewerProps } from '@/lib/ports/photos';

import { openFileDialog } from './open-file-dialog';

async function downscalePhoto(file: File): Promise<string> {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(1, MAX_PHOTO_EDGE_PIXELS / Math.max(bitmap.width, bitmap.height));
  const canvas = Object.assign(document.createElement('canvas'), {
    width: bitmap.width * scale,
    height: bitmap.height * scale,
  });
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  // The fragment makes the URI unique when one file is picked twice, as it is on a phone.
  return `${canvas.toDataURL('image/jpeg', 0.8)}#${crypto.randomUUID()}`;
}

function BrowserPhotoViewer({ uris, initialIndex, onClose }: PhotoViewerProps): ReactNode {
  const [index, setIndex] = useState(initialIndex);
  return (
    <Modal aria-label="Photo viewer" onRequestClose={onClose}>
      <View style={{ flex: 1, backgroundColor: COLORS.night }}>
        <Image
          alt={`Photo ${index + 1} of ${uris.length}`}
          source={uris[index]}
          contentFit="contain"
          style={{ flex: 1 }}
        />
        <View style={{ flexDirection: 'row', justifyContent: 'space-evenly', padding: 20 }}>
          <IconButton
            icon="chevron-back"
            label="Previous photo"
            disabled={index === 0}
            onPress={() => setIndex(index - 1)}
          />
          <IconButton icon="close" label="Close" onPress={onClose} />
          <IconButton
            icon="chevron-forward"
            label="Next photo"
            disabled={index === uris.length - 1}
            onPress={() => setIndex(index + 1)}
          />
        </View>
      </View>
    </Modal>
  );
}

export const browserPhotos: Photos = {
  Viewer: BrowserPhotoViewer,

  async pickPhotos(source, maxCount) {
    if (source === 'camera') {
      const { state } = await navigator.permissions.query({ name: 'camera' });
      if (state === 'denied') return 'denied';
    }
    const files = await openFileDialog({ accept: 'image/*', multiple: maxCount > 1 });
    return Promise.all(files.slice(0, maxCount).map(downscalePhoto));
  },
};
