import { countCharacters } from '@rumfa/contract/core/fields';
import {
  MAX_REPLY_CHARACTERS,
  type Review,
  reviewReplySchema,
} from '@rumfa/contract/reviews/schemas';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { MutationButton } from '@/components/shared/MutationButton';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useDraft } from '@/hooks/use-draft';
import type { RequestError } from '@/lib/backend/request-errors';
import { useReviewReplySave } from '@/lib/endpoints/reviews';
import { showRequestError } from '@/lib/store/define-mutation';
import { showToast } from '@/lib/toast';

import { RatingStars } from './RatingStars';

/** A longer reply scrolls inside the field, which keeps the caret above the keyboard. */
const INPUT_STYLE = { maxHeight: 120 };

export function ReplySheet({ review, onClose }: { review: Review; onClose(): void }): ReactNode {
  const replySave = useReviewReplySave();
  const draft = useDraft<string>(`review-reply:${review.id}`);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const reply = draft.value ?? review.reply ?? '';
  const parsedBody = reviewReplySchema.safeParse({ reply, previousReply: review.reply });
  const characterCount = countCharacters(reply.trim());
  const counter = `${characterCount} of ${MAX_REPLY_CHARACTERS} characters.`;

  function getErrorMessage(): string | undefined {
    if (characterCount > MAX_REPLY_CHARACTERS) return `${counter} Shorten your reply.`;
    return isSubmitted ? parsedBody.error?.issues[0]?.message : undefined;
  }

  function handleError(error: RequestError): void {
    showRequestError(error);
    // Closing reveals the colleague's reply. The draft is kept for the next opening.
    if (error.code === 'changed_meanwhile') onClose();
  }

  async function saveReply(): Promise<void> {
    setIsSubmitted(true);
    if (!parsedBody.success) return;
    const input = { branchId: review.branchId, reviewId: review.id, body: parsedBody.data };
    if (!(await replySave.mutate(input, handleError))) return;
    showToast('good', 'Your reply is posted.');
    onClose();
    draft.deleteValue();
  }

  return (
    <Sheet
      title={review.reply ? 'Edit your reply' : 'Reply to review'}
      onClose={onClose}
      footer={
        <MutationButton
          label={review.reply ? 'Save reply' : 'Post reply'}
          isLoading={replySave.isPending}
          onPress={saveReply}
        />
      }
    >
      <View className="gap-1 rounded-16 bg-canvas p-3.5">
        <View className="flex-row items-center gap-2">
          <Text variant="strong" numberOfLines={1} className="flex-1">
            {review.customerName}
          </Text>
          <RatingStars rating={review.rating} color="ink" />
        </View>
        {review.text ? <Text numberOfLines={2}>{review.text}</Text> : null}
      </View>
      <TextField
        label="Your reply"
        multiline
        style={INPUT_STYLE}
        value={reply}
        onChangeText={draft.saveValue}
        hint={`${counter} Everyone can read it.`}
        error={getErrorMessage()}
      />
    </Sheet>
  );
}
