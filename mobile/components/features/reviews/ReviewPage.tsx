import type { Review } from '@rumfa/contract/reviews/schemas';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { QueryFallback } from '@/components/shared/QueryFallback';
import { StackPage } from '@/components/shared/StackPage';
import { LinkRow } from '@/components/ui/LinkRow';
import { PageScroll } from '@/components/ui/PageScroll';
import { useServerTime } from '@/hooks/use-server-time';
import { useWorkplace } from '@/hooks/use-workplace';
import { useReviewDetail } from '@/lib/endpoints/reviews';

import { ReplySheet } from './ReplySheet';
import { ReviewCard } from './ReviewCard';

/** The target of a review notification. */
export function ReviewPage({ reviewId }: { reviewId: string }): ReactNode {
  const { branchId, branchName } = useWorkplace();
  const now = useServerTime();
  const reviewQuery = useReviewDetail({ branchId, reviewId });
  // A snapshot, so that a colleague's reply that arrives during the edit is detected on save.
  const [reviewToAnswer, setReviewToAnswer] = useState<Review | null>(null);
  const review = reviewQuery.data;

  return (
    <StackPage title="Review">
      {review ? (
        <PageScroll onRefresh={reviewQuery.refetch}>
          <ReviewCard review={review} now={now} onReply={() => setReviewToAnswer(review)} />
          <LinkRow
            icon="star-outline"
            title="All reviews"
            caption={branchName}
            onPress={() => router.push('/reviews')}
          />
        </PageScroll>
      ) : (
        <QueryFallback query={reviewQuery} />
      )}
      {reviewToAnswer && (
        <ReplySheet review={reviewToAnswer} onClose={() => setReviewToAnswer(null)} />
      )}
    </StackPage>
  );
}
