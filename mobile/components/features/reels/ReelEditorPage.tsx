import { captionSchema } from '@rumfa/contract/reels/schemas';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ConfirmSheet } from '@/components/shared/ConfirmSheet';
import { MutationButton } from '@/components/shared/MutationButton';
import { StackPage } from '@/components/shared/StackPage';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { PageScroll } from '@/components/ui/PageScroll';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useLeavePage } from '@/hooks/use-leave-page';
import { showToast } from '@/lib/toast';

import { PostingCard } from './PostingCard';
import { ReelFields } from './ReelFields';
import { useReelDraft } from './use-reel-draft';
import { useReelPosting } from './use-reel-posting';
import { VideoUploadArea } from './VideoUploadArea';

export function ReelEditorPage(): ReactNode {
  const leavePage = useLeavePage();
  const { draft, deleteDraft } = useReelDraft();
  const discardSheet = useDisclosure();
  const { video } = draft;
  const captionError = captionSchema.safeParse(draft.caption).error?.issues[0]?.message;

  function closeEditor(): void {
    discardSheet.close();
    deleteDraft();
    leavePage(() => router.dismissTo('/reels'));
  }

  const posting = useReelPosting(() => {
    showToast('good', 'Your reel is posted.');
    closeEditor();
  });

  if (video && posting.progress) {
    return (
      <StackPage
        title="Posting your reel"
        footer={
          <Button
            label="Cancel"
            shape="block"
            fill="grey"
            disabled={!posting.isCancellable}
            onPress={posting.cancelPosting}
          />
        }
      >
        <PageScroll>
          <PostingCard coverUri={video.coverUri} progress={posting.progress} />
        </PageScroll>
      </StackPage>
    );
  }
  return (
    <StackPage
      title="New reel"
      action={
        video && <IconButton icon="trash-outline" label="Discard" onPress={discardSheet.open} />
      }
      footer={
        video && (
          <>
            {posting.errorMessage !== null && (
              <Notice tone="bad" icon="alert-circle-outline" message={posting.errorMessage} />
            )}
            <MutationButton
              label={posting.errorMessage === null ? 'Post reel' : 'Try again'}
              shape="block"
              disabled={captionError !== undefined}
              onPress={() => posting.postReel(video)}
            />
          </>
        )
      }
    >
      <PageScroll>
        <VideoUploadArea />
        <ReelFields captionError={captionError} />
      </PageScroll>
      {discardSheet.isOpen && (
        <ConfirmSheet
          icon="trash-outline"
          title="Discard this draft?"
          message="The caption and cover will be lost. The video stays in your gallery."
          confirmLabel="Discard draft"
          isDestructive
          isLocal
          onConfirm={closeEditor}
          onClose={discardSheet.close}
        />
      )}
    </StackPage>
  );
}
