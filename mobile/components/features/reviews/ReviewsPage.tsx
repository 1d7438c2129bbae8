import type { Review } from '@rumfa/contract/reviews/schemas';
import { type ReactNode, useState } from 'react';

import { PagedList } from '@/components/shared/PagedList';
import { StackPage } from '@/components/shared/StackPage';
import type { StatusMessageProps } from '@/components/ui/StatusMessage';
import { useServerTime } from '@/hooks/use-server-time';
import { useWorkplace } from '@/hooks/use-workplace';
import { useRatingSummary, useReviewList } from '@/lib/endpoints/reviews';

import { RatingSummaryCard } from './RatingSummaryCard';
import { ReplySheet } from './ReplySheet';
import { ReviewCard } from './ReviewCard';
import { ReviewFilters, type ReviewFilterValues } from './ReviewFilters';

const NO_FILTERS: ReviewFilterValues = { filter: 'all' };

const NO_REVIEWS_STATE: StatusMessageProps = {
  icon: 'star-outline',
  title: 'No reviews yet',
  message: 'Customers can leave one after a completed order or booking.',
};

export function ReviewsPage(): ReactNode {
  const { branchId } = useWorkplace();
  const now = useServerTime();
  const [filters, setFilters] = useState(NO_FILTERS);
  const [reviewToAnswer, setReviewToAnswer] = useState<Review | null>(null);
  const summary = useRatingSummary({ branchId }).data;
  const reviewsQuery = useReviewList({ branchId, query: filters });
  const hasReviews = summary !== undefined && summary.reviewCount > 0;
  const noMatchesState: StatusMessageProps = {
    icon: 'funnel-outline',
    title: filters.filter === 'unanswered' ? 'Nothing to answer' : 'No such reviews',
    message: 'No review matches what you chose above.',
    action: { label: 'Show all reviews', onPress: () => setFilters(NO_FILTERS) },
  };

  return (
    <StackPage title="Reviews">
      <PagedList
        query={reviewsQuery}
        emptyState={hasReviews ? noMatchesState : NO_REVIEWS_STATE}
        header={
          hasReviews && (
            <>
              <RatingSummaryCard summary={summary} />
              <ReviewFilters
                values={filters}
                unansweredCount={summary.unansweredCount}
                onChange={setFilters}
              />
            </>
          )
        }
        renderItem={(review) => (
          <ReviewCard review={review} now={now} onReply={() => setReviewToAnswer(review)} />
        )}
      />
      {reviewToAnswer && (
        <ReplySheet review={reviewToAnswer} onClose={() => setReviewToAnswer(null)} />
      )}
    </StackPage>
  );
}
