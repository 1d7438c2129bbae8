import type { ReactNode } from 'react';

import type { VideoPlayerProps, Videos } from '@/lib/ports/videos';

function BrowserVideoPlayer({ uri }: VideoPlayerProps): ReactNode {
  return <video controls src={uri} style={{ width: '100%', height: '100%' }} />;
}

export const browserVideos: Videos = { Player: BrowserVideoPlayer };
