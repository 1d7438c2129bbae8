import { useEffect, useRef, useState } from 'react';

import { useWorkplace } from '@/hooks/use-workplace';
import { useReelCreate } from '@/lib/endpoints/reels';
import { useAppDispatch } from '@/lib/store/store-hooks';

import { type StepProgress, uploadDraftVideo } from './upload-draft-video';
import { type DraftVideo, useReelDraft } from './use-reel-draft';

interface ReelPosting {
  /** Null unless a post is in progress. */
  progress: StepProgress | null;
  errorMessage: string | null;
  /** False once the files are uploaded and the reel is being created. */
  isCancellable: boolean;
  postReel(video: DraftVideo): Promise<void>;
  cancelPosting(): void;
}

/** Posts the draft. A failure, a cancellation or unmounting leaves the draft in place. */
export function useReelPosting(onPosted: () => void): ReelPosting {
  const dispatch = useAppDispatch();
  const { branchId } = useWorkplace();
  const { draft, updateVideo } = useReelDraft();
  const reelCreate = useReelCreate();
  const controllerRef = useRef<AbortController>(null);
  const [progress, setProgress] = useState<StepProgress | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function uploadAndCreate(video: DraftVideo, signal: AbortSignal): Promise<void> {
    const urls = await dispatch(
      uploadDraftVideo(video, {
        signal,
        onProgress: setProgress,
        onCheckpoint: updateVideo,
      }),
    );
    const { caption, linkedItem } = draft;
    const link = linkedItem && { type: linkedItem.type, id: linkedItem.id };
    const reel = await reelCreate.mutate(
      { branchId, body: { id: video.reelId, ...urls, caption, link } },
      ({ code, message }) => {
        setErrorMessage(message);
        // The server deletes an upload that stays unused, so the retry has to send it again.
        if (code === 'media_not_found') updateVideo({ ...video, videoUrl: undefined });
      },
    );
    if (reel) onPosted();
  }

  async function postReel(video: DraftVideo): Promise<void> {
    const controller = new AbortController();
    controllerRef.current = controller;
    setErrorMessage(null);
    await uploadAndCreate(video, controller.signal).catch((error: Error) => {
      if (!controller.signal.aborted) setErrorMessage(error.message);
    });
    setProgress(null);
  }

  return {
    progress,
    errorMessage,
    isCancellable: !reelCreate.isPending,
    postReel,
    cancelPosting: () => controllerRef.current?.abort(),
  };
}
