import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ReviewPage } from '@/components/features/reviews/ReviewPage';

export default function ReviewRoute(): ReactNode {
  const { reviewId } = useLocalSearchParams<{ reviewId: string }>();
  return <ReviewPage reviewId={reviewId} />;
}
