import { mediaEndpoints, type MediaKind } from '@rumfa/contract/media/endpoints';

import type { AppThunk } from '@/lib/store/store-hooks';
import { uploadFile } from '@/lib/store/upload-file';

import type { DraftVideo } from './use-reel-draft';

export interface StepProgress {
  label: string;
  fraction: number;
}

interface UploadOptions {
  signal: AbortSignal;
  onProgress(progress: StepProgress): void;
  /** Receives the video after each step that a retry can skip. */
  onCheckpoint(video: DraftVideo): void;
}

function assertNotAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new Error('The signal aborted the reel upload.');
}

function compressVideo(
  uri: string,
  { signal, onProgress }: UploadOptions,
): AppThunk<Promise<string>> {
  return async (_dispatch, _getState, { videos }) => {
    const reportProgress = (fraction: number): void =>
      onProgress({ label: 'Making the video smaller', fraction });
    reportProgress(0);
    const compressedUri = await videos
      .compressVideo(uri, { signal, onProgress: reportProgress })
      .catch(() => null);
    assertNotAborted(signal);
    if (!compressedUri)
      throw new Error('This video could not be prepared. Try again, or choose another one.');
    return compressedUri;
  };
}

function uploadMedia(
  kind: MediaKind,
  fileUri: string,
  { signal, onProgress }: UploadOptions,
): AppThunk<Promise<string>> {
  return async (dispatch) => {
    const label = kind === 'video' ? 'Uploading the video' : 'Uploading the cover';
    const reportProgress = (fraction: number): void => onProgress({ label, fraction });
    reportProgress(0);
    const { data, error } = await dispatch(
      uploadFile(
        mediaEndpoints.mediaUpload,
        { query: { kind } },
        { fileUri, signal, onProgress: reportProgress },
      ),
    );
    assertNotAborted(signal);
    if (!data) throw new Error(error?.message);
    return data.url;
  };
}

/** Compresses and uploads `video` and its cover. Unless `signal` aborted, a rejection's message is for the user. */
export function uploadDraftVideo(
  video: DraftVideo,
  options: UploadOptions,
): AppThunk<Promise<{ videoUrl: string; thumbUrl: string }>> {
  return async (dispatch) => {
    const compressedUri =
      video.compressedUri ?? (await dispatch(compressVideo(video.uri, options)));
    options.onCheckpoint({ ...video, compressedUri });
    const videoUrl =
      video.videoUrl ?? (await dispatch(uploadMedia('video', compressedUri, options)));
    options.onCheckpoint({ ...video, compressedUri, videoUrl });
    const thumbUrl = await dispatch(uploadMedia('photo', video.coverUri, options));
    return { videoUrl, thumbUrl };
  };
}
