import type { ComponentType } from 'react';

export type PhotoSource = 'camera' | 'library';

export interface PhotoViewerProps {
  uris: string[];
  initialIndex: number;
  onClose(): void;
}

export interface Photos {
  /**
   * Returns the URIs of up to `maxCount` downscaled JPEG files, which survive a restart.
   * The array is empty when the user cancels.
   */
  pickPhotos(source: PhotoSource, maxCount: number): Promise<string[] | 'denied'>;
  Viewer: ComponentType<PhotoViewerProps>;
}
