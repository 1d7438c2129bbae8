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

interface ReelDraft {
  video: DraftVideo | null;
  caption: string;
  linkedItem: CatalogueItem | null;
}

interface ReelDraftStore {
  draft: ReelDraft;
  updateDraft(changes: Partial<ReelDraft>): void;
  /** Also deletes the files of the previous video. */
  replaceVideo(video: DraftVideo): void;
  /** Also deletes the draft's files. */
  deleteDraft(): void;
}

const EMPTY_DRAFT: ReelDraft = { video: null, caption: '', linkedItem: null };

/** The selected branch's one unposted reel. */
export function useReelDraft(): ReelDraftStore {
  const { localFiles } = usePorts();
  const { branchId } = useWorkplace();
  const {
    value: draft = EMPTY_DRAFT,
    saveValue,
    deleteValue,
  } = useDraft<ReelDraft>(`reel:${branchId}`);

  function deleteVideoFiles(): void {
    if (!draft.video) return;
    const { uri, compressedUri, frameUris } = draft.video;
    const fileUris = [uri, compressedUri, ...frameUris].filter((fileUri) => fileUri !== undefined);
    void Promise.allSettled(fileUris.map((fileUri) => localFiles.deleteFile(fileUri)));
  }

  return {
    draft,
    updateDraft: (changes) => saveValue({ ...draft, ...changes }),
    replaceVideo(video) {
      saveValue({ ...draft, video });
      deleteVideoFiles();
    },
    deleteDraft() {
      deleteValue();
      deleteVideoFiles();
    },
  };
}
