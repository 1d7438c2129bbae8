import type { CatalogueItem } from '@rumfa/contract/reels/schemas';

import { useDraft } from '@/hooks/use-draft';
import { useWorkplace } from '@/hooks/use-workplace';
import { usePorts } from '@/lib/ports/ports-context';

export interface DraftVideo {
  /** Stored in the draft, so that posting stays idempotent across a restart. */
  reelId: string;
  uri: string;
  frameUris: string[];
  coverUri: string;
  /** `compressedUri` and `videoUrl` record finished steps, which a retry skips. */
  compressedUri?: string;
  videoUrl?: string;
}

interface ReelDetails {
  caption: string;
  linkedItem: CatalogueItem | null;
}

interface ReelDraftStore {
  draft: ReelDetails & { video: DraftVideo | undefined };
  updateDetails(changes: Partial<ReelDetails>): void;
  updateVideo(video: DraftVideo): void;
  /** Also deletes the files of the previous video. */
  replaceVideo(video: DraftVideo): void;
  /** Also deletes the draft's files. */
  deleteDraft(): void;
}

const EMPTY_DETAILS: ReelDetails = { caption: '', linkedItem: null };

/** The selected branch's one unposted reel. */
export function useReelDraft(): ReelDraftStore {
  const { localFiles } = usePorts();
  const { branchId } = useWorkplace();
  // Separate keys, so that a slow video step cannot overwrite a caption that was typed meanwhile.
  const videoDraft = useDraft<DraftVideo>(`reel-video:${branchId}`);
  const detailsDraft = useDraft<ReelDetails>(`reel-details:${branchId}`);
  const details = detailsDraft.value ?? EMPTY_DETAILS;

  function deleteVideoFiles(): void {
    if (!videoDraft.value) return;
    const { uri, compressedUri, frameUris } = videoDraft.value;
    const fileUris = [uri, compressedUri, ...frameUris].filter((fileUri) => fileUri !== undefined);
    void Promise.allSettled(fileUris.map((fileUri) => localFiles.deleteFile(fileUri)));
  }

  return {
    draft: { ...details, video: videoDraft.value },
    updateDetails: (changes) => detailsDraft.saveValue({ ...details, ...changes }),
    updateVideo: videoDraft.saveValue,
    replaceVideo(video) {
      videoDraft.saveValue(video);
      deleteVideoFiles();
    },
    deleteDraft() {
      videoDraft.deleteValue();
      detailsDraft.deleteValue();
      deleteVideoFiles();
    },
  };
}
