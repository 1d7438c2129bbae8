import type { ComponentType } from 'react';

export interface VideoPlayerProps {
  uri: string;
}

export interface Videos {
  /** Fills its parent. */
  Player: ComponentType<VideoPlayerProps>;
}
